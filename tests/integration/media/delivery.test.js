import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { deleteChat, deleteMessage } from '~/global/chat/deletion';
import { getMessage } from '~/global/chat/messages';
import { acceptChatRequest } from '~/global/chat/requests';
import { LARGE_UPLOAD_BYTES, sendMessage } from '~/global/chat/sending';
import { startDirectChat } from '~/global/conversations/conversations';
import { readFileChunks } from '~/global/files/encryption';
import { MAX_FILE_BYTES } from '~/global/files/limits';
import { clearFileCache, hasLocalFile } from '~/global/files/localFiles';
import { getTransfer } from '~/global/files/transfers';
import { sendAttachments } from '~/global/media/attachments';
import {
    cancelMessageDownload,
    downloadMessageMedia,
    getMediaStatus,
    MEDIA_LIFETIME_MS,
    requestMessageMedia,
} from '~/global/media/downloads';
import { saveToVault } from '~/global/vault/imports';
import { listVaultItems } from '~/global/vault/items';
import { createVault } from '~/global/vault/passwords';

import { createDirectChat, signUpContacts, synchronizeChats } from '../../support/chat';
import { signUpDevice } from '../../support/devices';
import {
    backdateUploads,
    createSampleFile,
    createSamplePhotos,
    createSampleVoice,
    sendMedia,
    sendPhotos,
} from '../../support/media';
import { VAULT_PASSWORD } from '../../support/vault';
import { waitUntil } from '../../support/waitUntil';

let sender;
let recipient;
let stranger;
let conversationId;
beforeAll(async () => {
    [sender, recipient] = await signUpContacts('Robin', 'Mara');
    stranger = await signUpDevice();
    conversationId = await createDirectChat(sender, recipient);
});
afterEach(() => jest.restoreAllMocks());

// A stalled upload would block the conversation's queue in the next test.
afterEach(() => Promise.all(sender.session.outbox.getEntries().map(({ id }) => sender.session.outbox.discard(id))));

function createDocument(bytes = randomBytes(1000)) {
    return createSampleFile(sender.session, { fileName: 'survey.zip', contentType: 'application/zip', bytes });
}

async function hashPlaintext({ session }, reference) {
    const hash = createHash('sha256');
    await readFileChunks(session, reference, chunk => hash.update(chunk));
    return hash.digest('hex');
}

async function hashMessageFiles(device, messageId) {
    const { files } = await getMessage(device.session, messageId);
    return Promise.all(files.map(file => hashPlaintext(device, file)));
}

function waitForDownload(messageId) {
    return waitUntil(async () => (await getMediaStatus(recipient.session, messageId))?.isComplete);
}

async function getSettledStatus(messageId) {
    await recipient.session.sync.fetchChanges();
    await recipient.session.media.downloadTask.run();
    return getMediaStatus(recipient.session, messageId);
}

/** Takes the sender offline as soon as half of the file is uploaded. */
function interruptUploadHalfway({ storageKey }) {
    const { session } = sender;
    session.events.on('data:changed', function checkProgress() {
        if (getTransfer(session, storageKey)?.progress >= 0.5) {
            session.events.off('data:changed', checkProgress);
            sender.goOffline();
        }
    });
}

async function stallUntilAborted({ signal }) {
    await once(signal, 'abort');
    throw new Error('signal was aborted');
}

/** Queues a file whose upload makes no progress until it is aborted. Returns the file and its message's id. */
async function startStalledUpload(bytes) {
    const file = await createDocument(bytes);
    jest.spyOn(sender.services.fileTransfer, 'upload').mockImplementationOnce(stallUntilAborted);
    const messageId = await sendAttachments(sender.session, { conversationId, kind: 'file', files: [file] });
    await waitUntil(() => getTransfer(sender.session, file.storageKey));
    return { file, messageId };
}

/** Takes the recipient offline, requests a file, and returns its message's id. */
async function queueFileDownload() {
    const messageId = await sendMedia(sender, conversationId, { kind: 'file', files: [await createDocument()] });
    await synchronizeChats(recipient);
    recipient.goOffline();
    await expect(requestMessageMedia(recipient.session, messageId)).rejects.toMatchObject({ code: 'network_unreachable' });
    return messageId;
}

