import { withChatLock } from '~/components/chat/withChatLock';
import ChatMediaScreen from '~/pages/chat/ChatMediaScreen';

// The viewers draw in a portal, which a screen transition would not move.
const VIEWER_OPTIONS = { presentation: 'transparentModal', animation: 'none', gestureEnabled: false };

export const mediaRoutes = {
    screens: [{ name: 'ChatMedia', component: withChatLock(ChatMediaScreen), options: VIEWER_OPTIONS }],
};
