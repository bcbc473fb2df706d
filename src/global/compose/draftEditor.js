import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import { createAutosave } from '~/global/autosave';
import { AppError } from '~/global/errors';
import { reportBackgroundError } from '~/global/logger';

import { prepareAttachments, releaseAttachments } from './attachments';
import { commitAllTypedText, isBlankDraft, listAttachments } from './draft';
import { createDraftHandle, discardDraft, saveDraft } from './drafts';
import { hasText } from './editorHtml';
import { findMainAddressLeak, getTotalBytes, MAX_ATTACHMENT_BYTES, validateDraft, validateSender } from './sendChecks';
import { sendMail } from './sending';

export const AUTOSAVE_DELAY_MS = 5000;
export const UNDO_SEND_DELAY_MS = 5000;

/**
 * Holds and autosaves the draft that one Compose screen edits.
 *
 * Its state is `{draft, saveStatus}`, where `saveStatus` is `new` (nothing stored), `saved` or `failed`.
 */
export function createDraftEditor(session, { draft, handle: initialHandle = createDraftHandle(session) }) {
    const events = mitt();
    const mutex = new Mutex();
    let handle = initialHandle;
    let state = { draft, saveStatus: handle.revisionId ? 'saved' : 'new' };
    let savedDraft = draft;
    let isSentOrDiscarded = false;
    const autosave = createAutosave(session, { delayMs: AUTOSAVE_DELAY_MS, saveChanges, mutex });

    function setState(fields) {
        state = { ...state, ...fields };
        events.emit('change');
    }

    function addListener(eventName, listener) {
        events.on(eventName, listener);
        return () => events.off(eventName, listener);
    }

    /** Replaces the draft with `getNextDraft(draft)`. */
    function updateDraft(getNextDraft) {
        const nextDraft = getNextDraft(state.draft);
        if (nextDraft !== state.draft) {
            setState({ draft: nextDraft });
            events.emit('edit');
            autosave.scheduleSave();
        }
    }

    function setFields(fields) {
        if (Object.entries(fields).some(([name, value]) => state.draft[name] !== value)) {
            updateDraft(currentDraft => ({ ...currentDraft, ...fields }));
        }
    }

    /** Takes ownership of `temporaryFiles`, and resolves to those that exceed the size limit. */
    async function addFiles(temporaryFiles) {
        const availableBytes = MAX_ATTACHMENT_BYTES - getTotalBytes(listAttachments(state.draft));
        const { attachments, refusedFiles } = await prepareAttachments(session, temporaryFiles, availableBytes);
        if (attachments.length > 0) {
            setFields({ attachments: [...state.draft.attachments, ...attachments] });
        }
        return refusedFiles;
    }

    function removeAttachment(attachment) {
        setFields({ attachments: state.draft.attachments.filter(other => other !== attachment) });
        releaseAttachments(session, [attachment]).catch(reportBackgroundError);
    }

    async function storeRevision(currentDraft) {
        try {
            handle = await saveDraft(session, handle, currentDraft);
        } catch (error) {
            setState({ saveStatus: 'failed' });
            throw new AppError('draft_not_saved', error.message);
        }
        setState({ saveStatus: 'saved' });
    }

    /** Resolves to whether the draft is in Drafts. A draft that the user has emptied is deleted. */
    async function saveChanges() {
        const currentDraft = state.draft;
        if (isSentOrDiscarded) {
            return false;
        }
        if (currentDraft !== savedDraft && isBlankDraft(currentDraft)) {
            await discardDraft(session, handle, currentDraft);
            handle = createDraftHandle(session);
            setState({ saveStatus: 'new' });
        } else if (currentDraft !== savedDraft) {
            await storeRevision(currentDraft);
        }
        savedDraft = currentDraft;
        return state.saveStatus === 'saved';
    }

    /** Throws if the draft cannot be sent. Otherwise resolves to `{mainAddressLeak, isEmpty, hasSubject}`. */
    async function checkDraft() {
        // The copy counts as an edit, so that a refused mail is saved even if it was only prefilled.
        updateDraft(currentDraft => ({ ...commitAllTypedText(currentDraft) }));
        validateDraft(state.draft);
        await validateSender(session, state.draft);
        return {
            mainAddressLeak: findMainAddressLeak(state.draft, session.address),
            isEmpty: isBlankDraft({ ...state.draft, to: [], cc: [], bcc: [] }),
            hasSubject: state.draft.subject.trim() !== '',
        };
    }

    /** Resolves to the id of the outbox entry. The draft is saved first, so that it remains after Undo or a refusal. */
    async function sendDraft({ delayMs = UNDO_SEND_DELAY_MS } = {}) {
        const finalDraft = commitAllTypedText(state.draft);
        await storeRevision(finalDraft);
        const entryId = await sendMail(session, finalDraft, { handle, delayMs });
        isSentOrDiscarded = true;
        return entryId;
    }

    async function deleteDraft() {
        await discardDraft(session, handle, state.draft);
        isSentOrDiscarded = true;
    }

    return {
        getState: () => state,
        subscribe: listener => addListener('change', listener),
        subscribeToEdits: listener => addListener('edit', listener),
        updateDraft,
        setFields,
        // The editor reports an empty body as markup, which is not an edit.
        setBodyHtml: html => setFields({ bodyHtml: hasText(html) ? html : '' }),
        removeAttachment,
        checkDraft,
        save: autosave.save,
        close: autosave.close,
        // The mutex makes a send or a close wait for files that are still being encrypted.
        addFiles: temporaryFiles => mutex.runExclusive(() => addFiles(temporaryFiles)),
        send: options => mutex.runExclusive(() => sendDraft(options)),
        discard: () => mutex.runExclusive(deleteDraft),
    };
}
