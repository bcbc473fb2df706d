import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import { sizes } from '~/global/theme';
import { useDisclosure } from '~/hooks/useDisclosure';
import { useServices } from '~/hooks/useServices';

import ChatMenu from './ChatMenu';
import ChatRow from './ChatRow';

// Rows change order, and keeping the first one in place would hide the chat that moves above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };

export default function ChatList({ chats }) {
    const { haptics } = useServices();
    const listRef = useRef(null);
    const { isVisible, open, close } = useDisclosure();
    const [selectedChat, setSelectedChat] = useState(null);
    const openMenu = useCallback(
        chat => {
            haptics.playImpact();
            setSelectedChat(chat);
            open();
        },
        [haptics, open],
    );
    useScrollToTop(listRef);

    return (
        <>
            <FlashList
                ref={listRef}
                data={chats}
                keyExtractor={chat => chat.id}
                renderItem={({ item }) => <ChatRow chat={item} onLongPress={openMenu} />}
                maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
                contentContainerStyle={styles.content}
            />
            {selectedChat && <ChatMenu conversation={selectedChat} isVisible={isVisible} onClose={close} />}
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: sizes.fabClearance },
});
