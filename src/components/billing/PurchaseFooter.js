import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Banner from '~/components/Banner';
import Button from '~/components/Button';
import { formatDate } from '~/global/i18n/formatters';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useSnackbar } from '~/hooks/useSnackbar';
import { purchaseProduct, restorePurchases } from '~/store/actions/billing';

import { formatPrice } from './billingText';
import PrepaidCodeSheet from './PrepaidCodeSheet';

const FAILURE_APPEARANCE = { tone: 'error', icon: 'alert-circle-outline' };
const APPEARANCES_BY_ERROR_CODE = {
    purchase_cancelled: { tone: 'neutral', icon: 'information-outline' },
    purchase_timeout: { tone: 'warning', icon: 'clock-alert-outline' },
};

export default function PurchaseFooter({ product, catalogue, isExtension, onPurchased }) {
    const { t } = useTranslation('billing');
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const price = formatPrice(product.priceCents, catalogue.currency);
    const purchase = useAsyncAction(async () => onPurchased(await dispatch(purchaseProduct(product.id))), {
        area: 'billing',
    });
    const restoration = useAsyncAction(restoreSubscription, { area: 'billing', showsSnackbar: true });

    async function restoreSubscription() {
        const subscription = await dispatch(restorePurchases());
        purchase.clearError();
        if (!subscription) {
            showSnackbar({ message: t('restore.none') });
            return;
        }
        const textKey = Date.parse(subscription.expiresAt) > Date.now() ? 'restore.active' : 'restore.ended';
        showSnackbar({ message: t(textKey, { gb: subscription.gb, date: formatDate(subscription.expiresAt) }) });
    }

    return (
        <View style={styles.footer}>
            {purchase.error && (
                <Banner
                    isInline
                    {...(APPEARANCES_BY_ERROR_CODE[purchase.error.code] ?? FAILURE_APPEARANCE)}
                    message={purchase.errorText}
                    style={styles.banner}
                />
            )}
            <Button
                label={t(isExtension ? 'extend' : 'purchase', { gb: product.gb, price })}
                isBusy={purchase.isBusy}
                onPress={purchase.run}
            />
            <Button variant="text" label={t('restore.action')} isBusy={restoration.isBusy} onPress={restoration.run} />
            <PrepaidCodeSheet product={product} price={price} shopUrl={catalogue.prepaidCodeUrl} />
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    banner: { marginBottom: spacing.xs },
});
