import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { makeStyles, radii, spacing, useTheme } from '~/global/theme';

import Text from './Text';

const SEGMENT_SCORES = [0, 2, 3, 4];
const LEVELS_BY_SCORE = [
    { name: 'veryWeak', color: 'error' },
    { name: 'weak', color: 'error' },
    { name: 'fair', color: 'warning' },
    { name: 'strong', color: 'primary' },
    { name: 'veryStrong', color: 'primary' },
];

/** `score` comes from `usePasswordScore`. */
export default function StrengthMeter({ score }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { colors } = useTheme();
    const level = LEVELS_BY_SCORE[score];
    const levelText = t(`passwordStrength.${level.name}`);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('passwordStrength.label')}
            aria-valuetext={levelText}
            style={styles.meter}
        >
            {SEGMENT_SCORES.map(segmentScore => (
                <View
                    key={segmentScore}
                    style={[styles.segment, score >= segmentScore && { backgroundColor: colors[level.color] }]}
                />
            ))}
            <Text variant="secondary" weight="semibold" color={level.color} align="right" style={styles.label}>
                {levelText}
            </Text>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    meter: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
    segment: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: colors.outlineVariant },
    label: { minWidth: 84 },
}));
