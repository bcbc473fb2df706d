import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import HighlightedText from '~/components/HighlightedText';
import { buildExcerpt } from '~/global/highlights';

import ChatPreview from './ChatPreview';
import ChatRowLayout from './ChatRowLayout';
import { getMessageSummary, getSenderName } from './messageSummary';
import SectionLabel from './SectionLabel';

const EXCERPT_OPTIONS = { leadLength: 24 };

function buildSection(label, items) {
    return items.length > 0 ? [{ label }, ...items] : [];
}

function getMatchText(t, { chat, message }, searchText) {
    const excerpt = buildExcerpt(message.text, searchText, EXCERPT_OPTIONS) ?? getMessageSummary(t, message).text;
    const namesSender = chat.type === 'group' || message.isOutgoing;
    return namesSender ? `${t('row.sender', { name: getSenderName(t, message) })} ${excerpt}` : excerpt;
}

export default function ChatSearchResults({ results, searchText, onEndReached }) {
    const { t } = useTranslation('chat');
    const navigation = useNavigation();
    const chatItems = results.chats.map(chat => ({ chat }));
    const items = [...buildSection(t('search.chats'), chatItems), ...buildSection(t('search.messages'), results.matches)];

    function renderItem({ item }) {
        const { label, chat, message } = item;
        const openChat = () => navigation.navigate('Chat', { conversationId: chat.id, messageId: message?.id });
        if (label) {
            return <SectionLabel label={label} />;
        }
        if (!message) {
            return (
                <ChatRowLayout chat={chat} time={chat.activeAt} searchText={searchText} onPress={openChat}>
                    <ChatPreview chat={chat} />
                </ChatRowLayout>
            );
        }
        return (
            <ChatRowLayout chat={chat} time={message.sentAt} onPress={openChat}>
                <HighlightedText
                    text={getMatchText(t, item, searchText)}
                    searchText={searchText}
                    variant="secondary"
                    color="onSurfaceVariant"
                    numberOfLines={2}
                    style={styles.excerpt}
                />
            </ChatRowLayout>
        );
    }

    return (
        <FlashList
            data={items}
            keyExtractor={({ label, chat, message }) => label ?? (message ?? chat).id}
            getItemType={({ label }) => (label ? 'label' : 'row')}
            renderItem={renderItem}
            onEndReached={onEndReached}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
        />
    );
}

const styles = StyleSheet.create({
    excerpt: { flex: 1 },
});
