import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import ConversationAvatar from '~/components/groups/ConversationAvatar';
import { getConversationTitle } from '~/components/groups/conversationText';
import HighlightedText from '~/components/HighlightedText';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { formatListTime } from '~/global/i18n/formatters';
import { sizes, spacing } from '~/global/theme';
import { useToday } from '~/hooks/useToday';

/** A chat's avatar, title and time, with `children` as the second line. Screen readers announce the row's content. */
export default function ChatRowLayout({ chat, time, isUnread = false, searchText, children, ...touchableProps }) {
    const { t } = useTranslation('chat');
    const today = useToday();

    return (
        <Touchable style={styles.row} {...touchableProps}>
            <ConversationAvatar conversation={chat} size={sizes.chatAvatar} />
            <View style={styles.lines}>
                <View style={styles.line}>
                    <HighlightedText
                        text={getConversationTitle(t, chat)}
                        searchText={searchText}
                        weight={isUnread ? 'semibold' : 'medium'}
                        numberOfLines={1}
                        style={styles.title}
                    />
                    {Boolean(time) && (
                        <Text
                            variant="caption"
                            weight={isUnread ? 'semibold' : 'regular'}
                            color={isUnread ? 'primary' : 'onSurfaceVariant'}
                        >
                            {formatListTime(time, today)}
                        </Text>
                    )}
                </View>
                <View style={styles.line}>{children}</View>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: spacing.lg, paddingVertical: 11 },
    lines: { flex: 1 },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 22 },
    // A right-to-left title would otherwise align to the right edge.
    title: { flex: 1, textAlign: 'left' },
});
