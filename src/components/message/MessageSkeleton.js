import { View } from 'react-native';

import SkeletonRows from '~/components/SkeletonRows';
import { makeStyles, radii, spacing } from '~/global/theme';

const BODY_LINE_WIDTHS = ['100%', '92%', '96%', '58%'];

export default function MessageSkeleton() {
    const styles = useStyles();

    return (
        <>
            <View style={styles.lines}>
                <View style={[styles.line, styles.subject]} />
                <View style={[styles.line, styles.badge]} />
            </View>
            <SkeletonRows rowCount={1} />
            <View style={styles.lines}>
                {BODY_LINE_WIDTHS.map(width => (
                    <View key={width} style={[styles.line, { width }]} />
                ))}
            </View>
        </>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    lines: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
    line: { height: 12, borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
    subject: { width: '70%', height: 24 },
    badge: { width: '30%', height: 24, borderRadius: radii.badge },
}));
