import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import KeyChangeNotice from '~/components/contacts/KeyChangeNotice';
import LinkSheet from '~/components/message/LinkSheet';
import { canRespondIn } from '~/global/chat/permissions';
import { spacing } from '~/global/theme';

import ChatFooter from './ChatFooter';
import Composer from './Composer';
import EditComposer from './EditComposer';
import { MessageActionsContext } from './MessageActionsContext';
import MessageDetailsSheet from './MessageDetailsSheet';
import MessageList from './MessageList';
import MessageMenu from './MessageMenu';
import { useMessageSelection } from './useMessageSelection';

/** A chat's history, composer and sheets. `initialStart` is the result of `getTimelineStart`. */
export default function ChatView({ conversation, initialStart }) {
    const listRef = useRef(null);
    const selection = useMessageSelection();
    const [start, setStart] = useState({ ...initialStart, listKey: 0 });
    const [firstUnreadId, setFirstUnreadId] = useState(initialStart.firstUnreadId);
    const [editedMessage, setEditedMessage] = useState(null);
    const restartList = useCallback(nextStart => setStart(({ listKey }) => ({ ...nextStart, listKey: listKey + 1 })), []);
    const canRespond = canRespondIn(conversation);
    const isNewDirectChat = conversation.type === 'direct' && initialStart.anchorPosition === 0;

    function handleSent() {
        selection.cancelReply();
        setFirstUnreadId(null);
        listRef.current?.jumpToLatest();
    }

    return (
        <MessageActionsContext value={selection.actions}>
            <MessageList
                key={start.listKey}
                ref={listRef}
                conversation={conversation}
                canRespond={canRespond}
                start={start}
                firstUnreadId={firstUnreadId}
                onRestart={restartList}
            />
            {!conversation.peer?.isBlocked && (
                <KeyChangeNotice addresses={conversation.members.map(member => member.address)} style={styles.notice} />
            )}
            <ChatFooter conversation={conversation}>
                {editedMessage ? (
                    <EditComposer key={editedMessage.id} message={editedMessage} onClose={() => setEditedMessage(null)} />
                ) : (
                    <Composer
                        conversationId={conversation.id}
                        autoFocus={isNewDirectChat}
                        replyToId={selection.replyToId}
                        onCancelReply={selection.cancelReply}
                        onSent={handleSent}
                    />
                )}
            </ChatFooter>
            {selection.selectedMessage && (
                <>
                    <MessageMenu {...selection.getSheetProps('menu')} canRespond={canRespond} onEdit={setEditedMessage} />
                    <MessageDetailsSheet {...selection.getSheetProps('details')} />
                </>
            )}
            <LinkSheet {...selection.linkSheetProps} />
        </MessageActionsContext>
    );
}

const styles = StyleSheet.create({
    notice: { marginHorizontal: spacing.md },
});
