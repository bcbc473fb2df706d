import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import PlanChooser from '~/components/billing/PlanChooser';
import PlanChooserSkeleton from '~/components/billing/PlanChooserSkeleton';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import StorageCard from '~/components/StorageCard';
import { formatDate } from '~/global/i18n/formatters';
import { spacing } from '~/global/theme';
import { usePlanStatus } from '~/hooks/usePlanStatus';
import { useHideSnackbar } from '~/hooks/useSnackbar';
import { useGetProductsQuery, useGetSubscriptionQuery } from '~/store/queries/billing';

export default function SubscriptionScreen({ navigation }) {
    const { t } = useTranslation('billing');
    const status = usePlanStatus();
    const { data: catalogue, error, isFetching, refetch } = useGetProductsQuery();
    const { data: subscription, isLoading: isSubscriptionLoading } = useGetSubscriptionQuery();
    const [purchasedSubscription, setPurchasedSubscription] = useState(null);
    const hideSnackbar = useHideSnackbar();

    // The previous screen's snackbar would cover the purchase button.
    useEffect(hideSnackbar, [hideSnackbar]);

    function renderContent() {
        if (purchasedSubscription) {
            return (
                <EmptyState
                    icon="check-decagram-outline"
                    title={t('purchased.title', { gb: purchasedSubscription.gb })}
                    message={t('purchased.message', { date: formatDate(purchasedSubscription.expiresAt) })}
                    actionLabel={t('actions.done')}
                    onAction={() => navigation.goBack()}
                />
            );
        }
        if (isFetching || isSubscriptionLoading || !status) {
            return <PlanChooserSkeleton />;
        }
        if (error) {
            return (
                <>
                    <StorageCard style={styles.storageCard} />
                    <ErrorState title={t('loadFailed')} error={error} onRetry={refetch} />
                </>
            );
        }
        return (
            <PlanChooser
                catalogue={catalogue}
                status={status}
                subscription={subscription}
                onPurchased={setPurchasedSubscription}
            />
        );
    }

    return (
        <Screen>
            <Header title={t('title')} />
            {renderContent()}
        </Screen>
    );
}

const styles = StyleSheet.create({
    storageCard: { marginHorizontal: spacing.lg },
});
