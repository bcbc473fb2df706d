import { StyleSheet, useWindowDimensions, View } from 'react-native';

import StateIcon from '~/components/StateIcon';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';

// On a shorter screen the icon would push the form's button below the fold.
const MIN_WINDOW_HEIGHT_FOR_ICON = 700;

export default function VaultIntroduction({ icon, title, message, style }) {
    const { height } = useWindowDimensions();

    return (
        <View style={[styles.introduction, style]}>
            {icon && height >= MIN_WINDOW_HEIGHT_FOR_ICON && <StateIcon icon={icon} style={styles.icon} />}
            <Text variant="title" align="center" role="heading">
                {title}
            </Text>
            <Text color="onSurfaceVariant" align="center">
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    introduction: { gap: spacing.sm, marginBottom: spacing.sm },
    icon: { marginBottom: spacing.md },
});
