import { randomBytes } from 'node:crypto';

import { isTransientError } from '~/global/errors';
import { downloadFile } from '~/global/files/download';
import { clearFileCache, deleteLocalFile, hasLocalFile } from '~/global/files/localFiles';
import { cancelTransfer, getTransfer, getTransferTopic } from '~/global/files/transfers';
import { uploadFile } from '~/global/files/upload';

import { signUpDevice } from '../../support/devices';
import { createEncryptedFile, readPlaintext } from '../../support/files';
import { queryServerDatabase } from '../../support/server';

const FILE_BYTES = randomBytes(3 * 2 ** 20);

let device;
let session;
beforeAll(async () => {
    device = await signUpDevice();
    session = device.session;
});

/** Uploads a file and removes the device's copy. */
async function createRemoteFile(purpose = 'mail') {
    const reference = await createEncryptedFile(session, { bytes: FILE_BYTES });
    await uploadFile(session, reference, { purpose });
    await deleteLocalFile(session, reference.storageKey);
    return reference;
}

function observeTransfer({ storageKey }, listener) {
    session.events.on(
        'data:changed',
        topics => topics.includes(getTransferTopic(storageKey)) && listener(getTransfer(session, storageKey)),
    );
}

function cancelOnFirstProgress(reference) {
    observeTransfer(reference, transfer => transfer?.progress > 0 && cancelTransfer(session, reference.storageKey));
}

test('an uploaded file downloads byte for byte', async () => {
    const reference = await createRemoteFile();

    expect(FILE_BYTES.equals(await readPlaintext(session, reference))).toBe(true);
});

test('an upload reports progress from 0 to 1 and then ends', async () => {
    const reference = await createEncryptedFile(session, { bytes: FILE_BYTES });
    const transfers = [];
    observeTransfer(reference, transfer => transfers.push(transfer));

    await uploadFile(session, reference, { purpose: 'mail' });

    expect([transfers[0], ...transfers.slice(-2)]).toEqual([
        { direction: 'upload', progress: 0 },
        { direction: 'upload', progress: 1 },
        null,
    ]);
});

test('an upload whose response is lost fails transiently and succeeds on retry', async () => {
    const reference = await createEncryptedFile(session);
    device.network.loseNextResponse('POST /media');

    const error = await uploadFile(session, reference, { purpose: 'mail' }).catch(uploadError => uploadError);

    expect(isTransientError(error)).toBe(true);
    await expect(uploadFile(session, reference, { purpose: 'mail' })).resolves.toBeUndefined();
});

test('an upload can be cancelled', async () => {
    const reference = await createEncryptedFile(session, { bytes: FILE_BYTES });
    cancelOnFirstProgress(reference);

    await expect(uploadFile(session, reference, { purpose: 'mail' })).rejects.toMatchObject({ code: 'transfer_cancelled' });
});

test('a cancelled download stores nothing', async () => {
    const reference = await createRemoteFile();
    cancelOnFirstProgress(reference);

    await expect(downloadFile(session, reference)).rejects.toMatchObject({ code: 'transfer_cancelled' });

    expect(await hasLocalFile(session, reference.storageKey)).toBe(false);
});

test('a download with another digest is rejected and not stored', async () => {
    const reference = { ...(await createRemoteFile()), ciphertextSha256: randomBytes(32).toString('base64') };

    await expect(downloadFile(session, reference)).rejects.toMatchObject({ code: 'file_damaged' });

    expect(await hasLocalFile(session, reference.storageKey)).toBe(false);
});

test('concurrent downloads share one request', async () => {
    const reference = await createRemoteFile();
    const download = jest.spyOn(device.services.fileTransfer, 'download');

    await Promise.all([downloadFile(session, reference), downloadFile(session, reference)]);

    expect(download).toHaveBeenCalledTimes(1);
});

test('a kept download survives clearing the cache', async () => {
    const reference = await createRemoteFile('chat');
    await downloadFile(session, reference, { isKept: true });

    await clearFileCache(session);

    expect(await hasLocalFile(session, reference.storageKey)).toBe(true);
});

test('expired chat media is reported as expired', async () => {
    const reference = await createRemoteFile('chat');
    await queryServerDatabase(`UPDATE media_objects SET expires_at = now() WHERE storage_key = $1`, [reference.storageKey]);

    await expect(downloadFile(session, reference)).rejects.toMatchObject({ code: 'media_expired', status: 410 });
});
