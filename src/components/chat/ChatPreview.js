import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Icon from '~/components/Icon';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';

import DeliveryMark from './DeliveryMark';
import { getMessageSummary, isPlaceholder } from './messageSummary';
import { useTypingText } from './useTypingText';

function describePreview(t, { type, draftText, lastMessage, unreadCount }) {
    if (draftText && unreadCount === 0) {
        return { prefix: t('row.draft'), prefixColor: 'error', text: draftText };
    }
    if (!lastMessage) {
        return { text: t('row.noMessages') };
    }
    const [firstName] = lastMessage.sender.displayName.split(' ');
    return {
        ...getMessageSummary(t, lastMessage),
        prefix: type === 'group' && !lastMessage.isOutgoing ? t('row.sender', { name: firstName }) : null,
        deliveryState: isPlaceholder(lastMessage) ? null : lastMessage.deliveryState,
    };
}

/** The second line of a chat's row: who is typing, or else the draft, or else the last message. */
export default function ChatPreview({ chat }) {
    const { t } = useTranslation('chat');
    const typingText = useTypingText(chat);
    const preview = typingText ? { text: typingText, textColor: 'primary' } : describePreview(t, chat);
    const { deliveryState, prefix, prefixColor = 'onSurfaceVariant', icon, text, textColor = 'onSurfaceVariant' } = preview;

    return (
        <View style={styles.preview}>
            {deliveryState && <DeliveryMark deliveryState={deliveryState} />}
            {prefix && (
                <Text variant="secondary" color={prefixColor} numberOfLines={1} ellipsizeMode="middle" style={styles.prefix}>
                    {prefix}
                </Text>
            )}
            {icon && <Icon name={icon} size={15} />}
            <Text variant="secondary" color={textColor} numberOfLines={1} style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    prefix: { flexShrink: 0, maxWidth: '50%' },
    text: { flex: 1, textAlign: 'left' },
});
