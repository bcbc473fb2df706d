import { readFile } from 'node:fs/promises';

import { FILE_CHUNK_BYTES, FILE_SLICE_BYTES } from '~/global/crypto/files';
import { removeTemporaryFiles } from '~/global/files/temporaryFiles';

import { drawSamplePhoto } from '../../../../dev/fakes/sampleMedia';
import { countTemporaryFiles, readPlaintext } from '../../../../tests/support/files';
import { getStoredByteCount } from '../../../../tests/support/media';
import {
    buildBox,
    buildExifSegment,
    buildHeif,
    buildSegment,
    createReader,
    insertSegment,
    LOCATION,
} from '../../../../tests/support/mediaFormats';
import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { createFileAttachment, pickChatFile } from '../fileAttachments';

let session;
beforeAll(async () => {
    session = await openOfflineSession();
});
afterEach(() => removeTemporaryFiles(session));
afterAll(closeOfflineSessions);

function buildLargeBox(type, content) {
    const box = buildBox(type, Buffer.alloc(8), content);
    box.writeUInt32BE(1);
    box.writeBigUInt64BE(BigInt(box.length), 8);
    return box;
}

const PADDING_BOX = buildBox('free', Buffer.alloc(LOCATION.length));
const WEBM_HEADER = Buffer.from('1a45dfa39f4286810142f7810142f281', 'hex');
const EMPTY_JPEG = Buffer.from('ffd8ffd9', 'hex');

function pickFile(file) {
    session.services.filePickers.queueSelection([file]);
    return pickChatFile(session, 'documents');
}

/** Returns what the recipient decrypts after `bytes` is picked as a file. */
async function getSentBytes(bytes, fileName = 'summit.mp4') {
    const file = await pickFile({ fileName, contentType: null, bytes });
    return readPlaintext(session, await createFileAttachment(session, file));
}

test.each(['summit.jpg', 'summit.png', 'summit.mp4', 'summit'])(
    'a JPEG named %s loses its EXIF and keeps its image data',
    async fileName => {
        const photo = Buffer.from(await drawSamplePhoto({ width: 16, height: 16 }));

        const sentBytes = await getSentBytes(insertSegment(photo, buildSegment(0xffe1, LOCATION)), fileName);

        expect(sentBytes).toEqual(insertSegment(photo, buildSegment(0xffef, Buffer.alloc(LOCATION.length))));
    },
);

test('a JPEG of 16 MB is searched in slices', async () => {
    const scan = Buffer.concat([buildSegment(0xffda), Buffer.alloc(16 * 2 ** 20)]);
    const { fileSystem } = session.services;
    const reader = createReader(insertSegment(EMPTY_JPEG, Buffer.concat([scan, buildExifSegment(LOCATION)])));
    jest.spyOn(fileSystem, 'openReader').mockResolvedValueOnce({ ...reader, close() {} });

    const file = await pickFile({ fileName: 'summit.jpg', bytes: EMPTY_JPEG });

    expect(file.locationTag).toBe('removed');
    expect(Math.max(...reader.readBytes.mock.calls.map(([, length]) => length))).toBe(FILE_SLICE_BYTES);
});

// Pillow, tifffile and ExifTool wrote these files, with LOCATION in GPS, XMP and, in the DNG, the EXIF of its JPEG preview.
test.each(['geotagged.png', 'geotagged.webp', 'geotagged.dng'])('%s loses its location', async fileName => {
    const bytes = await readFile(`tests/fixtures/${fileName}`);
    const file = await pickFile({ fileName, contentType: null, bytes });

    const sentBytes = await readPlaintext(session, await createFileAttachment(session, file));

    expect([bytes.includes(LOCATION), sentBytes.includes(LOCATION)]).toEqual([true, false]);
    expect(file.locationTag).toBe('removed');
});

test('sending a JPEG leaves no plaintext', async () => {
    await getSentBytes(EMPTY_JPEG, 'summit.jpg');

    expect(countTemporaryFiles(session)).toBe(0);
});

test.each(['summit.heic', 'summit.heif', 'summit.avif'])('the photo %s loses its EXIF item', async fileName => {
    const image = { type: 'hvc1', extents: [Buffer.from('pixels')] };

    const sentBytes = await getSentBytes(buildHeif([image, { type: 'Exif', extents: [LOCATION] }]), fileName);

    expect(sentBytes).toEqual(buildHeif([image, { type: 'free', extents: [Buffer.alloc(LOCATION.length)] }]));
});

test.each(['damaged.heic', 'damaged.jpg', 'damaged.png'])('the photo %s is sent unchanged', async fileName => {
    expect(await getSentBytes(LOCATION, fileName)).toEqual(LOCATION);
});

test('a video that cannot be read leaves no plaintext', async () => {
    jest.spyOn(session.services.fileSystem, 'openReader').mockRejectedValueOnce(new Error('EIO'));

    await expect(getSentBytes(buildBox('moov'))).rejects.toThrow('EIO');

    expect(countTemporaryFiles(session)).toBe(0);
});

test('cancelling the encryption leaves neither plaintext nor ciphertext', async () => {
    const file = await pickFile({ fileName: 'survey.bin', bytes: Buffer.alloc(FILE_CHUNK_BYTES) });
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
    ['a JPEG', 'removed', 'image/jpeg', EMPTY_JPEG],
    ['a JPEG of 16 MB', 'removed', 'image/jpeg', Buffer.concat([EMPTY_JPEG], 16 * 2 ** 20)],
    ['a damaged JPEG', 'kept', 'image/jpeg', LOCATION],
    ['a HEIC photo', 'removed', 'image/heic', buildHeif([{ type: 'Exif', extents: [LOCATION] }])],
    ['a damaged HEIC photo', 'kept', 'image/heic', LOCATION],
    ['a damaged WebP photo', 'kept', 'image/webp', Buffer.from('RIFF\0\0\0\0WEBP')],
    ['a raw photo in an unknown format', 'kept', 'image/x-adobe-dng', LOCATION],
    ['a QuickTime video', 'removed', 'video/quicktime', buildBox('moov', buildBox('udta', LOCATION))],
    ['a truncated MP4 video', 'kept', 'video/mp4', buildBox('moov', buildBox('udta', LOCATION)).subarray(0, -1)],
    ['an MP4 video with a trailer', 'kept', 'video/mp4', Buffer.concat([buildBox('moov'), LOCATION])],
    ['a WebM video that is labelled as MP4', 'kept', 'video/mp4', WEBM_HEADER],
    ['an empty photo', 'kept', 'image/jpeg', Buffer.alloc(0)],
    ['a GIF', null, 'image/gif', LOCATION],
    ['a PDF', null, 'application/pdf', LOCATION],
])('the locationTag of %s is %s', async (_, locationTag, contentType, bytes) => {
    expect(await pickFile({ fileName: 'summit', contentType, bytes })).toMatchObject({ locationTag });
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
    ['a WebM file', WEBM_HEADER],
    ['a file shorter than a box header', Buffer.alloc(3)],
    ['frame data that resembles a metadata box', buildBox('mdat', buildBox('udta', LOCATION))],
])('%s is unchanged', async (_, bytes) => {
    expect(await getSentBytes(bytes)).toEqual(bytes);
});
