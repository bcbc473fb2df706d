import { useState } from 'react';

/**
 * Splits `messages` into `shownMessages` and `newMessages`, which arrived unread while the thread was open. A new message
 * would be drawn below the screen and be marked as read unseen, so it waits for `showNewMessages`.
 */
export function useNewMessages(messages, openedMessage) {
    const [shownIds, setShownIds] = useState(() => messages.map(message => message.id));
    const [scrollTargetId, setScrollTargetId] = useState(null);
    const isNew = message => !message.isRead && message !== openedMessage && !shownIds.includes(message.id);
    const newMessages = messages.filter(isNew);

    function showNewMessages() {
        setShownIds(messages.map(message => message.id));
        setScrollTargetId(newMessages[0].id);
    }

    return { shownMessages: messages.filter(message => !isNew(message)), newMessages, scrollTargetId, showNewMessages };
}
