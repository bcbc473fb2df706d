import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { makeStyles, radii, sizes, spacing } from '~/global/theme';

const LINE_WIDTHS = ['42%', '86%', '68%'];

/** `hasCards` draws each row as a card, and `hasTiles` draws an `IconTile` in place of the round avatar. */
export default function SkeletonRows({
    rowCount = 8,
    lineCount = 2,
    avatarSize = sizes.mailAvatar,
    hasCards = false,
    hasTiles = false,
    style,
}) {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
        <View accessible role="progressbar" aria-label={t('states.loading')} style={[styles.rows, style]}>
            {Array.from({ length: rowCount }, (_, rowIndex) => (
                <View
                    key={rowIndex}
                    style={[styles.row, hasCards && styles.card, { opacity: 1 - rowIndex / (rowCount + 1) }]}
                >
                    {avatarSize > 0 && (
                        <View style={[styles.shape, hasTiles && styles.tile, { width: avatarSize, height: avatarSize }]} />
                    )}
                    <View style={styles.lines}>
                        {LINE_WIDTHS.slice(0, lineCount).map(width => (
                            <View key={width} style={[styles.shape, styles.line, { width }]} />
                        ))}
                    </View>
                </View>
            ))}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    rows: { flexShrink: 1, overflow: 'hidden' },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14 },
    card: {
        marginHorizontal: spacing.lg,
        marginVertical: spacing.xs,
        paddingVertical: spacing.xl,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    lines: { flex: 1, gap: 10 },
    line: { height: 12 },
    shape: { borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
    tile: { borderRadius: radii.tile },
}));
