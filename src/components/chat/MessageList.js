import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Icon from '~/components/Icon';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { getLastPosition } from '~/store/actions/chat';

import JumpToLatestButton from './JumpToLatestButton';
import { ReadTrackerContext } from './ReadTrackerContext';
import TimelineRow from './TimelineRow';
import { useMarkVisibleRead } from './useMarkVisibleRead';
import { useRestartOnReveal } from './useRestartOnReveal';
import { useScrollPosition } from './useScrollPosition';
import { useTimelinePages } from './useTimelinePages';

const HIGHLIGHT_DURATION_MS = 1500;
// Less than the height of `EncryptionNote`, so that the list scrolls even to its first row. `useScrollPosition` needs that event.
const INITIAL_SCROLL_PARAMS = { viewOffset: -72 };
const KEEP_POSITION = { startRenderingFromBottom: true };

/**
 * The scrolling history around `start`: `{anchorPosition, targetMessageId, highlightsTarget}`. To show a message that is
 * not loaded, it calls `onRestart(start)`, and the parent mounts a new list there. `ref` has `jumpToLatest()`.
 */
export default function MessageList({ ref, conversation, canRespond, start, firstUnreadId, onRestart }) {
    const { t } = useTranslation('chat');
    const dispatch = useDispatch();
    const listRef = useRef(null);
    const { timeline, error, refetch, loadOlder, loadNewer } = useTimelinePages(conversation.id, start.anchorPosition);
    const readTracker = useMarkVisibleRead(conversation.id, listRef, timeline);
    const { isScrolledUp, jumpToIndex, handleScroll, handleLayout, handleContentSizeChange } = useScrollPosition(listRef, {
        startsAtEnd: !start.targetMessageId,
        hasNewer: timeline?.hasNewer,
    });
    const [highlightedId, setHighlightedId] = useState(start.highlightsTarget ? start.targetMessageId : null);
    useRestartOnReveal(timeline, onRestart);

    useEffect(() => {
        const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
        return () => clearTimeout(timer);
    }, [highlightedId]);

    const jumpToMessage = useCallback(
        ({ id, position }) => {
            const index = listRef.current.props.data.findIndex(item => item.key === id);
            if (index === -1) {
                onRestart({ anchorPosition: position, targetMessageId: id, highlightsTarget: true });
            } else {
                setHighlightedId(id);
                jumpToIndex(index);
            }
        },
        [jumpToIndex, onRestart],
    );
    const { run: jumpToLatest } = useAsyncAction(async () => {
        if (timeline.hasNewer) {
            onRestart({ anchorPosition: await dispatch(getLastPosition(conversation.id)) });
        } else {
            listRef.current?.scrollToEnd({ animated: !isScrolledUp });
        }
    });
    useImperativeHandle(ref, () => ({ jumpToLatest }), [jumpToLatest]);

    if (error) {
        return <ErrorState error={error} onRetry={refetch} />;
    }
    if (!timeline) {
        return <View style={styles.container} />;
    }
    const { items, hasNewer } = timeline;
    if (items.length === 0) {
        return <EmptyState icon="message-lock-outline" title={t('timeline.emptyTitle')} message={t('timeline.start')} />;
    }
    const targetIndex = items.findIndex(item => item.key === start.targetMessageId);

    return (
        <View style={styles.container}>
            <ReadTrackerContext value={readTracker}>
                <FlashList
                    ref={listRef}
                    data={items}
                    keyExtractor={item => item.key}
                    getItemType={item => item.message?.kind ?? 'event'}
                    renderItem={({ item }) => (
                        <TimelineRow
                            item={item}
                            isGroup={conversation.type === 'group'}
                            canRespond={canRespond}
                            hasUnreadDivider={item.key === firstUnreadId}
                            isHighlighted={item.key === highlightedId}
                            onQuotePress={jumpToMessage}
                        />
                    )}
                    ListHeaderComponent={EncryptionNote}
                    {...(targetIndex >= 0 && {
                        initialScrollIndex: targetIndex,
                        initialScrollIndexParams: INITIAL_SCROLL_PARAMS,
                    })}
                    maintainVisibleContentPosition={KEEP_POSITION}
                    onStartReached={loadOlder}
                    onStartReachedThreshold={1}
                    onEndReached={loadNewer}
                    onEndReachedThreshold={1}
                    onLoad={readTracker.handleLoad}
                    onScroll={handleScroll}
                    onLayout={handleLayout}
                    onContentSizeChange={handleContentSizeChange}
                    viewabilityConfigCallbackPairs={readTracker.viewabilityPairs}
                    keyboardDismissMode="interactive"
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                />
            </ReadTrackerContext>
            {(isScrolledUp || hasNewer) && <JumpToLatestButton conversationId={conversation.id} onPress={jumpToLatest} />}
        </View>
    );
}

function EncryptionNote() {
    const { t } = useTranslation('chat');

    return (
        <View style={styles.note}>
            <Icon name="lock" size={16} color="primary" />
            <Text variant="caption" color="onSurfaceVariant" align="center">
                {t('timeline.start')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    // The padding lets even a short history scroll. FlashList corrects its initial offset, from which it derives the
    // rendered and the viewable rows, only on a scroll event.
    content: { paddingBottom: spacing.sm },
    note: {
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.xxl,
        paddingTop: spacing.xl,
        paddingBottom: spacing.lg,
    },
});
