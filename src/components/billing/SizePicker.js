import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Icon from '~/components/Icon';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { makeStyles, radii, sizes, spacing } from '~/global/theme';
import { useWindowLayout } from '~/hooks/useWindowLayout';

import { formatPrice } from './billingText';

/** One card for each of `products`, which share a period. `currentGb` is the size of the running plan, if any. */
export default function SizePicker({ products, selectedProduct, currency, currentGb, onSelect }) {
    const { t } = useTranslation('billing');
    const styles = useStyles();
    const { isCompact, hasLargeText } = useWindowLayout();
    const priceAlignment = hasLargeText ? 'left' : 'right';

    return (
        <View role="radiogroup" aria-label={t('size.label')} style={[styles.cards, isCompact && styles.compactCards]}>
            {products.map(product => {
                const isSelected = product === selectedProduct;
                const size = t('size.gb', { gb: product.gb });
                const price = formatPrice(product.priceCents, currency);
                return (
                    <Touchable
                        key={product.gb}
                        role="radio"
                        label={`${size}, ${price}`}
                        aria-checked={isSelected}
                        onPress={() => onSelect(product)}
                        style={[styles.card, isCompact && styles.compactCard, isSelected && styles.selectedCard]}
                    >
                        <Icon
                            name={isSelected ? 'check-circle' : 'circle-outline'}
                            color={isSelected ? 'primary' : 'onSurfaceVariant'}
                        />
                        <View style={[styles.texts, !hasLargeText && styles.textRow]}>
                            <View>
                                <Text variant="title">{size}</Text>
                                {product.gb === currentGb && (
                                    <Text variant="caption" weight="semibold" color="primary">
                                        {t('size.current')}
                                    </Text>
                                )}
                            </View>
                            <View>
                                <Text weight="semibold" align={priceAlignment}>
                                    {price}
                                </Text>
                                <Text variant="caption" color="onSurfaceVariant" align={priceAlignment}>
                                    {t('size.monthlyPrice', { price: formatPrice(product.monthlyPriceCents, currency) })}
                                </Text>
                            </View>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    cards: { gap: spacing.md },
    compactCards: { gap: spacing.sm },
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: 70,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderWidth: 2,
        borderColor: colors.surface,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    compactCard: { minHeight: sizes.field, paddingVertical: spacing.xs },
    selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
    texts: { flex: 1 },
    textRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
}));
