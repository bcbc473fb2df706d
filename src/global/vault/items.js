import { CryptoError } from '~/global/crypto/errors';
import { foldForMatching } from '~/global/textMatching';

/**
 * @typedef {object} VaultItem
 * @property {string} id
 * @property {string} revisionId
 * @property {'note' | 'file' | 'unreadable'} type
 * @property {string} title
 * @property {string} [text] Of a note.
 * @property {boolean} [isConflictCopy] Whether a concurrent edit created this note.
 * @property {import('~/global/files/encryption').FileReference} [file]
 * @property {number} updatedAt
 * @property {{isImport: boolean, state: string, error: object | null} | null} pendingChange
 */

/** Returns the vault's outbox entries, oldest first. Each payload holds the `id` of its item. */
export function getVaultEntries(session) {
    return session.outbox.getEntries().filter(entry => entry.type.startsWith('vault.'));
}

export function sealItem({ cipher }, openKey, { id, title, isConflictCopy, text, file }) {
    const { key } = openKey;
    return {
        id,
        vaultKeyId: openKey.id,
        type: file ? 'file' : 'note',
        encTitle: cipher.sealJson({ key, purpose: 'vault-title', id, content: { title, isConflictCopy } }),
        encContent: cipher.sealJson({ key, purpose: 'vault-item', id, content: { text, file } }),
        storageKey: file?.storageKey ?? null,
    };
}

function openContent({ cipher }, { key }, { id, encTitle, encContent }) {
    try {
        const titleFields = cipher.openJson({ key, purpose: 'vault-title', id, record: encTitle });
        const content = cipher.openJson({ key, purpose: 'vault-item', id, record: encContent });
        return { ...titleFields, ...content, type: content.file ? 'file' : 'note' };
    } catch (error) {
        if (error instanceof CryptoError) {
            return { type: 'unreadable', title: '' };
        }
        throw error;
    }
}

function openItem(session, sealedItem) {
    const { openKey, decryptedItemsById } = session.vault;
    const { id, revisionId, updatedAt, pendingChange = null } = sealedItem;
    if (decryptedItemsById.get(id)?.revisionId !== revisionId) {
        decryptedItemsById.set(id, { revisionId, content: openContent(session, openKey, sealedItem) });
    }
    return { ...decryptedItemsById.get(id).content, id, revisionId, updatedAt, pendingChange };
}

/** Returns the server's items with the outbox's changes applied. */
async function loadSealedItems(session) {
    // An entry leaves the outbox only after sync stored its item, so reading the outbox first misses nothing.
    const entries = getVaultEntries(session);
    const rows = await session.database.query('SELECT * FROM vaultItems');
    const itemsById = new Map(rows.map(row => [row.id, row]));
    for (const { type, payload, createdAt, state, error } of entries) {
        if (type === 'vault.delete') {
            itemsById.delete(payload.id);
        } else {
            const pendingChange = { isImport: type === 'vault.import', state, error };
            itemsById.set(payload.id, { ...payload, updatedAt: createdAt, pendingChange });
        }
    }
    return [...itemsById.values()];
}

/** @returns {Promise<VaultItem[]>} Most recently changed first; empty while the vault is locked. */
export async function listVaultItems(session) {
    const sealedItems = await loadSealedItems(session);
    return sealedItems
        .filter(sealedItem => sealedItem.vaultKeyId === session.vault.openKey?.id)
        .map(sealedItem => openItem(session, sealedItem))
        .sort((first, second) => second.updatedAt - first.updatedAt);
}

/** Returns the items of `type` (or of any type) whose title or text contains every word of `searchText`. */
export async function searchVaultItems(session, { searchText = '', type = null }) {
    const words = foldForMatching(searchText).split(/\s+/).filter(Boolean);
    const items = (await listVaultItems(session)).filter(item => type === null || item.type === type);

    function containsWords({ title, text = '' }) {
        const searchableText = foldForMatching(`${title}\n${text}`);
        return words.every(word => searchableText.includes(word));
    }

    return words.length === 0 ? items : items.filter(containsWords);
}
