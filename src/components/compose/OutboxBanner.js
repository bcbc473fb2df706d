import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import { UNDO_SEND_DELAY_MS } from '~/global/compose/draftEditor';
import { useDebouncedValue } from '~/hooks/useDebouncedValue';
import { useGetConnectionStatusQuery } from '~/store/queries/account';
import { useGetOutboxQuery } from '~/store/queries/compose';

import { getShownState, STATE_APPEARANCES } from './outboxState';
import { useFailureReason } from './useFailureReason';

// A send that finishes sooner is reported by its snackbar alone, so the list does not move.
const SLOW_SEND_THRESHOLD_MS = UNDO_SEND_DELAY_MS + 3000;

/** Summarizes the mail in the outbox, failures first, and opens the Outbox screen. */
export default function OutboxBanner() {
    const { t } = useTranslation('compose');
    const navigation = useNavigation();
    const getFailureReason = useFailureReason();
    const { data: outbox } = useGetOutboxQuery();
    const { data: connectionStatus } = useGetConnectionStatusQuery();
    const items = outbox?.items.filter(item => item.mail) ?? [];
    const isSendSlow = useDebouncedValue(items.length > 0, SLOW_SEND_THRESHOLD_MS);
    const item = items.find(({ error }) => error) ?? items[0];
    const state = item && getShownState(item, connectionStatus);
    if (!item || (state === 'sending' && !isSendSlow)) {
        return null;
    }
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
