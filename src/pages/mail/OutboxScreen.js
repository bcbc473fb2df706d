import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import OutboxCard from '~/components/compose/OutboxCard';
import ConnectionBanner from '~/components/ConnectionBanner';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import { spacing } from '~/global/theme';
import { useHideSnackbar } from '~/hooks/useSnackbar';
import { useGetOutboxQuery } from '~/store/queries/compose';

export default function OutboxScreen({ navigation }) {
    const { t } = useTranslation('compose');
    const { data: outbox, error, refetch } = useGetOutboxQuery();
    const hideSnackbar = useHideSnackbar();

    // The snackbar of a failed send only leads here.
    useEffect(hideSnackbar, [hideSnackbar]);

    function renderContent() {
        if (error) {
            return <ErrorState error={error} onRetry={refetch} />;
        }
        if (!outbox) {
            return null;
        }
        if (outbox.items.length === 0) {
            return (
                <EmptyState
                    icon="tray-arrow-up"
                    title={t('outbox.empty.title')}
                    message={t('outbox.empty.message')}
                    actionLabel={t('writeMail')}
                    onAction={() => navigation.navigate('Compose')}
                />
            );
        }
        return (
            <FlashList
                data={outbox.items}
                keyExtractor={item => item.id}
                renderItem={({ item }) => <OutboxCard item={item} />}
                contentContainerStyle={styles.content}
            />
        );
    }

    return (
        <Screen>
            <Header title={t('outbox.title')} />
            <ConnectionBanner offlineMessage={t('outbox.offline')} />
            {outbox?.pendingChangeCount > 0 && (
                <Banner icon="sync" message={t('outbox.pendingChanges', { count: outbox.pendingChangeCount })} />
            )}
            {renderContent()}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
