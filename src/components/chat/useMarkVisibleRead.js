import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { isHiddenTimedMessage } from '~/global/chat/receipts';
import { isUnsent } from '~/global/chat/storage';
import { reportBackgroundError } from '~/global/logger';
import { useServices } from '~/hooks/useServices';
import { markMessagesRead } from '~/store/actions/chat';

/**
 * Marks the messages on screen as read while the screen is focused. Returns `{handleViewableItemsChanged, markRead,
 * excludeMessage}`. `excludeMessage(id)` keeps a message unread until the function that it returns is called.
 */
export function useMarkVisibleRead(conversationId) {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { appState } = useServices();
    const visibleMessagesRef = useRef([]);
    const excludedIdsRef = useRef(new Set());

    const markRead = useCallback(() => {
        const messages = visibleMessagesRef.current;
        if (messages.length > 0 && navigation.isFocused()) {
            const positions = messages.map(message => message.position);
            const range = { fromPosition: Math.min(...positions), throughPosition: Math.max(...positions) };
            // After a key is accepted, `contentState` changes in the database before the list renders it.
            const hiddenIds = messages.filter(isHiddenTimedMessage).map(message => message.id);
            const excludedIds = [...excludedIdsRef.current, ...hiddenIds];
            dispatch(markMessagesRead({ conversationId, excludedIds, ...range })).catch(reportBackgroundError);
        }
    }, [conversationId, dispatch, navigation]);

    useFocusEffect(markRead);
    useEffect(() => appState.subscribe(markRead), [appState, markRead]);

    return useMemo(
        () => ({
            markRead,
            handleViewableItemsChanged({ viewableItems }) {
                visibleMessagesRef.current = viewableItems
                    .map(({ item }) => item?.message)
                    .filter(message => message && !isUnsent(message));
                markRead();
            },
            excludeMessage(messageId) {
                excludedIdsRef.current.add(messageId);
                return () => excludedIdsRef.current.delete(messageId);
            },
        }),
        [markRead],
    );
}
