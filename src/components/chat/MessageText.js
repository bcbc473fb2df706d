import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { tokenize } from 'linkifyjs';

import Text from '~/components/Text';
import { isEmojiOnly } from '~/global/chat/emoji';
import { spacing } from '~/global/theme';

import { getBubbleColors } from './bubbleColors';
import { MessageActionsContext } from './MessageActionsContext';
import MessageMeta from './MessageMeta';

/** A message's text with its links, followed by its time on the same line where that fits. */
export default function MessageText({ message }) {
    const { openLink, openMenu } = useContext(MessageActionsContext);
    const color = getBubbleColors(message.isOutgoing).text;

    function renderToken(token, index) {
        if (!token.isLink) {
            return token.toString();
        }
        return (
            <Text
                key={index}
                role="link"
                color={color}
                onPress={() => openLink(token.toHref('https'))}
                onLongPress={() => openMenu(message)}
                style={styles.link}
            >
                {token.toString()}
            </Text>
        );
    }

    return (
        <View style={styles.container}>
            {message.text !== '' && (
                <Text color={color} style={[styles.text, isEmojiOnly(message.text) && styles.largeEmoji]}>
                    {tokenize(message.text).map(renderToken)}
                </Text>
            )}
            <MessageMeta message={message} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-end',
        columnGap: 10,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
    },
    text: { flexShrink: 1, minWidth: 0 },
    largeEmoji: { fontSize: 36, lineHeight: 46 },
    link: { textDecorationLine: 'underline' },
});
