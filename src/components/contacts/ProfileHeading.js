import { StyleSheet, View } from 'react-native';

import Text from '~/components/Text';
import { spacing } from '~/global/theme';

import VerifiedMark from './VerifiedMark';

export const PROFILE_AVATAR_SIZE = 88;

/** The centred avatar, name and detail line at the top of a person's or a group's screen. */
export default function ProfileHeading({ avatar, title, subtitle, isVerified = false }) {
    return (
        <View style={styles.heading}>
            {avatar}
            <View style={styles.titleLine}>
                <Text variant="title" align="center" role="heading" style={styles.title}>
                    {title}
                </Text>
                {isVerified && <VerifiedMark size={20} />}
            </View>
            <Text variant="secondary" color="onSurfaceVariant" align="center" style={styles.subtitle}>
                {subtitle}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { alignItems: 'center', gap: spacing.xs },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%', marginTop: spacing.sm },
    title: { flexShrink: 1, minWidth: 0 },
    subtitle: { maxWidth: '100%' },
});
