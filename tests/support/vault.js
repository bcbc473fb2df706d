import { importPickedFiles } from '~/global/vault/imports';
import { listVaultItems } from '~/global/vault/items';
import { openNoteEditor } from '~/global/vault/noteEditor';
import { createVault, unlockVault } from '~/global/vault/passwords';

import { signInDevice, signUpDevice } from './devices';

export const VAULT_PASSWORD = 'velvet-harbour-kite-58';

/** Creates an account with an unlocked, empty vault. */
export async function signUpVaultDevice() {
    const device = await signUpDevice();
    await createVault(device.session, VAULT_PASSWORD);
    return device;
}

export async function signInVaultDevice(otherDevice, vaultPassword = VAULT_PASSWORD) {
    const device = await signInDevice(otherDevice);
    await unlockVault(device.session, vaultPassword);
    return device;
}

/** Creates a note, or edits the one with `itemId`, and returns its id. */
export async function writeNote(session, { itemId, ...fields }) {
    const editor = await openNoteEditor(session, { itemId });
    editor.update(fields);
    await editor.close();
    return editor.initialNote.id;
}

/** Imports a file through the document picker, and returns its vault item. */
export async function importFile(
    session,
    { fileName = 'lease.pdf', contentType = 'application/pdf', bytes = Buffer.from('lease') } = {},
) {
    session.services.filePickers.queueSelection([{ fileName, contentType, bytes }]);
    await importPickedFiles(session, 'documents');
    return (await listVaultItems(session)).find(item => item.title === fileName);
}
