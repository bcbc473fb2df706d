import { sendDraftDeletion, sendDraftRevision } from './draftRequests';
import { DELETE_DRAFT, SAVE_DRAFT, SEND_MAIL, storeDraftChange } from './drafts';
import { sendMailEntry } from './sendRequest';

export const composeFeature = {
    syncHandlers: { draft: storeDraftChange },
    outboxHandlers: {
        [SAVE_DRAFT]: { send: sendDraftRevision },
        [DELETE_DRAFT]: { send: sendDraftDeletion },
        [SEND_MAIL]: { send: sendMailEntry },
    },
};
