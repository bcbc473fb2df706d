import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import PlanBadge from '~/components/PlanBadge';
import ScreenIntroduction from '~/components/ScreenIntroduction';
import ConnectionRequiredBanner from '~/components/settings/ConnectionRequiredBanner';
import Text from '~/components/Text';
import { formatBytes, formatDate } from '~/global/i18n/formatters';
import { spacing } from '~/global/theme';

import PeriodPicker from './PeriodPicker';
import PurchaseFooter from './PurchaseFooter';
import SizePicker from './SizePicker';

const BYTES_PER_GB = 2 ** 30;
const DEFAULT_MONTHS = 12;

/** Returns the smallest product that holds `usedBytes`, or else the largest. `products` are in ascending order of size. */
function getDefaultProduct(products, usedBytes) {
    const productsOfPeriod = products.filter(product => product.months === DEFAULT_MONTHS);
    return productsOfPeriod.find(product => usedBytes < product.gb * BYTES_PER_GB) ?? productsOfPeriod.at(-1);
}

function getPurchaseKind(currentGb, selectedGb) {
    if (currentGb === undefined) {
        return 'new';
    }
    return currentGb === selectedGb ? 'extension' : 'conversion';
}

/** `status` comes from `usePlanStatus`. `subscription` is null for an account that has never paid. */
export default function PlanChooser({ catalogue, status, subscription, onPurchased }) {
    const { t } = useTranslation('billing');
    const { usedBytes } = status.account;
    const [{ gb, months }, setSelection] = useState(subscription ?? getDefaultProduct(catalogue.items, usedBytes));
    const productsOfSize = catalogue.items.filter(product => product.gb === gb);
    const productsOfPeriod = catalogue.items.filter(product => product.months === months);
    const selectedProduct = productsOfSize.find(product => product.months === months);
    const currentGb = status.state === 'paid' ? subscription?.gb : undefined;
    const purchaseKind = getPurchaseKind(currentGb, gb);

    return (
        <>
            <ConnectionRequiredBanner gutter={spacing.lg} />
            <ScrollView contentContainerStyle={styles.content}>
                <View style={styles.introduction}>
                    <PlanBadge status={status} style={styles.badge} />
                    <ScreenIntroduction
                        title={currentGb ? t('currentPlan', { gb: currentGb }) : t('headline')}
                        description={t(`description.${status.state}`, { date: formatDate(status.endsAt) })}
                    />
                </View>
                <PeriodPicker products={productsOfSize} selectedProduct={selectedProduct} onSelect={setSelection} />
                <SizePicker
                    products={productsOfPeriod}
                    selectedProduct={selectedProduct}
                    currency={catalogue.currency}
                    currentGb={currentGb}
                    onSelect={setSelection}
                />
                {usedBytes >= gb * BYTES_PER_GB && (
                    <Banner
                        isInline
                        tone="warning"
                        icon="database-alert-outline"
                        message={t('tooSmall', { used: formatBytes(usedBytes), gb })}
                    />
                )}
                <Text variant="secondary" color="onSurfaceVariant" align="center">
                    {t(`terms.${purchaseKind}`, { currentGb, gb, period: t('period.months', { count: months }) })}
                </Text>
            </ScrollView>
            <PurchaseFooter
                product={selectedProduct}
                catalogue={catalogue}
                isExtension={purchaseKind === 'extension'}
                onPurchased={onPurchased}
            />
        </>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    introduction: { gap: spacing.md },
    badge: { alignSelf: 'flex-start' },
});
