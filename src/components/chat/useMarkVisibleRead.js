import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { isHiddenTimedMessage } from '~/global/chat/receipts';
import { isUnsent } from '~/global/chat/storage';
import { reportBackgroundError } from '~/global/logger';
import { useServices } from '~/hooks/useServices';
import { markMessagesRead } from '~/store/actions/chat';

// Longer than the 100 ms in which FlashList still moves to its initial offset.
const MINIMUM_VIEW_TIME_MS = 250;
// A row counts if it meets either threshold. Its top edge alone does not, since that can be a day separator or a name.
const VIEWABILITY_THRESHOLDS = [{ itemVisiblePercentThreshold: 90 }, { viewAreaCoveragePercentThreshold: 20 }];

function getVisibleMessages(list, viewableItems) {
    const { startIndex, endIndex } = list.computeVisibleIndices();
    return viewableItems
        .filter(({ index }) => index >= startIndex && index <= endIndex)
        .map(({ item }) => item?.message)
        .filter(message => message && !isUnsent(message));
}

/**
 * Marks the messages of `timeline` that the list in `listRef` shows as read while the screen is focused. Returns
 * `{handleLoad, viewabilityPairs, markRead, excludeMessage}`. `excludeMessage(id)` keeps a message unread until
 * the function that it returns is called.
 */
export function useMarkVisibleRead(conversationId, listRef, timeline) {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { appState } = useServices();
    const isLoadedRef = useRef(false);
    const itemsByThresholdRef = useRef([]);
    const excludedIdsRef = useRef(new Set());

    const markRead = useCallback(() => {
        const viewableItems = itemsByThresholdRef.current.flat();
        // After a long task, the report can precede a queued scroll event that corrects FlashList's offset.
        requestAnimationFrame(() => {
            const messages = listRef.current ? getVisibleMessages(listRef.current, viewableItems) : [];
            if (messages.length > 0 && navigation.isFocused()) {
                const positions = messages.map(message => message.position);
                const range = { fromPosition: Math.min(...positions), throughPosition: Math.max(...positions) };
                // After a key is accepted, `contentState` changes in the database before the list renders it.
                const hiddenIds = messages.filter(isHiddenTimedMessage).map(message => message.id);
                const excludedIds = [...excludedIdsRef.current, ...hiddenIds];
                dispatch(markMessagesRead({ conversationId, excludedIds, ...range })).catch(reportBackgroundError);
            }
        });
    }, [conversationId, dispatch, listRef, navigation]);

    useFocusEffect(markRead);
    useEffect(() => appState.subscribe(markRead), [appState, markRead]);

    // FlashList reports only changed indexes, so it omits a message that takes the index of an expired one.
    useEffect(() => {
        // Before the list has loaded, its row heights are estimates.
        if (isLoadedRef.current) {
            listRef.current?.recomputeViewableItems();
        }
    }, [listRef, timeline]);

    return useMemo(
        () => ({
            markRead,
            handleLoad() {
                isLoadedRef.current = true;
            },
            viewabilityPairs: VIEWABILITY_THRESHOLDS.map((threshold, thresholdIndex) => ({
                viewabilityConfig: { ...threshold, minimumViewTime: MINIMUM_VIEW_TIME_MS },
                onViewableItemsChanged({ viewableItems }) {
                    itemsByThresholdRef.current[thresholdIndex] = viewableItems;
                    markRead();
                },
            })),
            excludeMessage(messageId) {
                excludedIdsRef.current.add(messageId);
                return () => excludedIdsRef.current.delete(messageId);
            },
        }),
        [markRead],
    );
}
