import { isUnsent } from './storage';

export function canRespondIn({ canSend, isRequest, peer }) {
    return canSend && !isRequest && !peer?.isBlocked;
}

// Each function below takes a Message, and assumes that the user can send to its conversation.

export function canReply(message) {
    return !isUnsent(message) && ['readable', 'consumed'].includes(message.contentState);
}

/** A reaction needs the message's key, which the sender of a view-once photo does not keep. */
export function canReact(message) {
    return canReply(message) && !message.viewOnce;
}

export function canEdit(message) {
    const isSentOrFailed = canReply(message) || message.deliveryState === 'failed';
    return isSentOrFailed && message.isOutgoing && message.kind === 'text' && !message.expiresAfterSec;
}

/** The clipboard would keep the text after the timer expires. */
export function canCopy(message) {
    return message.text !== '' && !message.expiresAfterSec && !message.viewOnce;
}

export function canForward(message) {
    return message.kind === 'text' && canCopy(message);
}

export function canDeleteForEveryone(message) {
    return canReply(message) && message.isOutgoing;
}

export function canSaveFiles(message) {
    return !message.expiresAfterSec && !message.viewOnce;
}
