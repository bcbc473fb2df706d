import { memo, useContext } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Avatar from '~/components/Avatar';
import ConversationEventRow from '~/components/groups/ConversationEventRow';
import CaptureNoticeRow from '~/components/media/CaptureNoticeRow';
import Touchable from '~/components/Touchable';
import { canReply } from '~/global/chat/permissions';
import { CAPTURE_EVENT_TYPE } from '~/global/media/captureNotices';
import { makeStyles, radii, sizes, spacing } from '~/global/theme';

import DaySeparator from './DaySeparator';
import { MessageActionsContext } from './MessageActionsContext';
import MessageBubble from './MessageBubble';
import ReactionChips from './ReactionChips';
import SendFailure from './SendFailure';
import SwipeToReply from './SwipeToReply';
import UnreadDivider from './UnreadDivider';

const AVATAR_SIZE = 28;

/** One timeline item: a message or an event. */
function TimelineRow({ item, isGroup, canRespond, hasUnreadDivider, isHighlighted, onQuotePress }) {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    const { startReply, openDetails, openSender } = useContext(MessageActionsContext);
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
            {item.startsDay && <DaySeparator time={message.sentAt} />}
            {hasUnreadDivider && <UnreadDivider />}
            <SwipeToReply
                isOutgoing={isOutgoing}
                isEnabled={isReplyEnabled}
                onReply={() => startReply(message)}
                style={[styles.line, isOutgoing && styles.outgoingLine, isHighlighted && styles.highlightedLine]}
            >
                {hasAvatarColumn && (
                    <View style={styles.avatarColumn}>
                        {showsSender && (
                            <Touchable
                                label={t('message.viewSender', { name: sender.displayName })}
                                hitSlop={(sizes.touchTarget - AVATAR_SIZE) / 2}
                                onPress={() => openSender(message)}
                                style={styles.avatarButton}
                            >
                                <Avatar address={sender.address} name={sender.name} size={AVATAR_SIZE} />
                            </Touchable>
                        )}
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
                </View>
            </SwipeToReply>
            {message.sendError && <SendFailure message={message} />}
        </View>
    );
}

export default memo(TimelineRow);

const useStyles = makeStyles(({ colors }) => ({
    separatedRow: { paddingTop: 6 },
    line: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 1 },
    outgoingLine: { justifyContent: 'flex-end' },
    highlightedLine: { backgroundColor: colors.rowHighlight },
    avatarColumn: { width: AVATAR_SIZE },
    avatarButton: { borderRadius: radii.full },
    column: { alignItems: 'flex-start', width: '82%' },
    outgoingColumn: { alignItems: 'flex-end' },
}));
