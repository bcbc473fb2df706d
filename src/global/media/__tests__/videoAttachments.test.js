import { FILE_CHUNK_BYTES } from '~/global/crypto/files';
import { readFileChunks } from '~/global/files/encryption';
import { createTemporaryFile } from '~/global/files/temporaryFiles';

import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { createVideoAttachment } from '../attachments';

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

/** Returns the bytes that the recipient of the video `bytes` decrypts. */
async function getSentBytes(bytes) {
    const file = await createTemporaryFile(session, { fileName: 'summit.mp4', contentType: 'video/mp4', bytes });
    const chunks = [];
    await readFileChunks(session, await createVideoAttachment(session, file), chunk => chunks.push(chunk));
    return Buffer.concat(chunks);
}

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
