import { useLayoutEffect, useRef } from 'react';

import { isHiddenTimedMessage } from '~/global/chat/receipts';

/**
 * Calls `onRestart` with the first timed message of `timeline` that an accepted key reveals. The revealed rows grow, so a
 * list that follows its end would scroll past them and start their timers.
 */
export function useRestartOnReveal(timeline, onRestart) {
    const hiddenIdsRef = useRef(new Set());

    useLayoutEffect(() => {
        const messages = timeline?.items.flatMap(item => item.message ?? []) ?? [];
        const revealedMessage = messages.find(
            ({ id, contentState }) => contentState === 'readable' && hiddenIdsRef.current.has(id),
        );
        hiddenIdsRef.current = new Set(messages.filter(isHiddenTimedMessage).map(message => message.id));
        if (revealedMessage) {
            onRestart({ anchorPosition: revealedMessage.position, targetMessageId: revealedMessage.id });
        }
    }, [timeline, onRestart]);
}
