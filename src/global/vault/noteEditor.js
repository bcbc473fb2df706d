import { AppError } from '~/global/errors';

import { enqueueRevision, getEditableItem, removeVaultItem } from './changes';
import { listVaultItems } from './items';

export const MAX_NOTE_LENGTH = 200_000;
export const MAX_TITLE_LENGTH = 200;
const AUTOSAVE_DELAY_MS = 1000;

/** Finds the item that holds `savedNote`'s revision, which is a conflict copy if another device edited the note first. */
async function findCurrentItem(session, savedNote) {
    const items = await listVaultItems(session);
    return items.find(item => item.revisionId === savedNote.revisionId) ?? savedNote;
}

async function saveRevision(session, savedNote, { title, text }) {
    if (text.length > MAX_NOTE_LENGTH) {
        throw new AppError('note_too_long', `text.length ${text.length} exceeds ${MAX_NOTE_LENGTH}`);
    }
    const { id, isConflictCopy } = await findCurrentItem(session, savedNote);
    const note = { id, title, text, isConflictCopy: isConflictCopy && title === savedNote.title };
    const revisionId = session.cipher.createId();
    await enqueueRevision(session, note, { revisionId, baseRevisionId: savedNote.revisionId });
    return { ...note, revisionId };
}

/**
 * Opens the note with `itemId`, or a new one, for editing with autosave. An unchanged note is never written.
 * A save never rejects: `onSaveResult({draft, error})` reports its outcome.
 */
export async function openNoteEditor(session, { itemId, onSaveResult = () => {} } = {}) {
    const { vault } = session;
    let savedNote = itemId
        ? await getEditableItem(session, itemId)
        : { id: session.cipher.createId(), revisionId: null, title: '', text: '' };
    let draft = savedNote;
    let autosaveTimer = null;

    async function saveDraft() {
        const submittedDraft = draft;
        try {
            if (submittedDraft.title !== savedNote.title || submittedDraft.text !== savedNote.text) {
                savedNote = await saveRevision(session, savedNote, submittedDraft);
            }
            onSaveResult({ draft: submittedDraft, error: null });
        } catch (error) {
            onSaveResult({ draft: submittedDraft, error });
        }
    }

    function save() {
        clearTimeout(autosaveTimer);
        autosaveTimer = null;
        return vault.mutex.runExclusive(saveDraft);
    }

    /** Returns the new draft. */
    function update(fields) {
        draft = { ...draft, ...fields };
        autosaveTimer ??= setTimeout(save, AUTOSAVE_DELAY_MS);
        return draft;
    }

    async function remove() {
        await vault.mutex.runExclusive(() => {
            draft = savedNote;
        });
        await removeVaultItem(session, (await findCurrentItem(session, savedNote)).id);
    }

    async function close() {
        await save();
        vault.noteEditors.delete(editor);
    }

    const editor = { initialNote: savedNote, update, save, remove, close };
    vault.noteEditors.add(editor);
    return editor;
}
