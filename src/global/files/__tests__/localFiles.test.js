import { truncate, utimes } from 'node:fs/promises';

import { createEncryptedFile } from '../../../../tests/support/files';
import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { clearFileCache, findLocalPath, getLocalFileUsage, hasLocalFile, releaseFile } from '../localFiles';

const MEGABYTE = 2 ** 20;

let session;
beforeEach(async () => {
    session = await openOfflineSession();
});
afterEach(closeOfflineSessions);

/** The file is sparse, so it takes no disk space. */
async function createKeptFile(megabytes) {
    const { storageKey } = await createEncryptedFile(session);
    await truncate(await findLocalPath(session, storageKey), megabytes * MEGABYTE);
    return storageKey;
}

async function createCachedFile(megabytes, usedAt = new Date()) {
    const storageKey = await createKeptFile(megabytes);
    await releaseFile(session, storageKey);
    await utimes(await findLocalPath(session, storageKey), usedAt, usedAt);
    return storageKey;
}

test('the least recently used file is evicted above 500 MB', async () => {
    const newerKey = await createCachedFile(200, new Date('2021-01-01'));
    const olderKey = await createCachedFile(200, new Date('2020-01-01'));

    await createCachedFile(200);

    expect(await hasLocalFile(session, olderKey)).toBe(false);
    expect(await hasLocalFile(session, newerKey)).toBe(true);
});

test('a kept file is neither evicted nor counted toward the cache', async () => {
    await createKeptFile(600);

    await createCachedFile(400);

    expect(await getLocalFileUsage(session)).toEqual({ keptBytes: 600 * MEGABYTE, cachedBytes: 400 * MEGABYTE });
});

test('clearing the cache leaves kept files', async () => {
    await createKeptFile(1);
    await createCachedFile(2);

    await clearFileCache(session);

    expect(await getLocalFileUsage(session)).toEqual({ keptBytes: MEGABYTE, cachedBytes: 0 });
});
