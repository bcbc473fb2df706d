import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { createAlias } from '~/global/aliases/aliases';
import { saveContact } from '~/global/contacts/contacts';
import { exportCategory } from '~/global/export/exportCategory';
import { deleteLocalFile } from '~/global/files/localFiles';
import { lockVault } from '~/global/vault/locking';

import { signUpDevice, synchronizeDevices } from '../../support/devices';
import { computeSha256, exportAndParse } from '../../support/exports';
import { queryServerDatabase, sendExternalMail } from '../../support/server';
import { importFile, signUpVaultDevice, writeNote } from '../../support/vault';

test('an expired account exports mail with an attachment that it never downloaded', async () => {
    const device = await signUpDevice();
    const content = randomBytes(100_000);
    const attachments = [{ filename: 'tickets.pdf', content }];
    await sendExternalMail({ from: 'rail@example.com', to: device.address, subject: 'Tickets', text: 'Enjoy', attachments });
    await synchronizeDevices(device);
    await queryServerDatabase(`UPDATE accounts SET trial_ends_at = now() - interval '1 day' WHERE id = $1`, [
        device.accountId,
    ]);

    const [message] = await exportAndParse(device.session, 'mail');

    expect(message.parts[1]).toMatchObject({ fileName: 'tickets.pdf', sha256: computeSha256(content) });
});

test('contacts are exported as vCards', async () => {
    const { session } = await signUpDevice();
    await saveContact(session, { address: 'zoe@example.com', name: 'Zoë' });

    const { files } = await exportCategory(session, 'contacts');

    expect(await readFile(files[0].path, 'utf8')).toContain(
        'FN:Zoë\r\nN:;Zoë;;;\r\nEMAIL;TYPE=INTERNET:zoe@example.com\r\n',
    );
});

test('an alias label with quotes and commas is read back from the CSV', async () => {
    const { session } = await signUpDevice();
    const { address } = await createAlias(session, { label: 'Café "Nord", receipts', autoDisable: 'never' });

    expect(await exportAndParse(session, 'aliases')).toMatchObject([
        { address, label: 'Café "Nord", receipts', state: 'active', receivedCount: '0' },
    ]);
});

test('the vault archive holds every note and file under a distinct, safe name', async () => {
    const { session } = await signUpVaultDevice();
    const bytes = randomBytes(2.5 * 2 ** 20);
    await importFile(session, { fileName: '契約書.pdf', bytes });
    await writeNote(session, { title: '../Codes', text: '4821' });
    await writeNote(session, { title: '../Codes', text: '4821' });

    expect(await exportAndParse(session, 'vault')).toEqual({
        'files/契約書.pdf': computeSha256(bytes),
        'notes/_Codes.txt': computeSha256('4821'),
        'notes/_Codes (2).txt': computeSha256('4821'),
    });
});

test('a file that is missing on the server does not prevent the export of the vault', async () => {
    const device = await signUpVaultDevice();
    const { file } = await importFile(device.session);
    await writeNote(device.session, { title: 'Codes', text: '4821' });
    await synchronizeDevices(device);
    await deleteLocalFile(device.session, file.storageKey);
    await queryServerDatabase('DELETE FROM media_references WHERE storage_key = $1', [file.storageKey]);
    await queryServerDatabase('DELETE FROM media_objects WHERE storage_key = $1', [file.storageKey]);

    expect(await exportAndParse(device.session, 'vault')).toEqual({ 'notes/Codes.txt': computeSha256('4821') });
});

test('a locked vault cannot be exported', async () => {
    const { session } = await signUpVaultDevice();
    await lockVault(session);

    await expect(exportCategory(session, 'vault')).rejects.toMatchObject({ code: 'vault_locked' });
});
