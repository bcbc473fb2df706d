import { Mutex } from 'async-mutex';

import { reportBackgroundError } from './logger';

/**
 * Runs an editor's `saveChanges` `delayMs` after the first unsaved change, when the app leaves the foreground, and when the
 * editor or the session closes. Each run holds `mutex`. `saveChanges` must write nothing if nothing changed.
 */
export function createAutosave(session, { delayMs, saveChanges, mutex = new Mutex() }) {
    let timeoutId = null;

    /** Settles with the outcome of `saveChanges`. */
    function save() {
        clearTimeout(timeoutId);
        timeoutId = null;
        return mutex.runExclusive(saveChanges);
    }

    function saveInBackground() {
        save().catch(reportBackgroundError);
    }

    function scheduleSave() {
        timeoutId ??= setTimeout(saveInBackground, delayMs);
    }

    const unsubscribeFromAppState = session.services.appState.subscribe(state => state !== 'active' && saveInBackground());
    // A rejected token closes the session before the editor's screen unmounts.
    const removeCloseCallback = session.onClose(save);

    function close() {
        unsubscribeFromAppState();
        removeCloseCallback();
        return save();
    }

    return { scheduleSave, save, saveInBackground, close };
}
