import { importPickedFiles } from '~/global/vault/imports';
import { listVaultItems } from '~/global/vault/items';
import { openNoteEditor } from '~/global/vault/noteEditor';
import { createVault, unlockVault } from '~/global/vault/passwords';

import { crypto } from '../../dev/fakes/crypto';
import { signInDevice, signUpDevice } from './devices';

export const VAULT_PASSWORD = 'velvet-harbour-kite-58';

/** Service overrides for tests whose devices all run on Node. A vault test otherwise spends seconds in scrypt. */
export const FAST_SCRYPT = {
    crypto: { ...crypto, deriveScrypt: parameters => crypto.deriveScrypt({ ...parameters, N: 1024 }) },
};

/** Creates an account with an unlocked, empty vault. */
export async function signUpVaultDevice(serviceOverrides) {
    const device = await signUpDevice({}, serviceOverrides);
    await createVault(device.session, VAULT_PASSWORD);
    return device;
}

export async function signInVaultDevice(otherDevice, vaultPassword = VAULT_PASSWORD) {
    const device = await signInDevice(otherDevice, { crypto: otherDevice.services.crypto });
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
