import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Banner from '~/components/Banner';
import Button from '~/components/Button';
import { formatDate } from '~/global/i18n/formatters';
import { spacing } from '~/global/theme';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { purchaseProduct, restorePurchases } from '~/store/actions/billing';

import { formatPrice } from './billingText';
import PrepaidCodeSheet from './PrepaidCodeSheet';

const FAILURE_APPEARANCE = { tone: 'error', icon: 'alert-circle-outline' };
const NOTICE_APPEARANCE = { tone: 'neutral', icon: 'information-outline' };
const APPEARANCES_BY_ERROR_CODE = {
    purchase_cancelled: NOTICE_APPEARANCE,
    purchase_timeout: { tone: 'warning', icon: 'clock-alert-outline' },
};

export default function PurchaseFooter({ product, catalogue, isExtension, onPurchased }) {
    const { t } = useTranslation('billing');
    const dispatch = useDispatch();
    const [restoreResultText, setRestoreResultText] = useState(null);
    const price = formatPrice(product.priceCents, catalogue.currency);
    const purchase = useAsyncAction(buyProduct, { area: 'billing' });
    const restoration = useAsyncAction(restoreSubscription, { area: 'billing' });
    const failedAction = [purchase, restoration].find(action => action.error);

    useAnnouncement(restoreResultText ?? failedAction?.errorText);

    function clearBanners() {
        purchase.clearError();
        restoration.clearError();
        setRestoreResultText(null);
    }

    async function buyProduct() {
        clearBanners();
        onPurchased(await dispatch(purchaseProduct(product.id)));
    }

    async function restoreSubscription() {
        clearBanners();
        const subscription = await dispatch(restorePurchases());
        if (!subscription) {
            setRestoreResultText(t('restore.none'));
            return;
        }
        const textKey = Date.parse(subscription.expiresAt) > Date.now() ? 'restore.active' : 'restore.ended';
        setRestoreResultText(t(textKey, { gb: subscription.gb, date: formatDate(subscription.expiresAt) }));
    }

    return (
        <View style={styles.footer}>
            {restoreResultText && (
                <Banner isInline {...NOTICE_APPEARANCE} message={restoreResultText} style={styles.banner} />
            )}
            {failedAction && (
                <Banner
                    isInline
                    {...(APPEARANCES_BY_ERROR_CODE[failedAction.error.code] ?? FAILURE_APPEARANCE)}
                    message={failedAction.errorText}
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
