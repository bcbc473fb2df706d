import { View } from 'react-native';

import SkeletonRows from '~/components/SkeletonRows';
import { makeStyles, radii, spacing } from '~/global/theme';

const CARD_OPACITIES = [1, 0.8, 0.6, 0.4];

export default function PlanChooserSkeleton() {
    const styles = useStyles();

    return (
        <View style={styles.skeleton}>
            <SkeletonRows rowCount={1} lineCount={3} avatarSize={0} />
            {CARD_OPACITIES.map(opacity => (
                <View key={opacity} style={[styles.card, { opacity }]} />
            ))}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    skeleton: { gap: spacing.md },
    card: { height: 70, marginHorizontal: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
}));
