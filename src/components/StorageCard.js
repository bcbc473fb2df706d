import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { formatBytes } from '~/global/i18n/formatters';
import { makeStyles, radii, spacing, useTheme } from '~/global/theme';
import { usePlanStatus } from '~/hooks/usePlanStatus';

import Card from './Card';
import DotLabel from './DotLabel';
import PlanBadge from './PlanBadge';
import Text from './Text';

export default function StorageCard({ onPress, style }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { colors } = useTheme();
    const status = usePlanStatus();

    if (!status) {
        return null;
    }
    const { usedBytes, vaultBytes, quotaBytes } = status.account;
    const categories = [
        { name: 'mail', color: 'primary', byteCount: usedBytes - vaultBytes },
        { name: 'vault', color: 'tertiary', byteCount: vaultBytes },
    ];
    const getSegmentStyle = ({ color, byteCount }) => ({
        width: `${(100 * byteCount) / Math.max(quotaBytes, usedBytes)}%`,
        backgroundColor: colors[color],
    });

    return (
        <Card onPress={onPress} style={[styles.card, style]}>
            <View style={styles.summary}>
                <Text variant="secondary" weight="semibold">
                    {t('storageCard.usage', { used: formatBytes(usedBytes), quota: formatBytes(quotaBytes) })}
                </Text>
                <PlanBadge status={status} />
            </View>
            <View style={styles.track}>
                {categories
                    .filter(category => category.byteCount > 0)
                    .map(category => (
                        <View key={category.name} style={[styles.segment, getSegmentStyle(category)]} />
                    ))}
            </View>
            <View style={styles.legend}>
                {categories.map(({ name, color, byteCount }) => (
                    <DotLabel key={name} color={color} label={t(`storageCard.${name}`, { size: formatBytes(byteCount) })} />
                ))}
            </View>
        </Card>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    card: { gap: 10 },
    summary: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
    track: {
        flexDirection: 'row',
        gap: 2,
        height: 6,
        overflow: 'hidden',
        borderRadius: radii.full,
        backgroundColor: colors.outlineVariant,
    },
    segment: { minWidth: 4 },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
}));
