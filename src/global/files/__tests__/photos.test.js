import { readFile } from 'node:fs/promises';

import { drawSamplePhoto } from '../../../../dev/fakes/sampleMedia';
import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { createThumbnail, preparePhoto } from '../photos';
import { createTemporaryFile } from '../temporaryFiles';

const EXIF_SEGMENT = Buffer.from('\xff\xe1\x00\x10Exif\0\0GPS 51.5', 'latin1');

let session;
beforeEach(async () => {
    session = await openOfflineSession();
});
afterEach(closeOfflineSessions);

const createPhoto = bytes => createTemporaryFile(session, { fileName: 'ridge.heic', contentType: 'image/heic', bytes });

test('EXIF that the encoder copies into a small photo is removed', async () => {
    const cleanBytes = Buffer.from(await drawSamplePhoto({ width: 16, height: 16 }));
    const taggedBytes = Buffer.concat([cleanBytes.subarray(0, 2), EXIF_SEGMENT, cleanBytes.subarray(2)]);
    jest.spyOn(session.services.imageProcessor, 'encodeJpeg').mockResolvedValue(taggedBytes);

    const photo = await preparePhoto(session, await createPhoto(taggedBytes));

    expect(await readFile(photo.path)).toEqual(cleanBytes);
});

test('a prepared photo is described as a JPEG with its dimensions', async () => {
    const file = await createPhoto(await drawSamplePhoto({ width: 40, height: 30 }));

    const photo = await preparePhoto(session, file);

    expect(photo).toMatchObject({ fileName: 'ridge.jpg', contentType: 'image/jpeg', width: 40, height: 30 });
});

test('a thumbnail fits 320 pixels and keeps the aspect ratio', async () => {
    const file = await createPhoto(await drawSamplePhoto({ width: 640, height: 80 }));

    expect(await createThumbnail(session, file)).toMatchObject({ width: 320, height: 40 });
});

test('an undecodable photo is reported by name', async () => {
    const file = await createPhoto(Buffer.from('not an image'));

    await expect(preparePhoto(session, file)).rejects.toMatchObject({
        code: 'photo_unreadable',
        details: { fileName: 'ridge.heic' },
    });
});
