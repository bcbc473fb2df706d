import { createAutosave } from '~/global/autosave';

import { saveChatDraft } from './drafts';

const AUTOSAVE_DELAY_MS = 1000;

/** Autosaves the text typed in a chat. `onSaveError(error)` reports only the first of consecutive failures. */
export function createChatDraftEditor(session, { conversationId, onSaveError }) {
    let text = null;
    let savedText = null;
    let hasSaveFailed = false;
    const autosave = createAutosave(session, { delayMs: AUTOSAVE_DELAY_MS, saveChanges });

    async function saveChanges() {
        const submittedText = text;
        if (submittedText === savedText) {
            return;
        }
        try {
            await saveChatDraft(session, conversationId, submittedText);
            savedText = submittedText;
            hasSaveFailed = false;
        } catch (error) {
            if (!hasSaveFailed) {
                onSaveError(error);
            }
            hasSaveFailed = true;
        }
    }

    function setText(nextText) {
        text = nextText;
        if (text === '') {
            // Sending empties the text, which must not return as a draft after a crash.
            autosave.saveInBackground();
        } else {
            autosave.scheduleSave();
        }
    }

    return { setText, close: autosave.close };
}
