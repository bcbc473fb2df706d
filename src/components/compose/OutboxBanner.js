import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import { useGetConnectionStatusQuery } from '~/store/queries/account';
import { useGetOutboxQuery } from '~/store/queries/compose';

import { getShownState, STATE_APPEARANCES } from './outboxState';
import { useFailureReason } from './useFailureReason';

/** Summarizes the mail in the outbox, failures first, and opens the Outbox screen. */
export default function OutboxBanner() {
    const { t } = useTranslation('compose');
    const navigation = useNavigation();
    const getFailureReason = useFailureReason();
    const { data: outbox } = useGetOutboxQuery();
    const { data: connectionStatus } = useGetConnectionStatusQuery();
    const items = outbox?.items.filter(item => item.mail) ?? [];
    if (items.length === 0) {
        return null;
    }
    const item = items.find(({ error }) => error) ?? items[0];
    const state = getShownState(item, connectionStatus);
    const count = items.filter(other => getShownState(other, connectionStatus) === state).length;

    return (
        <Banner
            {...STATE_APPEARANCES[state]}
            message={t(`outbox.banner.${state}`, { count })}
            detail={item.error ? getFailureReason(item).texts[0] : t('outbox.banner.waiting', { count: items.length })}
            onPress={() => navigation.navigate('Outbox')}
        />
    );
}
