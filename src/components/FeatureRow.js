import { StyleSheet, View } from 'react-native';

import IconTile from './IconTile';
import Text from './Text';

/** One point of an explanation: an icon tile, a title and a sentence. */
export default function FeatureRow({ icon, tone, title, description }) {
    return (
        <View accessible style={styles.row}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.texts}>
                <Text weight="medium">{title}</Text>
                <Text variant="secondary" color="onSurfaceVariant">
                    {description}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 14 },
    texts: { flex: 1, justifyContent: 'center' },
});
