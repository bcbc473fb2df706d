import { FILE_CHUNK_BYTES } from '~/global/crypto/files';

import { drawSamplePhoto } from '../../../../dev/fakes/sampleMedia';
import { countTemporaryFiles, readPlaintext } from '../../../../tests/support/files';
import { getStoredByteCount } from '../../../../tests/support/media';
import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { createFileAttachment, getLocationTagHandling, pickChatFile } from '../fileAttachments';

const LOCATION = Buffer.from('+46.5586+007.8353/');

let session;
beforeAll(async () => {
    session = await openOfflineSession();
});
afterAll(closeOfflineSessions);

function buildBox(type, ...contents) {
    const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type, 'latin1'), ...contents]);
    box.writeUInt32BE(box.length);
    return box;
}

function buildLargeBox(type, content) {
    const box = buildBox(type, Buffer.alloc(8), content);
    box.writeUInt32BE(1);
    box.writeBigUInt64BE(BigInt(box.length), 8);
    return box;
}

const PADDING_BOX = buildBox('free', Buffer.alloc(LOCATION.length));

/** Returns what the recipient decrypts after `bytes` is picked as a file. */
async function getSentBytes(bytes, fileName = 'summit.mp4') {
    session.services.filePickers.queueSelection([{ fileName, contentType: null, bytes }]);
    return readPlaintext(session, await createFileAttachment(session, await pickChatFile(session, 'documents')));
}

test('a photo that is picked as a file loses its EXIF location', async () => {
    const photo = Buffer.from(await drawSamplePhoto({ width: 16, height: 16 }));
    const exifHeader = Buffer.of(0xff, 0xe1, 0, LOCATION.length + 2);
    const taggedPhoto = Buffer.concat([photo.subarray(0, 2), exifHeader, LOCATION, photo.subarray(2)]);
    jest.spyOn(session.services.imageProcessor, 'encodeJpeg').mockResolvedValueOnce(taggedPhoto);

    expect(await getSentBytes(taggedPhoto, 'summit.jpg')).toEqual(photo);
});

test('a photo whose metadata cannot be removed is refused and leaves no plaintext', async () => {
    await expect(getSentBytes(LOCATION, 'summit.heic')).rejects.toMatchObject({ code: 'photo_unreadable' });

    expect(countTemporaryFiles(session)).toBe(0);
});

test('cancelling the encryption leaves neither plaintext nor ciphertext', async () => {
    session.services.filePickers.queueSelection([{ fileName: 'survey.bin', bytes: Buffer.alloc(FILE_CHUNK_BYTES) }]);
    const file = await pickChatFile(session, 'documents');
    const initialByteCount = await getStoredByteCount(session);
    const controller = new AbortController();

    const creation = createFileAttachment(session, file, {
        signal: controller.signal,
        onProgress: () => controller.abort(),
    });

    await expect(creation).rejects.toMatchObject({ code: 'transfer_cancelled' });
    expect(countTemporaryFiles(session)).toBe(0);
    expect(await getStoredByteCount(session)).toBe(initialByteCount);
});

test('a document that resembles a video is unchanged', async () => {
    const bytes = buildBox('udta', LOCATION);

    expect(await getSentBytes(bytes, 'survey.bin')).toEqual(bytes);
});

test.each([
    ['image/heic', 'reencoded'],
    ['video/quicktime', 'removed'],
    ['image/x-adobe-dng', 'kept'],
    ['video/x-matroska', 'kept'],
    ['image/gif', null],
    ['application/pdf', null],
])('the location tag handling of %s is %s', (contentType, expectedHandling) => {
    expect(getLocationTagHandling({ contentType })).toBe(expectedHandling);
});

test.each([
    ['moov/udta', 'udta', box => buildBox('moov', box)],
    ['moov/meta', 'meta', box => buildBox('moov', buildBox('mvhd'), box)],
    ['moov/trak/udta', 'udta', box => buildBox('moov', buildBox('trak', box))],
    ['uuid', 'uuid', box => box],
])('the box %s becomes padding of the same size', async (_, type, wrapBox) => {
    const buildVideo = box => Buffer.concat([buildBox('ftyp'), wrapBox(box), buildBox('mdat', Buffer.from('frames'))]);

    expect(await getSentBytes(buildVideo(buildBox(type, LOCATION)))).toEqual(buildVideo(PADDING_BOX));
});

test('metadata after a box with a 64-bit size is erased', async () => {
    const buildVideo = box => Buffer.concat([buildLargeBox('mdat', Buffer.from('frames')), buildBox('moov', box)]);

    expect(await getSentBytes(buildVideo(buildBox('udta', LOCATION)))).toEqual(buildVideo(PADDING_BOX));
});

test.each([6, 12])('a box that starts %d bytes before a chunk boundary is erased', async byteCount => {
    const frames = buildBox('mdat', Buffer.alloc(FILE_CHUNK_BYTES - 8 - byteCount, 'frame'));

    const sentBytes = await getSentBytes(Buffer.concat([frames, buildBox('udta', LOCATION)]));

    expect(sentBytes.equals(Buffer.concat([frames, PADDING_BOX]))).toBe(true);
});

test.each([
    ['a WebM file', Buffer.from('1a45dfa39f4286810142f7810142f281', 'hex')],
    ['a file shorter than a box header', Buffer.alloc(3)],
    ['frame data that resembles a metadata box', buildBox('mdat', buildBox('udta', LOCATION))],
])('%s is unchanged', async (_, bytes) => {
    expect(await getSentBytes(bytes)).toEqual(bytes);
});
