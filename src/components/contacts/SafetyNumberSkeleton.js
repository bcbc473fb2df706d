import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Card from '~/components/Card';
import { makeStyles, radii, sizes, spacing } from '~/global/theme';
import { useWindowLayout } from '~/hooks/useWindowLayout';

const DIGIT_LINE_COUNT = 3;

export default function SafetyNumberSkeleton() {
    const { t } = useTranslation();
    const styles = useStyles();
    const { isCompact } = useWindowLayout();

    return (
        <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.skeleton}>
            <View style={styles.content}>
                <Card style={styles.card}>
                    <View style={[styles.shape, styles.code, isCompact && styles.compactCode]} />
                    {Array.from({ length: DIGIT_LINE_COUNT }, (_, lineIndex) => (
                        <View key={lineIndex} style={[styles.shape, styles.digitLine]} />
                    ))}
                </Card>
            </View>
            <View style={[styles.shape, styles.button]} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    skeleton: { flex: 1, paddingHorizontal: spacing.lg },
    content: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
    card: { gap: spacing.lg, paddingVertical: spacing.xl },
    shape: { borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
    code: { alignSelf: 'center', width: 232, aspectRatio: 1, marginBottom: spacing.sm, borderRadius: radii.card },
    compactCode: { width: 156 },
    digitLine: { height: 14, marginHorizontal: spacing.md },
    button: { height: sizes.button, marginBottom: sizes.touchTarget + spacing.md, opacity: 0.6 },
}));
