import { useNavigation } from '@react-navigation/native';

import { useMailActions } from '~/components/mail/useMailActions';
import { goBackIfFocused } from '~/global/focusedNavigation';
import { useAsyncAction } from '~/hooks/useAsyncAction';

/** Actions on the messages in the folder of `openedMessage`, so archiving a thread leaves the user's replies in Sent. */
export function useThreadActions(messages, openedMessage) {
    const navigation = useNavigation();
    const mailActions = useMailActions();
    const mailIds = messages.filter(message => message.folder === openedMessage.folder).flatMap(message => message.copyIds);
    const starredIds = messages.filter(message => message.isStarred).flatMap(message => message.copyIds);
    const isStarred = starredIds.length > 0;

    // The second press of a double tap arrives while the action is pending or the screen is closing.
    const { run: closeAfter } = useAsyncAction(async action => {
        if (navigation.isFocused() && (await action())) {
            goBackIfFocused(navigation);
        }
    });

    function removeMessage({ id, copyIds }) {
        // The route's message decides which thread is shown, and the deleted one is about to leave it.
        if (id === openedMessage.id) {
            const otherMessages = messages.filter(message => message.id !== id);
            const nextMessage = otherMessages.findLast(message => mailIds.includes(message.id)) ?? otherMessages.at(-1);
            navigation.setParams({ mailId: nextMessage.id });
        }
        return mailActions.remove(copyIds);
    }

    return {
        isStarred,
        toggleStar: () => mailActions.setStarred(isStarred ? starredIds : mailIds.slice(-1), !isStarred),
        moveTo: folder => closeAfter(() => mailActions.moveTo(mailIds, folder)),
        removeThread: () => closeAfter(() => mailActions.remove(mailIds)),
        markUnread: () => closeAfter(() => mailActions.setRead(mailIds.slice(-1), false)),
        removeMessage,
    };
}
