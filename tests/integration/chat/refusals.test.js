import { editMessage } from '~/global/chat/edits';
import { getMessage } from '~/global/chat/messages';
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

async function allowMessagesFrom(whoCanMessage) {
    await updatePrivacySettings(recipient.session, { whoCanMessage });
    await recipient.session.outbox.flush();
}

test('a refused message keeps its text and has the reason', async () => {
    await allowMessagesFrom('nobody');

    const messageId = await sendText(stranger, conversationId, 'Hello');

    expect(await getMessage(stranger.session, messageId)).toMatchObject({
        text: 'Hello',
        deliveryState: 'failed',
        sendError: { code: 'messages_not_accepted' },
    });
});

test('editing a refused message replaces it with a new message', async () => {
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
