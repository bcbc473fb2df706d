import { blockList } from './blocking';
import { contactList } from './contacts';
import { applyPrivacyChange, privacyOutboxHandlers } from './privacy';

export const contactsFeature = {
    syncHandlers: {
        contact: contactList.applyChange,
        blockedAddress: blockList.applyChange,
        privacySettings: applyPrivacyChange,
    },
    outboxHandlers: { ...contactList.outboxHandlers, ...blockList.outboxHandlers, ...privacyOutboxHandlers },
};
