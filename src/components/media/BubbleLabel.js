import { StyleSheet, View } from 'react-native';

import { getBubbleColors } from '~/components/chat/bubbleColors';
import MessageMeta from '~/components/chat/MessageMeta';
import Icon from '~/components/Icon';
import Text from '~/components/Text';
import { sizes, spacing } from '~/global/theme';

/** A line that stands for content which the bubble does not show. */
export default function BubbleLabel({ message, icon, label, isProminent = false }) {
    const { accent, text, secondaryText } = getBubbleColors(message.isOutgoing);

    return (
        <View style={[styles.row, isProminent && styles.prominentRow]}>
            <View style={styles.summary}>
                <Icon name={icon} size={isProminent ? 26 : 22} color={isProminent ? accent : secondaryText} />
                <Text
                    weight={isProminent ? 'semibold' : 'regular'}
                    color={isProminent ? text : secondaryText}
                    style={styles.label}
                >
                    {label}
                </Text>
            </View>
            <MessageMeta message={message} style={styles.meta} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        columnGap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
    },
    prominentRow: { minHeight: sizes.touchTarget },
    summary: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    label: { flexShrink: 1 },
    meta: { paddingTop: spacing.xs },
});
