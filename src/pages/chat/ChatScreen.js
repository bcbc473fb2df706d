import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import ChatHeader from '~/components/chat/ChatHeader';
import ChatView from '~/components/chat/ChatView';
import ConnectionBanner from '~/components/ConnectionBanner';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import VoicePlaybackProvider from '~/components/media/VoicePlaybackProvider';
import Screen from '~/components/Screen';
import { spacing } from '~/global/theme';
import { useGetTimelineStartQuery } from '~/store/queries/chat';
import { useGetConversationQuery } from '~/store/queries/groups';

/** With the route parameter `messageId`, the chat opens at that message. */
export default function ChatScreen({ route }) {
    const { t } = useTranslation('chat');
    const { conversationId, messageId } = route.params;
    const conversationQuery = useGetConversationQuery(conversationId);
    const startQuery = useGetTimelineStartQuery({ conversationId, messageId });
    const conversation = conversationQuery.currentData;
    const start = startQuery.currentData;

    if (!conversation || !start) {
        const failedQuery = [conversationQuery, startQuery].find(query => query.error);
        return (
            <Screen>
                <Header hasDivider />
                {failedQuery && <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />}
                {conversation === null && (
                    <EmptyState
                        icon="message-off-outline"
                        title={t('timeline.missing.title')}
                        message={t('timeline.missing.message')}
                    />
                )}
            </Screen>
        );
    }
    return (
        <Screen avoidsKeyboard>
            <ChatHeader conversation={conversation} />
            <ConnectionBanner offlineMessage={t('offline')} style={styles.banner} />
            <VoicePlaybackProvider>
                <ChatView
                    key={`${conversationId}/${messageId}`}
                    conversation={conversation}
                    initialStart={{ ...start, highlightsTarget: Boolean(messageId) }}
                />
            </VoicePlaybackProvider>
        </Screen>
    );
}

const styles = StyleSheet.create({
    banner: { marginTop: spacing.md, marginHorizontal: spacing.md },
});
