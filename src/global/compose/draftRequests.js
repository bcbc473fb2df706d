import { deleteDraft, putDraft } from '~/global/api/compose';
import { isRevisionConflict, isTransientError } from '~/global/errors';

import { getMissingAttachments, uploadAttachment } from './attachments';
import { listAttachments } from './draft';
import { deriveConflictCopyId, DRAFT_PURPOSE, resolveDraftId } from './drafts';

/** Uploads each of `attachments`, and returns those that were refused. The text is saved without them, on a full plan too. */
async function uploadDraftAttachments(session, attachments, signal) {
    const refusedAttachments = [];
    for (const attachment of attachments) {
        try {
            await uploadAttachment(session, attachment, signal);
        } catch (error) {
            if (signal.aborted || isTransientError(error)) {
                throw error;
            }
            refusedAttachments.push(attachment);
        }
    }
    return refusedAttachments;
}

async function putRevision(session, { draftId, baseRevisionId, draft, handle }, signal) {
    const { cipher, keyring } = session;
    const encBody = cipher.sealJson({ key: keyring.metadataKey, purpose: DRAFT_PURPOSE, id: draftId, content: draft });
    const sendRequest = files => {
        const attachments = files.map(({ storageKey }) => ({ storageKey }));
        return putDraft(
            session.api,
            draftId,
            { revisionId: handle.revisionId, baseRevisionId, encBody, attachments },
            signal,
        );
    };
    const attachments = listAttachments(draft);
    try {
        await sendRequest(attachments);
    } catch (error) {
        if (error.code !== 'media_not_found') {
            throw error;
        }
        const refusedAttachments = await uploadDraftAttachments(session, getMissingAttachments(attachments, error), signal);
        await sendRequest(attachments.filter(attachment => !refusedAttachments.includes(attachment)));
    }
}

/** An edit of a draft that another device has changed, sent or deleted is stored as a copy, so that neither is lost. */
async function putRevisionOrCopy(session, revision, signal) {
    try {
        await putRevision(session, revision, signal);
    } catch (error) {
        if (!isRevisionConflict(error)) {
            throw error;
        }
        const draftId = deriveConflictCopyId(session, revision.draftId, revision.handle.branchId);
        await putRevisionOrCopy(session, { ...revision, draftId, baseRevisionId: null }, signal);
    }
}

export async function sendDraftRevision(session, { payload }, { signal }) {
    await putRevisionOrCopy(session, { ...payload, draftId: await resolveDraftId(session, payload.handle) }, signal);
    await session.sync.fetchChanges();
}

/**
 * Returns the id of the draft that `entry` deletes. It is stored in the entry, because once a conflict copy is deleted
 * the handle resolves to the other device's draft, which a repeated request must not delete.
 */
export async function pinDraftId(session, { payload }, savePayload) {
    if (!payload.handle) {
        return null;
    }
    const draftId = await resolveDraftId(session, payload.handle);
    if (draftId !== payload.handle.draftId) {
        await savePayload({ ...payload, handle: { ...payload.handle, draftId } });
    }
    return draftId;
}

export async function sendDraftDeletion(session, entry, { savePayload }) {
    await deleteDraft(session.api, await pinDraftId(session, entry, savePayload));
    await session.sync.fetchChanges();
}
