import { memo } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CountBadge from '~/components/CountBadge';
import Icon from '~/components/Icon';
import { getSwipeAccessibilityProps } from '~/components/SwipeableRow';

import ChatPreview from './ChatPreview';
import ChatRowLayout from './ChatRowLayout';

function ChatRow({ chat, onLongPress }) {
    const { t } = useTranslation('chat');
    const navigation = useNavigation();
    const isUnread = chat.unreadCount > 0;
    const openMenu = () => onLongPress(chat);

    return (
        <ChatRowLayout
            chat={chat}
            time={chat.activeAt}
            isUnread={isUnread}
            onPress={() => navigation.navigate('Chat', { conversationId: chat.id })}
            onLongPress={openMenu}
            {...getSwipeAccessibilityProps([{ label: t('actions.more'), onTrigger: openMenu }])}
        >
            <ChatPreview chat={chat} />
            {chat.isMuted && <Icon name="bell-off-outline" size={18} label={t('row.muted')} />}
            {chat.isPinned && <Icon name="pin" size={18} label={t('row.pinned')} />}
            {isUnread && (
                <View role="img" aria-label={t('row.unreadCount', { count: chat.unreadCount })}>
                    <CountBadge count={chat.unreadCount} isMuted={chat.isMuted} />
                </View>
            )}
        </ChatRowLayout>
    );
}

export default memo(ChatRow);
