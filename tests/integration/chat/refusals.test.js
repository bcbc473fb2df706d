import { listChats } from '~/global/chat/chatList';
import { editMessage } from '~/global/chat/edits';
import { getMessage } from '~/global/chat/messages';
import { acceptChatRequest, markMessagesRead } from '~/global/chat/receipts';
import { updatePrivacySettings } from '~/global/contacts/privacy';
import { startDirectChat } from '~/global/conversations/conversations';
import { acceptKeyChange, lookUpKeys } from '~/global/trust/keyPins';

import { listSentTexts, sendText, synchronizeChats } from '../../support/chat';
import { replaceServerKeys, signUpDevices } from '../../support/groups';

let stranger;
let recipient;
let conversationId;

beforeEach(async () => {
    [stranger, recipient] = await signUpDevices(2);
    conversationId = await startDirectChat(stranger.session, recipient.address);
});

async function fetchDeliveryState(messageId) {
    await synchronizeChats(recipient, stranger);
    return (await getMessage(stranger.session, messageId)).deliveryState;
}

async function allowMessagesFrom(whoCanMessage) {
    await updatePrivacySettings(recipient.session, { whoCanMessage });
    await recipient.session.outbox.flush();
}

test("a stranger's first message is listed as a request", async () => {
    await sendText(stranger, conversationId, 'Hello');

    await synchronizeChats(stranger, recipient);

    expect(await listChats(recipient.session)).toMatchObject({ chats: [], requests: [{ id: conversationId }] });
});

test('the read of a request reaches its sender only after acceptance', async () => {
    const messageId = await sendText(stranger, conversationId, 'Hello');
    await synchronizeChats(stranger, recipient);
    await markMessagesRead(recipient.session, { conversationId });
    const stateBeforeAcceptance = await fetchDeliveryState(messageId);

    await acceptChatRequest(recipient.session, conversationId);

    expect([stateBeforeAcceptance, await fetchDeliveryState(messageId)]).toEqual(['delivered', 'read']);
});

test('a refused message keeps its text and has the reason', async () => {
    await allowMessagesFrom('nobody');

    const messageId = await sendText(stranger, conversationId, 'Hello');

    expect(await getMessage(stranger.session, messageId)).toMatchObject({
        text: 'Hello',
        deliveryState: 'failed',
        sendError: { code: 'messages_not_accepted' },
    });
});

test('editing a refused message sends the new text in its place', async () => {
    await allowMessagesFrom('nobody');
    const messageId = await sendText(stranger, conversationId, 'Hello');
    await allowMessagesFrom('everyone');

    await editMessage(stranger.session, messageId, 'Hello again');
    await synchronizeChats(stranger, recipient);

    expect(await listSentTexts(recipient, conversationId)).toEqual(['Hello again']);
    expect(await getMessage(stranger.session, messageId)).toBeNull();
});

test('a changed key holds a message until it is accepted', async () => {
    await replaceServerKeys(recipient);
    await lookUpKeys(stranger.session, [recipient.address]);
    const messageId = await sendText(stranger, conversationId, 'Hello');
    const { sendError } = await getMessage(stranger.session, messageId);

    await acceptKeyChange(stranger.session, recipient.address);
    await stranger.session.outbox.flush();

    expect(sendError.code).toBe('key_changed');
    expect(await listSentTexts(stranger, conversationId)).toEqual(['Hello']);
});
