import { CryptoError } from '~/global/crypto/errors';

import { releaseAttachments } from './attachments';
import { createDraft, listAttachments } from './draft';
import { sanitizeEditorHtml } from './editorHtml';

/**
 * The `drafts` table mirrors the server. Edits that the server has not stored yet are outbox entries, which readers
 * merge with the table.
 *
 * @typedef {object} DraftHandle Identifies the version of a draft that an edit is based on.
 * @property {string} draftId
 * @property {string} branchId Shared by consecutive edits on one device. After a conflict it selects their copy.
 * @property {string | null} revisionId Null before the first save.
 */

export const DRAFT_TOPIC = 'drafts';
export const DRAFT_PURPOSE = 'draft';
export const SAVE_DRAFT = 'compose.saveDraft';
export const DELETE_DRAFT = 'compose.deleteDraft';
export const SEND_MAIL = 'compose.sendMail';

export function createDraftHandle({ cipher }, { draftId = cipher.createId(), revisionId = null } = {}) {
    return { draftId, branchId: cipher.createId(), revisionId };
}

export function getDraftQueue({ draftId }) {
    return `draft/${draftId}`;
}

export function deriveConflictCopyId({ cipher, keyring }, draftId, branchId) {
    return cipher.deriveId(keyring.metadataKey, `draft-copy/${draftId}/${branchId}`);
}

/** Returns the id under which the server stores the edits of `handle`: its `draftId`, or that of its conflict copy. */
export async function resolveDraftId(session, { draftId, branchId }) {
    const copyId = deriveConflictCopyId(session, draftId, branchId);
    const copy = await session.database.queryOne('SELECT id FROM drafts WHERE id = ?', [copyId]);
    return copy ? resolveDraftId(session, { draftId: copyId, branchId }) : draftId;
}

/** Returns a Map of each draft's id to its newest unsent SAVE_DRAFT entry, or to null if the table is current. */
async function indexDrafts(session) {
    // An entry is removed only after the table has its result, so reading the entries first misses no draft.
    const entries = session.outbox.getEntries().filter(entry => entry.type.startsWith('compose.') && entry.payload.handle);
    const rows = await session.database.query('SELECT id FROM drafts');
    const entriesByDraftId = new Map(rows.map(row => [row.id, null]));
    for (const entry of entries) {
        const draftId = await resolveDraftId(session, entry.payload.handle);
        if (entry.type === SAVE_DRAFT) {
            entriesByDraftId.set(draftId, entry);
        } else if (!entry.error) {
            entriesByDraftId.delete(draftId);
        }
    }
    return entriesByDraftId;
}

async function readDraft(session, id, unsentEntry) {
    if (unsentEntry) {
        const { draft, handle } = unsentEntry.payload;
        return { id, draft, handle, updatedAt: unsentEntry.createdAt };
    }
    const row = await session.database.queryOne('SELECT revisionId, updatedAt, content FROM drafts WHERE id = ?', [id]);
    if (!row) {
        return null;
    }
    const handle = createDraftHandle(session, { draftId: id, revisionId: row.revisionId });
    return { id, draft: JSON.parse(row.content), handle, updatedAt: row.updatedAt };
}

/** Lists the `storageKey` of each attachment in the revision that the server has. */
export async function listSyncedStorageKeys(session, draftId) {
    const syncedDraft = (await readDraft(session, draftId, null))?.draft;
    return syncedDraft ? listAttachments(syncedDraft).map(attachment => attachment.storageKey) : [];
}

/** Returns `{id, draft, handle, updatedAt}`, or null. `draft` is null if it could not be decrypted. */
export async function getSavedDraft(session, draftId) {
    const entriesByDraftId = await indexDrafts(session);
    return entriesByDraftId.has(draftId) ? readDraft(session, draftId, entriesByDraftId.get(draftId)) : null;
}

/** Returns every draft as `getSavedDraft` does, newest first. */
export async function listSavedDrafts(session) {
    const entriesByDraftId = await indexDrafts(session);
    const savedDrafts = await Promise.all([...entriesByDraftId].map(([id, entry]) => readDraft(session, id, entry)));
    return savedDrafts.filter(Boolean).sort((first, second) => second.updatedAt - first.updatedAt);
}

export async function countDrafts(session) {
    return (await indexDrafts(session)).size;
}

/** Lists the saves of `handle` that the server has refused or not received. */
function listReplaceableSaves(session, handle) {
    return session.outbox
        .getEntries()
        .filter(entry => entry.type === SAVE_DRAFT && entry.payload.handle.branchId === handle.branchId)
        .filter(entry => entry.state === 'failed' || (entry.state === 'queued' && !entry.wasAttempted));
}

export async function discardReplaceableSaves(session, handle) {
    await Promise.all(listReplaceableSaves(session, handle).map(entry => session.outbox.discard(entry.id)));
}

/** Stores `draft` as the revision after that of `baseHandle`, and returns the handle for the next save. */
export async function saveDraft(session, baseHandle, draft) {
    const handle = { ...baseHandle, revisionId: session.cipher.createId() };
    const replacedEntries = listReplaceableSaves(session, handle);
    const baseRevisionId = replacedEntries.length > 0 ? replacedEntries[0].payload.baseRevisionId : baseHandle.revisionId;
    await session.outbox.enqueue({
        type: SAVE_DRAFT,
        queue: getDraftQueue(handle),
        replaceKey: handle.branchId,
        payload: { draft: { ...draft, bodyHtml: sanitizeEditorHtml(draft.bodyHtml) }, handle, baseRevisionId },
    });
    await Promise.all(replacedEntries.filter(entry => entry.error).map(entry => session.outbox.discard(entry.id)));
    return handle;
}

export async function discardDraft(session, handle, draft) {
    if (handle.revisionId) {
        await session.outbox.enqueue({ type: DELETE_DRAFT, queue: getDraftQueue(handle), payload: { handle } });
        await discardReplaceableSaves(session, handle);
    }
    await releaseAttachments(session, draft ? listAttachments(draft) : []);
}

function decryptDraft({ cipher, keyring }, { id, encBody }) {
    try {
        return createDraft({
            ...cipher.openJson({ key: keyring.metadataKey, purpose: DRAFT_PURPOSE, id, record: encBody }),
        });
    } catch (error) {
        if (error instanceof CryptoError) {
            return null;
        }
        throw error;
    }
}

/** @type {import('~/global/sync/sync').SyncHandler} */
export async function storeDraftChange(session, transaction, { entityId, entity }) {
    transaction.notify(DRAFT_TOPIC);
    if (entity) {
        await transaction.query('INSERT OR REPLACE INTO drafts (id, revisionId, updatedAt, content) VALUES (?, ?, ?, ?)', [
            entityId,
            entity.revisionId,
            Date.parse(entity.updatedAt),
            JSON.stringify(decryptDraft(session, entity)),
        ]);
        return;
    }
    const row = await transaction.queryOne('DELETE FROM drafts WHERE id = ? RETURNING content', [entityId]);
    const deletedDraft = row && JSON.parse(row.content);
    if (deletedDraft) {
        transaction.afterCommit(() => releaseAttachments(session, listAttachments(deletedDraft)));
    }
}
