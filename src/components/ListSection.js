import { StyleSheet, View } from 'react-native';

import { spacing } from '~/global/theme';

import Card from './Card';
import Text from './Text';

export default function ListSection({ title, footer, style, children }) {
    return (
        <View style={[styles.section, style]}>
            {Boolean(title) && (
                <Text variant="secondary" weight="semibold" color="onSurfaceVariant" role="heading" style={styles.caption}>
                    {title}
                </Text>
            )}
            <Card isPadded={false} style={styles.rows}>
                {children}
            </Card>
            {Boolean(footer) && (
                <Text variant="caption" color="onSurfaceVariant" style={styles.caption}>
                    {footer}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.sm },
    caption: { paddingHorizontal: spacing.xs },
    rows: { paddingVertical: spacing.xs },
});
