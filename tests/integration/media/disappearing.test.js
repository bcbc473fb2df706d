import { getMessage } from '~/global/chat/messages';
import { getConversationEvents } from '~/global/conversations/conversations';
import { CAPTURE_EVENT_TYPE, reportCapture } from '~/global/media/captureNotices';
import { openViewOncePhoto } from '~/global/media/viewOnce';

import { createDirectChat, sendText, signUpContacts, synchronizeChats } from '../../support/chat';
import { signInDevice } from '../../support/devices';
import { countTemporaryFiles } from '../../support/files';
import { getStoredByteCount, readChat, sendPhotos } from '../../support/media';
import { queryServerDatabase } from '../../support/server';

const ALREADY_VIEWED = { code: 'already_viewed' };
const OPENED_PHOTO = { uri: expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//), caption: 'Only once' };

let sender;
let recipient;
let secondDevice;
let conversationId;
beforeAll(async () => {
    [sender, recipient] = await signUpContacts('Robin', 'Mara');
    conversationId = await createDirectChat(sender, recipient);
    secondDevice = await signInDevice(recipient);
});
afterEach(() => jest.restoreAllMocks());

async function deliverViewOncePhoto() {
    const messageId = await sendPhotos(sender, conversationId, { viewOnce: true, text: 'Only once' });
    await synchronizeChats(sender, recipient, secondDevice);
    await Promise.all([recipient, secondDevice].map(({ session }) => session.media.downloadTask.run()));
    return messageId;
}

test('a viewed photo leaves no file on any phone', async () => {
    const messageId = await deliverViewOncePhoto();

    await openViewOncePhoto(recipient.session, messageId);
    await synchronizeChats(sender, recipient, secondDevice);

    const sessions = [sender, recipient, secondDevice].map(device => device.session);
    expect(await Promise.all(sessions.map(getStoredByteCount))).toEqual([0, 0, 0]);
    expect(sessions.map(countTemporaryFiles)).toEqual([0, 0, 0]);
});

test('a view-once photo has no thumbnail', async () => {
    const { files } = await getMessage(recipient.session, await deliverViewOncePhoto());

    expect(files[0]).not.toHaveProperty('thumbnail');
});

test('a view-once photo does not open again after the app is killed', async () => {
    const messageId = await deliverViewOncePhoto();
    expect(await openViewOncePhoto(recipient.session, messageId)).toEqual(OPENED_PHOTO);

    await recipient.restart();

    await expect(openViewOncePhoto(recipient.session, messageId)).rejects.toMatchObject(ALREADY_VIEWED);
});

test('of two devices that open a photo at once, one is refused', async () => {
    const messageId = await deliverViewOncePhoto();

    const results = await Promise.allSettled(
        [recipient, secondDevice].map(({ session }) => openViewOncePhoto(session, messageId)),
    );

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a photo whose claim response is lost opens on the next attempt', async () => {
    const messageId = await deliverViewOncePhoto();
    recipient.network.loseNextResponse(`POST /messages/${messageId}/claim`);
    await expect(openViewOncePhoto(recipient.session, messageId)).rejects.toMatchObject({ code: 'network_unreachable' });
    await synchronizeChats(recipient);

    expect(await openViewOncePhoto(recipient.session, messageId)).toEqual(OPENED_PHOTO);
});

test('closing the viewer before the photo has loaded leaves it unopened', async () => {
    const messageId = await deliverViewOncePhoto();

    const opening = openViewOncePhoto(recipient.session, messageId, { signal: AbortSignal.abort() });

    await expect(opening).rejects.toMatchObject({ code: 'transfer_cancelled' });
    expect(await openViewOncePhoto(secondDevice.session, messageId)).toEqual(OPENED_PHOTO);
});

test('closing the viewer during the claim leaves the photo for this device to open', async () => {
    const messageId = await deliverViewOncePhoto();
    const controller = new AbortController();
    const { post } = recipient.session.api;
    jest.spyOn(recipient.session.api, 'post').mockImplementationOnce(path => post(path).finally(() => controller.abort()));

    const opening = openViewOncePhoto(recipient.session, messageId, { signal: controller.signal });

    await expect(opening).rejects.toMatchObject({ code: 'transfer_cancelled' });
    expect(await openViewOncePhoto(recipient.session, messageId)).toEqual(OPENED_PHOTO);
});

test('a device that tried to open a photo offline erases it once another device opens it', async () => {
    const messageId = await deliverViewOncePhoto();
    recipient.goOffline();
    await expect(openViewOncePhoto(recipient.session, messageId)).rejects.toMatchObject({ code: 'network_unreachable' });
    await recipient.goOnline();

    await openViewOncePhoto(secondDevice.session, messageId);
    await synchronizeChats(recipient);

    expect(await getMessage(recipient.session, messageId)).toMatchObject({ contentState: 'consumed', files: [] });
});

test('the sender learns that the photo was viewed', async () => {
    const messageId = await deliverViewOncePhoto();

    await openViewOncePhoto(recipient.session, messageId);
    await synchronizeChats(recipient, sender);

    expect((await getMessage(sender.session, messageId)).viewedAt).toEqual(expect.any(Number));
});

test('one screenshot of two timed messages gives the sender one notice', async () => {
    const firstId = await sendText(sender, conversationId, 'First', { expiresAfterSec: 300 });
    const secondId = await sendText(sender, conversationId, 'Second', { expiresAfterSec: 300 });

    await Promise.all([firstId, secondId].map(messageId => reportCapture(recipient.session, messageId)));
    await synchronizeChats(recipient, sender);

    expect(await getConversationEvents(sender.session, conversationId)).toMatchObject([
        { type: CAPTURE_EVENT_TYPE, people: [{ address: recipient.address }] },
    ]);
});

test('a new device cannot fetch a message whose timer has ended', async () => {
    const runningId = await sendText(sender, conversationId, 'Still here', { expiresAfterSec: 3600 });
    const expiredId = await sendText(sender, conversationId, 'Gone', { expiresAfterSec: 300 });
    await readChat(recipient, conversationId);
    await queryServerDatabase(
        "UPDATE chat_payloads SET expires_at = expires_at - interval '5 minutes' WHERE account_id = $1",
        [recipient.accountId],
    );

    const { session } = await signInDevice(recipient);

    expect(await getMessage(session, expiredId)).toBeNull();
    expect(await getMessage(session, runningId)).toMatchObject({ text: 'Still here' });
});
