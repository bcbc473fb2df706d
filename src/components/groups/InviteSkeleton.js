import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { ProfileHeadingSkeleton } from '~/components/contacts/ProfileSkeleton';
import { makeStyles, radii, sizes, spacing } from '~/global/theme';

export default function InviteSkeleton() {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
        <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.skeleton}>
            <View style={styles.profile}>
                <ProfileHeadingSkeleton />
                <View style={[styles.shape, styles.card]} />
            </View>
            <View style={[styles.shape, styles.button]} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    skeleton: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
    profile: { flex: 1, justifyContent: 'center', gap: spacing.xl },
    shape: { borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
    card: { height: 104, borderRadius: radii.card, opacity: 0.6 },
    button: { height: sizes.button, opacity: 0.6 },
}));
