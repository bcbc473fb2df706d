import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '~/global/theme';

import Text from './Text';

/** A caption after a coloured dot, for a legend or a status. */
export default function DotLabel({ color, label }) {
    const { colors } = useTheme();

    return (
        <View style={styles.row}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="onSurfaceVariant">
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    dot: { width: 8, height: 8, borderRadius: radii.full },
});
