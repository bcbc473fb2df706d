import { memo, useContext } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Avatar from '~/components/Avatar';
import ConversationEventRow from '~/components/groups/ConversationEventRow';
import CaptureNoticeRow from '~/components/media/CaptureNoticeRow';
import Text from '~/components/Text';
import { canReply } from '~/global/chat/permissions';
import { formatDay } from '~/global/i18n/formatters';
import { CAPTURE_EVENT_TYPE } from '~/global/media/captureNotices';
import { makeStyles, spacing } from '~/global/theme';

import { MessageActionsContext } from './MessageActionsContext';
import MessageBubble from './MessageBubble';
import ReactionChips from './ReactionChips';
import SendFailure from './SendFailure';
import SwipeToReply from './SwipeToReply';

const AVATAR_SIZE = 28;

/** One timeline item. An `unreadCount` above zero draws the unread divider above it. */
function TimelineRow({ item, isGroup, canRespond, unreadCount, isHighlighted, onQuotePress }) {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    const { startReply, openDetails } = useContext(MessageActionsContext);
    const { message } = item;

    if (!message) {
        const EventRow = item.event.type === CAPTURE_EVENT_TYPE ? CaptureNoticeRow : ConversationEventRow;
        return <EventRow event={item.event} />;
    }
    const { isOutgoing, sender } = message;
    const hasAvatarColumn = isGroup && !isOutgoing;
    const showsSender = hasAvatarColumn && !item.joinsPrevious;
    const isReplyEnabled = canRespond && canReply(message);

    return (
        <View style={!item.joinsPrevious && styles.separatedRow}>
            {item.startsDay && (
                <Text
                    variant="caption"
                    weight="semibold"
                    color="onSurfaceVariant"
                    align="center"
                    role="heading"
                    style={styles.day}
                >
                    {formatDay(message.sentAt)}
                </Text>
            )}
            {unreadCount > 0 && (
                <View style={styles.unreadDivider}>
                    <View style={styles.dividerLine} />
                    <Text variant="caption" weight="semibold" color="primary">
                        {t('timeline.unreadCount', { count: unreadCount })}
                    </Text>
                    <View style={styles.dividerLine} />
                </View>
            )}
            <SwipeToReply
                isOutgoing={isOutgoing}
                isEnabled={isReplyEnabled}
                onReply={() => startReply(message)}
                style={[styles.line, isOutgoing && styles.outgoingLine, isHighlighted && styles.highlightedLine]}
            >
                {hasAvatarColumn && (
                    <View style={styles.avatarColumn}>
                        {showsSender && <Avatar address={sender.address} name={sender.name} size={AVATAR_SIZE} />}
                    </View>
                )}
                <View style={[styles.column, isOutgoing && styles.outgoingColumn]}>
                    <MessageBubble
                        item={item}
                        showsSender={showsSender}
                        isReplyEnabled={isReplyEnabled}
                        onQuotePress={onQuotePress}
                    />
                    {message.reactions.length > 0 && (
                        <ReactionChips reactions={message.reactions} onPress={() => openDetails(message)} />
                    )}
                    {message.sendError && <SendFailure message={message} />}
                </View>
            </SwipeToReply>
        </View>
    );
}

export default memo(TimelineRow);

const useStyles = makeStyles(({ colors }) => ({
    separatedRow: { paddingTop: 6 },
    day: { paddingTop: spacing.xs, paddingBottom: 10 },
    unreadDivider: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        paddingTop: spacing.xs,
        paddingBottom: 10,
    },
    dividerLine: { flex: 1, height: 1, backgroundColor: colors.outlineVariant },
    line: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 1 },
    outgoingLine: { justifyContent: 'flex-end' },
    highlightedLine: { backgroundColor: colors.primaryContainer },
    avatarColumn: { width: AVATAR_SIZE },
    column: { alignItems: 'flex-start', width: '82%' },
    outgoingColumn: { alignItems: 'flex-end' },
}));
