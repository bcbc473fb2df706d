import { AppError, isRevisionConflict } from '~/global/errors';
import { splitFileName } from '~/global/files/fileNames';
import { deleteLocalFile } from '~/global/files/localFiles';

import { getVaultEntries, listVaultItems, sealItem } from './items';
import { requireOpenKey } from './state';

const NOTE_QUEUE = 'vault-notes';

const getItemEntries = (session, itemId) => getVaultEntries(session).filter(entry => entry.payload.id === itemId);
const isUnsent = entry => entry.state === 'queued' && !entry.wasAttempted;
const isFailed = entry => entry.state === 'failed';
// A large upload must not delay a note.
const getQueue = item => (item.file ? 'vault-files' : NOTE_QUEUE);

async function discardEntries(session, entries) {
    for (const entry of entries) {
        await session.outbox.discard(entry.id);
    }
}

export function enqueueImport(session, openKey, file) {
    const { cipher } = session;
    const item = { id: cipher.createId(), title: file.fileName, file };
    const payload = { ...sealItem(session, openKey, item), revisionId: cipher.createId(), baseRevisionId: null };
    return session.outbox.enqueue({ type: 'vault.import', queue: getQueue(item), payload });
}

/** Queues `item` as the successor of `baseRevisionId`, replacing its revisions that the server cannot have stored. */
export async function enqueueRevision(session, item, { revisionId, baseRevisionId }) {
    const entries = getItemEntries(session, item.id).filter(entry => entry.type === 'vault.save');
    const [firstReplacedEntry] = entries.filter(entry => isUnsent(entry) || isFailed(entry));
    const payload = {
        ...sealItem(session, requireOpenKey(session), item),
        revisionId,
        baseRevisionId: firstReplacedEntry ? firstReplacedEntry.payload.baseRevisionId : baseRevisionId,
    };
    await session.outbox.enqueue({ type: 'vault.save', queue: getQueue(item), payload, replaceKey: `vault/${item.id}` });
    await discardEntries(session, entries.filter(isFailed));
}

export function enqueueUnsavedRevisions({ outbox, vault }) {
    return vault.mutex.runExclusive(async () => {
        for (const payload of vault.unsavedRevisions) {
            await outbox.enqueue({ type: 'vault.save', queue: NOTE_QUEUE, payload });
            vault.unsavedRevisions.delete(payload);
        }
    });
}

/** Rejects for an unreadable item, whose ciphertext must never be overwritten. */
export async function getEditableItem(session, itemId) {
    const item = (await listVaultItems(session)).find(({ id }) => id === itemId);
    if (!item) {
        throw new AppError('not_found', `No vault item has id ${itemId}`);
    }
    if (item.type === 'unreadable') {
        throw new AppError('vault_item_unreadable', `Vault item ${itemId} failed to decrypt`);
    }
    return item;
}

/** Other apps choose a viewer by the extension, so a file keeps its own. */
function applyFileName(item, name) {
    const { extension } = splitFileName(item.file.fileName);
    const fileName = name.toLowerCase().endsWith(extension.toLowerCase()) ? name : name + extension;
    return { ...item, title: fileName, file: { ...item.file, fileName } };
}

export function renameVaultItem(session, itemId, title) {
    return session.vault.mutex.runExclusive(async () => {
        const item = await getEditableItem(session, itemId);
        const renamedItem = item.file ? applyFileName(item, title) : { ...item, title, isConflictCopy: false };
        await enqueueRevision(session, renamedItem, {
            revisionId: session.cipher.createId(),
            baseRevisionId: item.revisionId,
        });
    });
}

/** Deletes the item everywhere, and cancels its upload if one is queued or running. */
export function removeVaultItem(session, itemId) {
    return session.vault.mutex.runExclusive(async () => {
        const item = (await listVaultItems(session)).find(({ id }) => id === itemId);
        if (!item) {
            return;
        }
        const earlierEntries = getItemEntries(session, itemId);
        await session.outbox.enqueue({ type: 'vault.delete', queue: getQueue(item), payload: { id: itemId } });
        await discardEntries(session, earlierEntries);
        if (item.file) {
            await deleteLocalFile(session, item.file.storageKey);
        }
    });
}

export async function retryVaultItem(session, itemId) {
    for (const entry of getItemEntries(session, itemId)) {
        await session.outbox.retry(entry.id);
    }
}

/**
 * Saves each note that lost a concurrent edit as a new note; a file's losing rename is dropped. A record is bound to its
 * item's id, so this needs the key and waits while the vault is locked.
 */
export function resolveConflicts(session) {
    return session.vault.mutex.runExclusive(async () => {
        const items = await listVaultItems(session);
        for (const item of items.filter(({ pendingChange }) => isRevisionConflict(pendingChange?.error))) {
            if (item.type === 'note') {
                // The copy keeps `revisionId`, by which an open editor follows it.
                const copy = { ...item, id: session.cipher.createId(), isConflictCopy: true };
                await enqueueRevision(session, copy, { revisionId: item.revisionId, baseRevisionId: null });
            }
            await discardEntries(session, getItemEntries(session, item.id));
        }
    });
}
