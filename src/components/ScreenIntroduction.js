import { StyleSheet, View } from 'react-native';

import { spacing } from '~/global/theme';
import { useWindowLayout } from '~/hooks/useWindowLayout';

import Text from './Text';

/** A screen's large title, between an optional `overline` and `description`. */
export default function ScreenIntroduction({ overline, title, description }) {
    const { isCompact } = useWindowLayout();

    return (
        <View style={isCompact ? styles.compactIntroduction : styles.introduction}>
            {Boolean(overline) && (
                <Text variant="secondary" weight="semibold" color="primary">
                    {overline}
                </Text>
            )}
            {Boolean(title) && (
                <Text variant={isCompact ? 'title' : 'display'} role="heading">
                    {title}
                </Text>
            )}
            {Boolean(description) && (
                <Text variant={isCompact ? 'secondary' : 'body'} color="onSurfaceVariant">
                    {description}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    introduction: { gap: spacing.md, marginBottom: spacing.xs },
    compactIntroduction: { gap: spacing.xs },
});
