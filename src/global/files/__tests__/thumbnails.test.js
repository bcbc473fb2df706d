import { createEncryptedFile } from '../../../../tests/support/files';
import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { deleteLocalFile } from '../localFiles';
import { readThumbnail } from '../thumbnails';

let session;
beforeEach(async () => {
    session = await openOfflineSession();
});
afterEach(closeOfflineSessions);

test.each([
    [1000, 1],
    [100_000, 2],
])('two reads of a thumbnail of %i bytes decrypt it %i times', async (sizeBytes, expectedCount) => {
    const reference = await createEncryptedFile(session, { bytes: Buffer.alloc(sizeBytes) });
    const openReader = jest.spyOn(session.services.fileSystem, 'openReader');

    await readThumbnail(session, reference);
    await readThumbnail(session, reference);

    expect(openReader).toHaveBeenCalledTimes(expectedCount);
});

test('deleting a thumbnail removes it from memory', async () => {
    const reference = await createEncryptedFile(session);
    await readThumbnail(session, reference);

    await deleteLocalFile(session, reference.storageKey);

    expect(session.files.thumbnailReads.size).toBe(0);
});

test('closing the session removes thumbnails from memory', async () => {
    await readThumbnail(session, await createEncryptedFile(session));

    await session.close();

    expect(session.files.thumbnailReads.size).toBe(0);
});

test('a cached thumbnail is not returned for another fileKey', async () => {
    const reference = await createEncryptedFile(session);
    const { fileKey } = await createEncryptedFile(session);
    await readThumbnail(session, reference);

    await expect(readThumbnail(session, { ...reference, fileKey })).rejects.toMatchObject({ code: 'file_damaged' });
});
