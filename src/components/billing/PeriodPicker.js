import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { makeStyles, maxFontScales, radii, sizes, spacing } from '~/global/theme';

/** A segmented control over `products` of one size. */
export default function PeriodPicker({ products, selectedProduct, onSelect }) {
    const { t } = useTranslation('billing');
    const styles = useStyles();

    return (
        <View role="radiogroup" aria-label={t('period.label')} style={styles.track}>
            {products.map(product => {
                const isSelected = product === selectedProduct;
                const period = t('period.months', { count: product.months });
                const discount =
                    product.discountPercent > 0
                        ? t('period.discount', { percent: product.discountPercent })
                        : t('period.fullPrice');
                return (
                    <Touchable
                        key={product.months}
                        role="radio"
                        label={`${period}, ${discount}`}
                        aria-checked={isSelected}
                        onPress={() => onSelect(product)}
                        style={[styles.segment, isSelected && styles.selectedSegment]}
                    >
                        <Text
                            variant="secondary"
                            weight="semibold"
                            color={isSelected ? 'onPrimary' : 'onSurface'}
                            align="center"
                            maxFontSizeMultiplier={maxFontScales.bar}
                        >
                            {period}
                        </Text>
                        <Text
                            variant="caption"
                            weight="semibold"
                            color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                            align="center"
                            maxFontSizeMultiplier={maxFontScales.bar}
                        >
                            {discount}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.card, backgroundColor: colors.surface },
    segment: { flex: 1, justifyContent: 'center', minHeight: sizes.button, padding: spacing.xs, borderRadius: radii.tile },
    selectedSegment: { backgroundColor: colors.primary },
}));
