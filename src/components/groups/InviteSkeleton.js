import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { PROFILE_AVATAR_SIZE } from '~/components/contacts/ProfileHeading';
import { makeStyles, radii, sizes, spacing } from '~/global/theme';

export default function InviteSkeleton() {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
        <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.skeleton}>
            <View style={styles.profile}>
                <View style={[styles.shape, styles.avatar]} />
                <View style={[styles.shape, styles.title]} />
                <View style={[styles.shape, styles.subtitle]} />
                <View style={[styles.shape, styles.card]} />
            </View>
            <View style={[styles.shape, styles.button]} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    skeleton: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
    profile: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
    shape: { borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
    avatar: { width: PROFILE_AVATAR_SIZE, height: PROFILE_AVATAR_SIZE, marginBottom: spacing.xs },
    title: { width: 148, height: 20 },
    subtitle: { width: 224, height: 12 },
    card: { alignSelf: 'stretch', height: 104, marginTop: spacing.lg, borderRadius: radii.card, opacity: 0.6 },
    button: { height: sizes.button, opacity: 0.6 },
}));
