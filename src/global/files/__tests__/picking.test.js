import { readdir } from 'node:fs/promises';

import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { pickFiles } from '../picking';

const createSelectedFile = (fileName, sizeBytes = 1) => ({
    fileName,
    contentType: 'text/plain',
    bytes: Buffer.alloc(sizeBytes),
});

let session;
beforeEach(async () => {
    session = await openOfflineSession();
});
afterEach(closeOfflineSessions);

test('a cancelled picker returns no files', async () => {
    expect(await pickFiles(session, 'documents')).toEqual([]);
});

test('an oversized file is refused by name before any file is copied', async () => {
    const importFile = jest.spyOn(session.services.fileSystem, 'importFile');
    session.services.filePickers.queueSelection([createSelectedFile('small.txt', 10), createSelectedFile('large.txt', 11)]);

    const picking = pickFiles(session, 'documents', { maxSizeBytes: 10 });

    await expect(picking).rejects.toMatchObject({ code: 'file_too_large', details: { fileName: 'large.txt' } });
    expect(importFile).not.toHaveBeenCalled();
});

test('a selection is cut to the limit', async () => {
    session.services.filePickers.queueSelection([createSelectedFile('first.txt'), createSelectedFile('second.txt')]);

    const files = await pickFiles(session, 'photos', { limit: 1 });

    expect(files).toMatchObject([{ fileName: 'first.txt' }]);
});

test.each([
    ['too large', { maxSizeBytes: 10 }],
    ['beyond the limit', { limit: 1 }],
])('the picker’s copy of a file that is %s is removed', async (_, options) => {
    session.services.filePickers.queueSelection([createSelectedFile('small.txt', 10), createSelectedFile('large.txt', 11)]);

    await Promise.allSettled([pickFiles(session, 'documents', options)]);

    expect(await readdir(session.services.fileSystem.rootDirectory)).toEqual(['cache', 'documents']);
});

test('a denied camera permission is reported', async () => {
    session.services.camera.setPermission('denied');

    await expect(pickFiles(session, 'camera')).rejects.toMatchObject({ code: 'camera_denied' });
});
