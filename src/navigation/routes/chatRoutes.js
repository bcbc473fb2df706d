import { withChatLock } from '~/components/chat/withChatLock';
import ChatScreen from '~/pages/chat/ChatScreen';
import ChatSearchScreen from '~/pages/chat/ChatSearchScreen';
import ChatsScreen from '~/pages/chat/ChatsScreen';
import ForwardMessageScreen from '~/pages/chat/ForwardMessageScreen';
import MessageRequestsScreen from '~/pages/chat/MessageRequestsScreen';
import { useCountUnreadChatsQuery } from '~/store/queries/chat';

function useUnreadChatCount() {
    return useCountUnreadChatsQuery().data;
}

export const chatRoutes = {
    tab: { name: 'Chats', component: withChatLock(ChatsScreen, { isTab: true }), useBadgeCount: useUnreadChatCount },
    screens: [
        { name: 'Chat', component: withChatLock(ChatScreen) },
        { name: 'ChatSearch', component: withChatLock(ChatSearchScreen) },
        { name: 'ForwardMessage', component: withChatLock(ForwardMessageScreen) },
        { name: 'MessageRequests', component: withChatLock(MessageRequestsScreen) },
    ],
};
