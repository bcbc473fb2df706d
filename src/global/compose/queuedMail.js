import { AppError } from '~/global/errors';

import { releaseAttachments } from './attachments';
import { listAttachments } from './draft';
import { createDraftHandle, discardDraft, getSavedDraft, resolveDraftId, saveDraft, SEND_MAIL } from './drafts';
import { RECIPIENT_FIELDS } from './recipients';
import { listRefusedResults } from './sendRequest';

export function isPartlyDelivered(entry) {
    return entry.error?.code === 'recipients_refused';
}

function getMailEntry(session, entryId) {
    const entry = session.outbox.getEntry(entryId);
    if (!entry) {
        throw new AppError('already_sent', `Outbox has no entry ${entryId}`);
    }
    return entry;
}

/** Cancels a send from the Compose screen that the server cannot have received, and resolves to the id of its draft. */
export async function undoSend(session, entryId) {
    const { payload } = getMailEntry(session, entryId);
    if (!(await session.outbox.cancel(entryId))) {
        throw new AppError('already_sent', `Outbox entry ${entryId} has been attempted`);
    }
    return resolveDraftId(session, payload.handle);
}

function keepRefusedRecipients(draft, results) {
    const refusedAddresses = listRefusedResults(results).map(result => result.address);
    const isRefused = ({ address }) => refusedAddresses.includes(address);
    return { ...draft, ...Object.fromEntries(RECIPIENT_FIELDS.map(field => [field, draft[field].filter(isRefused)])) };
}

/**
 * Moves a queued or refused mail back to the drafts, and resolves to the id of its draft. A mail that reached some
 * recipients keeps only the others.
 */
export async function withdrawMail(session, entryId) {
    const entry = getMailEntry(session, entryId);
    const { draft, handle } = entry.payload;
    await session.outbox.discard(entryId);

    const savedDraft = handle && (await getSavedDraft(session, await resolveDraftId(session, handle)));
    if (savedDraft) {
        return savedDraft.id;
    }
    const unsentDraft = isPartlyDelivered(entry) ? keepRefusedRecipients(draft, entry.error.details.results) : draft;
    return (await saveDraft(session, createDraftHandle(session), unsentDraft)).draftId;
}

/** Removes a queued or refused mail together with its draft. */
export async function discardMail(session, entryId) {
    const { draft, handle } = getMailEntry(session, entryId).payload;
    await session.outbox.discard(entryId);
    await (handle ? discardDraft(session, handle, draft) : releaseAttachments(session, listAttachments(draft)));
}

/** Removes the refused sends of a draft that is edited or deleted, so that no retry delivers its old content. */
export async function discardRefusedSends(session, draftId) {
    for (const { id, type, error, payload } of session.outbox.getEntries()) {
        if (type === SEND_MAIL && error && payload.handle && (await resolveDraftId(session, payload.handle)) === draftId) {
            await session.outbox.discard(id);
        }
    }
}