test('a voice message downloads on arrival, intact', async () => {
    const voice = await createSampleVoice(sender.session, 4000);

    const messageId = await sendMedia(sender, conversationId, { kind: 'voice', files: [voice] });

    await waitForDownload(messageId);
    expect((await getMessage(recipient.session, messageId)).files).toEqual([voice]);
    expect(await hashMessageFiles(recipient, messageId)).toEqual([await hashPlaintext(sender, voice)]);
});

test('a 10-photo album downloads on arrival, intact and in order', async () => {
    const messageId = await sendPhotos(sender, conversationId, { photoCount: 10 });

    await waitForDownload(messageId);

    const digests = await hashMessageFiles(recipient, messageId);
    expect(new Set(digests).size).toBe(10);
    expect(digests).toEqual(await hashMessageFiles(sender, messageId));
});

test('a 100 MB file that is interrupted halfway arrives intact after a restart', async () => {
    const bytes = randomBytes(MAX_FILE_BYTES);
    const file = await createDocument(bytes);
    interruptUploadHalfway(file);
    const messageId = await sendMedia(sender, conversationId, { kind: 'file', files: [file] });
    expect((await getMessage(sender.session, messageId)).deliveryState).toBe('queued');

    await sender.restart();
    await sender.goOnline();
    await synchronizeChats(sender, recipient);
    await downloadMessageMedia(recipient.session, messageId);

    expect(await hashMessageFiles(recipient, messageId)).toEqual([createHash('sha256').update(bytes).digest('hex')]);
});

test('a file waits on the server for 24 hours instead of downloading', async () => {
    const messageId = await sendMedia(sender, conversationId, { kind: 'file', files: [await createDocument()] });

    const status = await getSettledStatus(messageId);

    const { sentAt } = await getMessage(recipient.session, messageId);
    expect(status).toMatchObject({ localKeys: [], isComplete: false, availableUntil: sentAt + MEDIA_LIFETIME_MS });
});

test('a file that is saved to the vault outlives its message', async () => {
    const file = await createDocument();
    const expectedDigest = await hashPlaintext(sender, file);
    const messageId = await sendMedia(sender, conversationId, { kind: 'file', files: [file] });
    await createVault(recipient.session, VAULT_PASSWORD);
    await synchronizeChats(recipient);
    await downloadMessageMedia(recipient.session, messageId);

    await saveToVault(recipient.session, (await getMessage(recipient.session, messageId)).files[0]);
    await deleteMessage(sender.session, messageId, 'everyone');
    await synchronizeChats(sender, recipient);

    const [item] = await listVaultItems(recipient.session);
    expect(await hashPlaintext(recipient, item.file)).toBe(expectedDigest);
});

test('the photo of a message request downloads only once the request is accepted', async () => {
    const requestId = await startDirectChat(stranger.session, recipient.address);
    const messageId = await sendPhotos(stranger, requestId);
    expect((await getSettledStatus(messageId)).localKeys).toEqual([]);

    await acceptChatRequest(recipient.session, requestId);

    await expect(waitForDownload(messageId)).resolves.toBe(true);
});

test('a photo stays on both phones after the server copy expires and the caches are cleared', async () => {
    const messageId = await sendPhotos(sender, conversationId);
    await waitForDownload(messageId);

    await backdateUploads(sender);
    await Promise.all([clearFileCache(sender.session), clearFileCache(recipient.session)]);

    expect(await hashMessageFiles(recipient, messageId)).toEqual(await hashMessageFiles(sender, messageId));
});

test('an album whose first uploads expired while it was queued still arrives', async () => {
    const files = await createSamplePhotos(sender.session, 2, { width: 48, height: 36 });
    interruptUploadHalfway(files[1]);
    const messageId = await sendMedia(sender, conversationId, { kind: 'album', files });
    await backdateUploads(sender);

    await sender.goOnline();

    await waitForDownload(messageId);
    expect(await hashMessageFiles(recipient, messageId)).toEqual(await hashMessageFiles(sender, messageId));
});

