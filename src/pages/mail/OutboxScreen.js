import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import OutboxCard from '~/components/compose/OutboxCard';
import ConnectionBanner from '~/components/ConnectionBanner';
import EmptyState from '~/components/EmptyState';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import { spacing } from '~/global/theme';
import { useHideSnackbar } from '~/hooks/useSnackbar';
import { useGetOutboxQuery } from '~/store/queries/compose';

export default function OutboxScreen({ navigation }) {
    const { t } = useTranslation('compose');
    const { data: outbox } = useGetOutboxQuery();
    const hideSnackbar = useHideSnackbar();

    // The snackbar of a failed send only leads here.
    useEffect(hideSnackbar, [hideSnackbar]);

    return (
        <Screen>
            <Header title={t('outbox.title')} />
            <ConnectionBanner offlineMessage={t('outbox.offline')} />
            {outbox?.pendingChangeCount > 0 && (
                <Banner icon="sync" message={t('outbox.pendingChanges', { count: outbox.pendingChangeCount })} />
            )}
            {outbox?.items.length === 0 && (
                <EmptyState
                    icon="tray-arrow-up"
                    title={t('outbox.empty.title')}
                    message={t('outbox.empty.message')}
                    actionLabel={t('writeMail')}
                    onAction={() => navigation.navigate('Compose')}
                />
            )}
            {outbox?.items.length > 0 && (
                <FlashList
                    data={outbox.items}
                    keyExtractor={item => item.id}
                    renderItem={({ item }) => <OutboxCard item={item} />}
                    contentContainerStyle={styles.content}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
