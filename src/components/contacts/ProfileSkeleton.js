import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { makeStyles, radii, spacing } from '~/global/theme';

import { PROFILE_AVATAR_SIZE } from './ProfileHeading';

const TILE_COUNT = 3;

export function ProfileHeadingSkeleton() {
    const styles = useStyles();

    return (
        <View style={styles.heading}>
            <View style={[styles.shape, styles.avatar]} />
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.subtitle]} />
        </View>
    );
}

/** The loading state of a person's or a group's screen. */
export default function ProfileSkeleton() {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
        <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.skeleton}>
            <ProfileHeadingSkeleton />
            <View style={styles.tiles}>
                {Array.from({ length: TILE_COUNT }, (_, tileIndex) => (
                    <View key={tileIndex} style={[styles.card, styles.tile]} />
                ))}
            </View>
            <View style={[styles.card, styles.section]} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    skeleton: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
    heading: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
    shape: { borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
    avatar: { width: PROFILE_AVATAR_SIZE, height: PROFILE_AVATAR_SIZE, marginBottom: spacing.xs },
    title: { width: 148, height: 20 },
    subtitle: { width: 224, height: 12 },
    card: { borderRadius: radii.card, backgroundColor: colors.surface },
    tiles: { flexDirection: 'row', gap: spacing.sm },
    tile: { flex: 1, height: 70 },
    section: { height: 168, opacity: 0.6 },
}));
