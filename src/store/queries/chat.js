import { listChatCandidates } from '~/global/chat/candidates';
import { countUnreadChats, countUnreadMessages, isChatPinned, listChats } from '~/global/chat/chatList';
import { getChatDraft } from '~/global/chat/drafts';
import { listForwardTargets } from '~/global/chat/forwarding';
import { getChatLockState } from '~/global/chat/lock';
import { getMessage, getMessageRecipients } from '~/global/chat/messages';
import { searchChats } from '~/global/chat/search';
import { isUnsent } from '~/global/chat/storage';
import { getTimeline, getTimelineStart } from '~/global/chat/timeline';
import {
    CHAT_DELETION_TOPIC,
    CHAT_DRAFT_TOPIC,
    CHAT_LOCK_TOPIC,
    CHAT_PIN_TOPIC,
    CHAT_TOPIC,
    getTypingTopic,
} from '~/global/chat/topics';
import { getTypingMembers } from '~/global/chat/typing';
import { PRIVACY_TOPIC } from '~/global/contacts/privacy';
import { CONVERSATION_TOPICS } from '~/global/conversations/topics';

import { createTopicTags, defineSessionQuery, localQueries } from './baseQueries';

const MESSAGE_TOPICS = [CHAT_TOPIC, ...CONVERSATION_TOPICS];
const LIST_TOPICS = [...MESSAGE_TOPICS, CHAT_DELETION_TOPIC, CHAT_DRAFT_TOPIC, CHAT_PIN_TOPIC];
const LOCK_TOPICS = [CHAT_LOCK_TOPIC, PRIVACY_TOPIC];
const UNSENT_TOPICS = ['outbox', 'connection'];

/** The outbox changes several times per request, so the query follows it only while its result has an unsent message. */
function defineMessageQuery(loadData, topics, listMessages) {
    return {
        ...defineSessionQuery(loadData),
        providesTags(result) {
            const hasUnsentMessage = result && listMessages(result).filter(Boolean).some(isUnsent);
            return createTopicTags(hasUnsentMessage ? [...topics, ...UNSENT_TOPICS] : topics);
        },
    };
}

const chatQueries = localQueries.injectEndpoints({
    endpoints: build => ({
        listChats: build.query(
            defineMessageQuery(listChats, LIST_TOPICS, ({ chats }) => chats.map(chat => chat.lastMessage)),
        ),
        getTimeline: build.query(
            defineMessageQuery(getTimeline, MESSAGE_TOPICS, ({ items }) => items.map(item => item.message)),
        ),
        getChatMessage: build.query(defineMessageQuery(getMessage, MESSAGE_TOPICS, message => [message])),
        getMessageRecipients: build.query(defineSessionQuery(getMessageRecipients, MESSAGE_TOPICS)),
        searchChats: build.query(defineSessionQuery(searchChats, [...MESSAGE_TOPICS, ...LOCK_TOPICS])),
        countUnreadChats: build.query(defineSessionQuery(countUnreadChats, MESSAGE_TOPICS)),
        countUnreadMessages: build.query(defineSessionQuery(countUnreadMessages, [CHAT_TOPIC])),
        listChatCandidates: build.query(defineSessionQuery(listChatCandidates, CONVERSATION_TOPICS)),
        listForwardTargets: build.query(defineSessionQuery(listForwardTargets, LIST_TOPICS)),
        isChatPinned: build.query(defineSessionQuery(isChatPinned, [CHAT_PIN_TOPIC])),
        getTypingMembers: build.query(
            defineSessionQuery(getTypingMembers, conversationId => [getTypingTopic(conversationId)]),
        ),
        getChatLockState: build.query(defineSessionQuery(getChatLockState, LOCK_TOPICS)),
        // These two are read once, when a chat opens.
        getTimelineStart: build.query(defineSessionQuery(getTimelineStart)),
        getChatDraft: build.query(defineSessionQuery(getChatDraft)),
    }),
});

export const {
    useListChatsQuery,
    useGetTimelineQuery,
    useGetChatMessageQuery,
    useGetMessageRecipientsQuery,
    useSearchChatsQuery,
    useCountUnreadChatsQuery,
    useCountUnreadMessagesQuery,
    useListChatCandidatesQuery,
    useListForwardTargetsQuery,
    useIsChatPinnedQuery,
    useGetTypingMembersQuery,
    useGetChatLockStateQuery,
    useGetTimelineStartQuery,
    useGetChatDraftQuery,
} = chatQueries;
