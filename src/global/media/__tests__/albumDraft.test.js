import { hasLocalFile } from '~/global/files/localFiles';
import { createTemporaryFile } from '~/global/files/temporaryFiles';

import { countTemporaryFiles } from '../../../../tests/support/files';
import { createTemporaryPhoto, getStoredByteCount } from '../../../../tests/support/media';
import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { createAlbumDraft, EMPTY_ALBUM } from '../albumDraft';

let session;
let draft;
let album;
let onError;

beforeEach(async () => {
    session = await openOfflineSession();
    onError = jest.fn();
    draft = createAlbumDraft(session, { onChange: nextAlbum => (album = nextAlbum), onError });
});
afterEach(closeOfflineSessions);

test('an added photo leaves no plaintext file', async () => {
    await draft.add([await createTemporaryPhoto(session)]);

    expect(album.photos).toHaveLength(1);
    expect(countTemporaryFiles(session)).toBe(0);
});

test('an unreadable photo is reported, and the others are added', async () => {
    const brokenFile = await createTemporaryFile(session, { fileName: 'broken.jpg', bytes: Buffer.from('text') });

    await draft.add([brokenFile, await createTemporaryPhoto(session, 'ridge.jpg')]);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'photo_unreadable' }));
    expect(album).toMatchObject({ photos: [{ fileName: 'ridge.jpg' }], pendingCount: 0 });
});

test('a photo whose thumbnail fails leaves no plaintext file', async () => {
    const { imageProcessor } = session.services;
    const { encodeJpeg } = imageProcessor;
    jest.spyOn(imageProcessor, 'encodeJpeg')
        .mockImplementationOnce(encodeJpeg)
        .mockRejectedValueOnce(new Error('Out of memory'));

    await draft.add([await createTemporaryPhoto(session)]);

    expect(countTemporaryFiles(session)).toBe(0);
});

test('discarding also deletes a photo that is still being prepared', async () => {
    await draft.add([await createTemporaryPhoto(session)]);

    await Promise.all([draft.add([await createTemporaryPhoto(session)]), draft.discard()]);

    expect(album).toEqual(EMPTY_ALBUM);
    expect(await getStoredByteCount(session)).toBe(0);
});

test('a failed send keeps the photos', async () => {
    await draft.add([await createTemporaryPhoto(session)]);

    await expect(draft.send(() => Promise.reject(new Error('Disk full')))).rejects.toThrow('Disk full');

    expect(album.photos).toHaveLength(1);
});

test('closing during a send does not delete the sent photos', async () => {
    await draft.add([await createTemporaryPhoto(session)]);
    const [photo] = album.photos;

    await draft.send(draft.close);

    expect(await hasLocalFile(session, photo.storageKey)).toBe(true);
});
