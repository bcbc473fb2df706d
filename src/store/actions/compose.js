import * as draftRows from '~/global/compose/draftRows';
import * as opening from '~/global/compose/opening';
import * as outboxItems from '~/global/compose/outboxItems';
import * as queuedMail from '~/global/compose/queuedMail';
import { createSessionThunk } from '~/store/createSessionThunk';

export const openDraftEditor = createSessionThunk(opening.openDraftEditor);
export const deleteSavedDraft = createSessionThunk(draftRows.deleteSavedDraft);
export const undoSend = createSessionThunk(queuedMail.undoSend);
export const withdrawMail = createSessionThunk(queuedMail.withdrawMail);
export const retryOutboxItem = createSessionThunk(outboxItems.retryOutboxItem);
export const discardOutboxItem = createSessionThunk(outboxItems.discardOutboxItem);
