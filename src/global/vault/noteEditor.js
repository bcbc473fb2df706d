import { createAutosave } from '~/global/autosave';

import { enqueueRevision, getEditableItem, removeVaultItem } from './changes';
import { listVaultItems, sealItem } from './items';

export const MAX_NOTE_LENGTH = 200_000;
export const MAX_TITLE_LENGTH = 200;
const AUTOSAVE_DELAY_MS = 1000;

/** Finds the item that holds `savedNote`'s revision, which is a conflict copy if another device edited the note first. */
async function findCurrentItem(session, savedNote) {
    const items = await listVaultItems(session);
    return items.find(item => item.revisionId === savedNote.revisionId) ?? savedNote;
}

async function saveRevision(session, savedNote, { title, text }) {
    const { id, isConflictCopy } = await findCurrentItem(session, savedNote);
    const note = { id, title, text, isConflictCopy: isConflictCopy && title === savedNote.title };
    const revisionId = session.cipher.createId();
    await enqueueRevision(session, note, { revisionId, baseRevisionId: savedNote.revisionId });
    return { ...note, revisionId };
}

/**
 * Opens the note with `itemId`, or a new one, for editing with autosave. An unchanged note is never written.
 * A save never rejects: it resolves to whether it succeeded, and calls `onSaveResult({draft, error})`.
 */
export async function openNoteEditor(session, { itemId, onSaveResult = () => {} } = {}) {
    const { vault } = session;
    let savedNote = itemId
        ? await getEditableItem(session, itemId)
        : { id: session.cipher.createId(), revisionId: null, title: '', text: '' };
    let draft = savedNote;
    const autosave = createAutosave(session, { delayMs: AUTOSAVE_DELAY_MS, saveChanges, mutex: vault.mutex });

    const isDraftChanged = () => draft.title !== savedNote.title || draft.text !== savedNote.text;

    async function saveChanges() {
        const submittedDraft = draft;
        try {
            if (isDraftChanged()) {
                savedNote = await saveRevision(session, savedNote, submittedDraft);
            }
            onSaveResult({ draft: submittedDraft, error: null });
            return true;
        } catch (error) {
            onSaveResult({ draft: submittedDraft, error });
            return false;
        }
    }

    /** Saves the draft, or if that fails keeps it in memory under the vault key. */
    async function saveBeforeLock() {
        await autosave.save();
        if (isDraftChanged() && vault.openKey) {
            const revisionIds = { revisionId: session.cipher.createId(), baseRevisionId: savedNote.revisionId };
            const note = { ...savedNote, title: draft.title, text: draft.text };
            vault.unsavedRevisions.add({ ...sealItem(session, vault.openKey, note), ...revisionIds });
            draft = savedNote;
        }
    }

    /** Returns the new draft. */
    function update(fields) {
        draft = { ...draft, ...fields };
        autosave.scheduleSave();
        return draft;
    }

    async function remove() {
        await vault.mutex.runExclusive(() => {
            draft = savedNote;
        });
        await removeVaultItem(session, (await findCurrentItem(session, savedNote)).id);
    }

    async function close() {
        await autosave.close();
        vault.noteEditors.delete(editor);
    }

    const editor = { initialNote: savedNote, update, save: autosave.save, saveBeforeLock, remove, close };
    vault.noteEditors.add(editor);
    return editor;
}
