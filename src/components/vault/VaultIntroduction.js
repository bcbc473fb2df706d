import { StyleSheet, View } from 'react-native';

import StateIcon from '~/components/StateIcon';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';
import { useWindowLayout } from '~/hooks/useWindowLayout';

export default function VaultIntroduction({ icon, title, message }) {
    const { isCompact } = useWindowLayout();

    return (
        <View style={isCompact ? styles.compactIntroduction : styles.introduction}>
            {icon && <StateIcon icon={icon} style={styles.icon} />}
            <Text variant="title" align="center" role="heading">
                {title}
            </Text>
            <Text variant={isCompact ? 'secondary' : 'body'} color="onSurfaceVariant" align="center">
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    introduction: { gap: spacing.sm, marginTop: spacing.xl, marginBottom: spacing.sm },
    compactIntroduction: { gap: spacing.xs },
    icon: { marginBottom: spacing.md },
});
