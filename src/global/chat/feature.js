import { Mutex } from 'async-mutex';

import { startSavingFormerGroupNames } from '~/global/groups/formerNames';
import { reportBackgroundError } from '~/global/logger';

import { deletionOutboxHandlers } from './deletion';
import { editOutboxHandlers } from './edits';
import { startChatAutoLock } from './lock';
import { applyReactionChange, reactionOutboxHandlers } from './reactions';
import { applyReceiptChange, enqueueDeliveryReceipts, receiptOutboxHandlers } from './receipts';
import { requestOutboxHandlers } from './requests';
import { sendingOutboxHandlers } from './sending';
import { applyChatChange, applyMessageChange } from './syncHandlers';
import { startTypingListener } from './typing';

function createChatState() {
    return {
        isUnlocked: false,
        backgroundedAt: null,
        lockTimeoutMs: null,
        receiptMutex: new Mutex(),
        typingTimers: new Map(),
        typingReportTimes: new Map(),
    };
}

function startChat(session) {
    startChatAutoLock(session);
    startTypingListener(session);
    startSavingFormerGroupNames(session);
    // The initial sync reports deliveries only at its end, when it knows which messages are already read.
    session.events.on('sync:completed', () => enqueueDeliveryReceipts(session).catch(reportBackgroundError));
    session.onClose(() => session.chat.receiptMutex.waitForUnlock());
}

export const chatFeature = {
    syncHandlers: {
        conversation: applyChatChange,
        chatMessage: applyMessageChange,
        receipt: applyReceiptChange,
        reaction: applyReactionChange,
    },
    outboxHandlers: {
        ...sendingOutboxHandlers,
        ...receiptOutboxHandlers,
        ...reactionOutboxHandlers,
        ...editOutboxHandlers,
        ...deletionOutboxHandlers,
        ...requestOutboxHandlers,
    },
    extendSession: () => ({ chat: createChatState() }),
    start: startChat,
};
