import { randomBytes } from 'node:crypto';
import { readFile, truncate } from 'node:fs/promises';
import path from 'node:path';

import { countTemporaryFiles, createEncryptedFile, readPlaintext } from '../../../../tests/support/files';
import { closeOfflineSessions, openOfflineSession, restartOfflineSession } from '../../../../tests/support/offlineSession';
import { getFileDirectories } from '../directories';
import { copyFile, decryptFile, encryptFile, readFileAsDataUri, readFileChunks } from '../encryption';
import { deleteLocalFile, findLocalPath, releaseFile } from '../localFiles';
import { createTemporaryFile, removeDecryptedCopies } from '../temporaryFiles';

let session;
beforeEach(async () => {
    session = await openOfflineSession();
});
afterEach(closeOfflineSessions);

test.each([0, 1, 2 ** 20, 2 ** 20 + 1])('a file of %i bytes decrypts to the same bytes', async sizeBytes => {
    const bytes = randomBytes(sizeBytes);
    const reference = await createEncryptedFile(session, { bytes });

    const file = await decryptFile(session, reference);

    expect(bytes.equals(await readFile(file.path))).toBe(true);
});

test('encryption removes the plaintext', async () => {
    await createEncryptedFile(session);

    expect(countTemporaryFiles(session)).toBe(0);
});

test('a full disk gives a storage error and keeps the plaintext for a retry', async () => {
    const file = await createTemporaryFile(session, { fileName: 'lease.pdf', bytes: randomBytes(10) });
    const writer = { writeBytes: () => Promise.reject(new Error('ENOSPC')), close() {} };
    jest.spyOn(session.services.fileSystem, 'openWriter').mockResolvedValue(writer);

    await expect(encryptFile(session, file)).rejects.toMatchObject({ code: 'file_storage_failed' });

    expect(countTemporaryFiles(session)).toBe(1);
});

test('a truncated file is rejected and leaves no plaintext', async () => {
    const reference = await createEncryptedFile(session, { bytes: randomBytes(3 * 2 ** 20) });
    await truncate(await findLocalPath(session, reference.storageKey), 2.5 * 2 ** 20);

    await expect(decryptFile(session, reference)).rejects.toMatchObject({ code: 'file_damaged' });

    expect(countTemporaryFiles(session)).toBe(0);
});

test('a file name with path segments stays inside its temporary directory', async () => {
    const reference = await createEncryptedFile(session);

    const file = await decryptFile(session, { ...reference, fileName: '../../../documents/evil' });

    expect(path.resolve(file.path, '../..')).toBe(getFileDirectories(session).temporary);
});

test('a storage key that is a path is refused', async () => {
    const reference = { ...(await createEncryptedFile(session)), storageKey: '../outbox' };

    await expect(decryptFile(session, reference)).rejects.toMatchObject({ code: 'file_damaged' });
});

test('a copy is readable after the original is deleted', async () => {
    const original = await createEncryptedFile(session, { bytes: Buffer.from('lease') });
    const copy = await copyFile(session, original);

    await deleteLocalFile(session, original.storageKey);

    expect(String(await readPlaintext(session, copy))).toBe('lease');
});

test('a copy has its own key', async () => {
    const original = await createEncryptedFile(session);

    const copy = await copyFile(session, original);

    expect(copy.fileKey).not.toBe(original.fileKey);
});

test('a read continues when the file moves to the cache', async () => {
    const bytes = randomBytes(2 ** 21);
    const reference = await createEncryptedFile(session, { bytes });
    const chunks = [];

    await readFileChunks(session, reference, chunk => {
        chunks.push(chunk.slice());
        return releaseFile(session, reference.storageKey);
    });

    expect(bytes.equals(Buffer.concat(chunks))).toBe(true);
});

test('a data URI holds every chunk of the file', async () => {
    const bytes = randomBytes(2 ** 20 + 100);
    const reference = await createEncryptedFile(session, { bytes });

    const uri = await readFileAsDataUri(session, reference);

    expect(uri.endsWith(bytes.toString('base64'))).toBe(true);
});

test('a data URI takes only the media type from the content type', async () => {
    const reference = await createEncryptedFile(session, { contentType: 'image/png"onerror="x', bytes: Buffer.from('png') });

    expect(await readFileAsDataUri(session, reference)).toBe('data:image/png;base64,cG5n');
});

test('deleting a file removes its decrypted copies', async () => {
    const reference = await createEncryptedFile(session);
    await decryptFile(session, reference);

    await deleteLocalFile(session, reference.storageKey);

    expect(countTemporaryFiles(session)).toBe(0);
});

test('removing the decrypted copies cancels a running decryption and leaves no plaintext', async () => {
    const reference = await createEncryptedFile(session);
    jest.spyOn(session.services.fileSystem, 'touch').mockImplementation(() =>
        removeDecryptedCopies(session, [reference.storageKey]),
    );

    await expect(decryptFile(session, reference)).rejects.toMatchObject({ code: 'transfer_cancelled' });

    expect(countTemporaryFiles(session)).toBe(0);
});

test('temporary files left by a killed process are removed at start', async () => {
    await session.close();
    await session.services.fileSystem.makeDirectory(`${getFileDirectories(session).temporary}/leftover`);

    const restartedSession = await restartOfflineSession(session);

    expect(countTemporaryFiles(restartedSession)).toBe(0);
});

test('a temporary file that completes after sign-out is removed', async () => {
    await session.end('signedOut');

    const creation = createTemporaryFile(session, { fileName: 'lease.pdf', bytes: randomBytes(10) });

    await expect(creation).rejects.toMatchObject({ code: 'transfer_cancelled' });
    expect(countTemporaryFiles(session)).toBe(0);
});