test('cancelling an upload removes the message and its file', async () => {
    const { file, messageId } = await startStalledUpload();

    await deleteMessage(sender.session, messageId, 'me');

    expect(await getMessage(sender.session, messageId)).toBeNull();
    expect(await hasLocalFile(sender.session, file.storageKey)).toBe(false);
});

test('a cancelled download does not restart by itself', async () => {
    const download = jest.spyOn(recipient.services.fileTransfer, 'download').mockImplementationOnce(stallUntilAborted);
    const messageId = await sendPhotos(sender, conversationId);
    await waitUntil(() => download.mock.calls.length > 0);

    await cancelMessageDownload(recipient.session, messageId);

    expect(await getSettledStatus(messageId)).toMatchObject({ localKeys: [], isDownloading: false });
});

test('deleting a message aborts its download', async () => {
    const download = jest.spyOn(recipient.services.fileTransfer, 'download').mockImplementationOnce(stallUntilAborted);
    const messageId = await sendPhotos(sender, conversationId);
    const [{ signal }] = await waitUntil(() => download.mock.lastCall);

    await deleteMessage(recipient.session, messageId, 'me');

    expect(signal.aborted).toBe(true);
});

test('an interrupted download is retried', async () => {
    recipient.network.loseNextResponse('GET /media/');

    const messageId = await sendPhotos(sender, conversationId);

    await expect(waitForDownload(messageId)).resolves.toBe(true);
});

test('an interrupted download of a requested file is retried', async () => {
    const messageId = await sendMedia(sender, conversationId, { kind: 'file', files: [await createDocument()] });
    await synchronizeChats(recipient);
    jest.spyOn(recipient.services.fileTransfer, 'download').mockRejectedValueOnce(new Error('Connection reset'));

    await expect(requestMessageMedia(recipient.session, messageId)).rejects.toMatchObject({ code: 'network_unreachable' });

    await expect(waitForDownload(messageId)).resolves.toBe(true);
});

test('a file that is requested offline downloads after a restart', async () => {
    const messageId = await queueFileDownload();

    await recipient.restart();
    await recipient.goOnline();

    await expect(waitForDownload(messageId)).resolves.toBe(true);
});

test('a queued download that is cancelled does not start', async () => {
    const messageId = await queueFileDownload();

    await cancelMessageDownload(recipient.session, messageId);
    await recipient.goOnline();
    await recipient.session.media.retryTask.run();

    expect(await getMediaStatus(recipient.session, messageId)).toMatchObject({ localKeys: [], isQueued: false });
});

test('an upload does not delay another chat', async () => {
    const otherChatId = await startDirectChat(sender.session, stranger.address);
    const { file } = await startStalledUpload();

    const textId = await sendMessage(sender.session, { conversationId: otherChatId, text: 'Hello' });

    await waitUntil(() => getMessage(stranger.session, textId));
    expect(getTransfer(sender.session, file.storageKey)).toEqual({ direction: 'upload', progress: 0 });
});

test('a text is sent before a large upload in its chat ends', async () => {
    await startStalledUpload(Buffer.alloc(LARGE_UPLOAD_BYTES));

    const messageId = await sendMessage(sender.session, { conversationId, text: 'The survey is on its way' });

    expect(await waitUntil(() => getMessage(recipient.session, messageId))).toMatchObject({
        text: 'The survey is on its way',
    });
});

test('Delete chat cancels a large upload', async () => {
    const { messageId } = await startStalledUpload(Buffer.alloc(LARGE_UPLOAD_BYTES));

    await deleteChat(sender.session, conversationId);

    expect(sender.session.outbox.getEntry(messageId)).toBeNull();
});

test('a text stays behind a small upload in its chat', async () => {
    await startStalledUpload();

    const messageId = await sendMessage(sender.session, { conversationId, text: 'The permit is above' });

    expect(sender.session.outbox.getEntry(messageId).state).toBe('queued');
});
