import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import Chip from '~/components/Chip';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';

import CollapsedMessage from './CollapsedMessage';
import ExpandedMessage from './ExpandedMessage';
import MessageBadges from './MessageBadges';

const MIN_HIDDEN_COUNT = 2;
// Each expanded message holds a web view.
const MAX_EXPANDED_UNREAD_COUNT = 10;

/** Messages start collapsed, except the first unread ones, the one that was opened and the latest. */
function listInitiallyCollapsedIds(messages, openedMailId) {
    const firstUnreadMessages = messages.filter(message => !message.isRead).slice(0, MAX_EXPANDED_UNREAD_COUNT);
    return messages
        .slice(0, -1)
        .filter(message => !firstUnreadMessages.includes(message) && message.id !== openedMailId)
        .map(message => message.id);
}

/** Hides the middle of the leading collapsed messages, so the first expanded one is on screen without scrolling. */
function listInitiallyHiddenIds(messages, collapsedIds) {
    const firstExpandedIndex = messages.findIndex(message => !collapsedIds.includes(message.id));
    const middleIds = collapsedIds.slice(0, firstExpandedIndex).slice(1, -1);
    return middleIds.length >= MIN_HIDDEN_COUNT ? middleIds : [];
}

/** Shows `messages`, oldest first. The latest message is always expanded. It scrolls to `scrollTargetId` when that is drawn. */
export default function Thread({ messages, openedMailId, scrollTargetId, onMenuPress }) {
    const { t } = useTranslation('message');
    const scrollViewRef = useRef(null);
    const draggedFromIdRef = useRef(null);
    const [collapsedIds, setCollapsedIds] = useState(() => listInitiallyCollapsedIds(messages, openedMailId));
    const [hideableIds, setHideableIds] = useState(() => listInitiallyHiddenIds(messages, collapsedIds));
    // A deletion can make any message the first or the latest, and those two are always shown.
    const hiddenMessages = messages.slice(1, -1).filter(message => hideableIds.includes(message.id));
    const [firstMessage] = messages;
    // One badge under the subject would overstate the protection of a thread whose messages differ.
    const hasSharedBadges = messages.every(
        ({ security, aliasId }) => security === firstMessage.security && aliasId === firstMessage.aliasId,
    );

    // The body grows after its first layout, so each layout scrolls again until the user drags.
    function scrollToTarget({ nativeEvent }) {
        if (draggedFromIdRef.current !== scrollTargetId) {
            scrollViewRef.current.scrollTo({ y: nativeEvent.layout.y });
        }
    }

    function renderSeparator(index) {
        if (index === 1 && hiddenMessages.length > 0) {
            return (
                <View style={styles.hiddenMessages}>
                    <Divider style={styles.line} />
                    <Chip
                        icon="unfold-more-horizontal"
                        label={t('hiddenMessages', { count: hiddenMessages.length })}
                        onPress={() => setHideableIds([])}
                    />
                    <Divider style={styles.line} />
                </View>
            );
        }
        return index > 0 && <Divider />;
    }

    function renderMessage(message) {
        if (collapsedIds.includes(message.id) && message !== messages.at(-1)) {
            return (
                <CollapsedMessage
                    message={message}
                    onPress={() => setCollapsedIds(collapsedIds.filter(id => id !== message.id))}
                />
            );
        }
        return (
            <ExpandedMessage
                message={message}
                hasBadges={!hasSharedBadges}
                onMenuPress={messages.length > 1 ? () => onMenuPress(message) : null}
            />
        );
    }

    return (
        <ScrollView ref={scrollViewRef} onScrollBeginDrag={() => (draggedFromIdRef.current = scrollTargetId)}>
            <View style={styles.heading}>
                <Text variant="title" role="heading" selectable>
                    {firstMessage.subject || t('mail:row.noSubject')}
                </Text>
                {hasSharedBadges && <MessageBadges message={firstMessage} />}
            </View>
            {messages
                .filter(message => !hiddenMessages.includes(message))
                .map((message, index) => (
                    <View key={message.id} onLayout={message.id === scrollTargetId ? scrollToTarget : undefined}>
                        {renderSeparator(index)}
                        {renderMessage(message)}
                    </View>
                ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    heading: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: 2 },
    hiddenMessages: { flexDirection: 'row', alignItems: 'center' },
    line: { flex: 1 },
});
