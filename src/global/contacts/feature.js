import { applyBlockChange, blockOutboxHandlers } from './blocking';
import { applyContactChange, contactOutboxHandlers } from './contacts';
import { applyPrivacyChange, privacyOutboxHandlers } from './privacy';

export const contactsFeature = {
    syncHandlers: {
        contact: applyContactChange,
        blockedAddress: applyBlockChange,
        privacySettings: applyPrivacyChange,
    },
    outboxHandlers: { ...contactOutboxHandlers, ...blockOutboxHandlers, ...privacyOutboxHandlers },
};
