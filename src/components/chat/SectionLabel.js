import { StyleSheet } from 'react-native';

import Text from '~/components/Text';
import { spacing } from '~/global/theme';

export default function SectionLabel({ label }) {
    return (
        <Text variant="secondary" weight="semibold" color="onSurfaceVariant" role="heading" style={styles.label}>
            {label}
        </Text>
    );
}

const styles = StyleSheet.create({
    label: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
