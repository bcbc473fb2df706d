import { deleteDraft, putDraft } from '~/global/api/compose';
import { isRevisionConflict, isTransientError } from '~/global/errors';

import { getKeptAttachments, getMissingAttachments, uploadAttachment } from './attachments';
import { listAttachments } from './draft';
import { deriveConflictCopyId, DRAFT_PURPOSE, listSyncedStorageKeys, resolveDraftId } from './drafts';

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

/** Uploads the files that were attached since the synced revision, and returns those that were refused. */
async function uploadAddedAttachments(session, { draftId, draft }, signal) {
    const syncedStorageKeys = await listSyncedStorageKeys(session, draftId);
    const addedAttachments = listAttachments(draft).filter(({ storageKey }) => !syncedStorageKeys.includes(storageKey));
    return uploadDraftAttachments(session, await getKeptAttachments(session, addedAttachments), signal);
}

async function putRevision(session, { draftId, baseRevisionId, draft, handle, attachments }, signal) {
    const { cipher, keyring } = session;
    const encBody = cipher.sealJson({ key: keyring.metadataKey, purpose: DRAFT_PURPOSE, id: draftId, content: draft });
    const sendRequest = files => {
        const request = {
            revisionId: handle.revisionId,
            baseRevisionId,
            encBody,
            attachments: files.map(({ storageKey }) => ({ storageKey })),
        };
        return putDraft(session.api, draftId, request, signal);
    };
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

export async function sendDraftRevision(session, { payload, wasAttempted }, { signal }) {
    const revision = { ...payload, draftId: await resolveDraftId(session, payload.handle) };
    // An earlier attempt may have finished some uploads, so a retry uploads only what the server reports as missing.
    const refusedAttachments = wasAttempted ? [] : await uploadAddedAttachments(session, revision, signal);
    const attachments = listAttachments(revision.draft).filter(attachment => !refusedAttachments.includes(attachment));
    await putRevisionOrCopy(session, { ...revision, attachments }, signal);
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
