import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { listSavedDrafts } from '~/global/compose/drafts';
import { openDraftEditor } from '~/global/compose/opening';
import { i18n } from '~/global/i18n';
import { iterateMail } from '~/global/mail/messages';

import { PROJECT_DIRECTORY } from '../../dev/environment/settings';
import { waitForSinkMessage } from './server';

export function openEditor(session, source = {}) {
    return openDraftEditor(session, source, i18n.getFixedT('en', 'compose'));
}

/** Opens `source` in an editor, applies `fields`, and closes the editor, which saves them. Returns the newest draft's id. */
export async function editDraft(session, fields, source) {
    const editor = await openEditor(session, source);
    editor.setFields(fields);
    await editor.close();
    return (await listSavedDrafts(session))[0]?.id;
}

/** Opens `source` in an editor, applies `fields`, and sends without the Undo delay. Returns the outbox entry's id. */
export async function sendDraft(session, fields, source) {
    const editor = await openEditor(session, source);
    editor.setFields(fields);
    const entryId = await editor.send({ delayMs: 0 });
    await editor.close();
    return entryId;
}

export async function listDraftSubjects(session) {
    return (await listSavedDrafts(session)).map(({ draft }) => draft.subject).sort();
}

export async function listFolderMessages(session, folder) {
    const messages = [];
    for await (const message of iterateMail(session)) {
        messages.push(message);
    }
    return messages.filter(message => message.folder === folder);
}

/** Waits for the relayed message that contains `uniqueText`, and returns what `read_relayed_mail.py` reads from it. */
export async function readRelayedMail(uniqueText) {
    const python = path.join(PROJECT_DIRECTORY, 'server/.venv/bin/python');
    const options = { cwd: PROJECT_DIRECTORY, input: await waitForSinkMessage(uniqueText) };
    return JSON.parse(execFileSync(python, ['tests/support/read_relayed_mail.py', '.data/dkim.pem'], options));
}
