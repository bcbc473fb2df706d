import { listChats } from '~/global/chat/chatList';
import { deleteChat, deleteMessage } from '~/global/chat/deletion';
import { editMessage } from '~/global/chat/edits';
import { getMessage } from '~/global/chat/messages';
import { setReaction } from '~/global/chat/reactions';
import { markMessagesRead } from '~/global/chat/receipts';
import { sendMessage } from '~/global/chat/sending';
import { getTypingMembers, reportTyping } from '~/global/chat/typing';
import { setPreference } from '~/global/records/preferences';

import { createDirectChat, listSentTexts, sendText, signUpContacts, synchronizeChats } from '../../support/chat';
import { signInDevice } from '../../support/devices';
import { queryServerDatabase } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

let sender;
let recipient;
let recipientTablet;
let conversationId;

beforeAll(async () => {
    [sender, recipient] = await signUpContacts('Robin', 'Mara');
    recipientTablet = await signInDevice(recipient);
    conversationId = await createDirectChat(sender, recipient);
});

function synchronizeAll() {
    return synchronizeChats(sender, recipient, recipientTablet);
}

async function deliverText(text, fields) {
    const messageId = await sendText(sender, conversationId, text, fields);
    await synchronizeAll();
    return messageId;
}

async function fetchMessage(device, messageId) {
    await synchronizeAll();
    return getMessage(device.session, messageId);
}

describe('delivery', () => {
    test('a message sent offline shows at once as queued', async () => {
        sender.goOffline();

        const message = await getMessage(
            sender.session,
            await sendMessage(sender.session, { conversationId, text: 'Offline' }),
        );
        await sender.goOnline();

        expect(message).toMatchObject({ text: 'Offline', deliveryState: 'queued' });
    });

    test('queued messages arrive in order after a restart', async () => {
        sender.goOffline();
        for (const text of ['One', 'Two', 'Three']) {
            await sendMessage(sender.session, { conversationId, text });
        }

        await sender.restart();
        await sender.goOnline();
        await synchronizeAll();

        expect((await listSentTexts(recipient, conversationId)).slice(-3)).toEqual(['One', 'Two', 'Three']);
    });

    test('a message whose acknowledgement is lost exists once on both sides', async () => {
        sender.network.dropResponses();
        const messageId = await sendMessage(sender.session, { conversationId, text: 'Once' });
        await waitUntil(
            async () => (await queryServerDatabase('SELECT 1 FROM chat_messages WHERE id = $1', [messageId])).length,
        );

        sender.goOffline();
        await sender.goOnline();
        await synchronizeAll();

        for (const device of [sender, recipient]) {
            expect((await listSentTexts(device, conversationId)).filter(text => text === 'Once')).toHaveLength(1);
        }
    });

    test('a new message emits chat:received once', async () => {
        const listener = jest.fn();
        recipient.session.events.on('chat:received', listener);

        const messageId = await deliverText('News');

        expect(listener.mock.calls).toEqual([[{ id: messageId, conversationId }]]);
    });
});

describe('receipts', () => {
    test('a message is only sent while the recipient is offline', async () => {
        [recipient, recipientTablet].forEach(device => device.goOffline());

        const message = await getMessage(sender.session, await sendText(sender, conversationId, 'Waiting'));
        await Promise.all([recipient.goOnline(), recipientTablet.goOnline()]);

        expect(message.deliveryState).toBe('sent');
    });

    test('a message is delivered once a device of the recipient has it', async () => {
        const messageId = await deliverText('Arrived');

        expect((await getMessage(sender.session, messageId)).deliveryState).toBe('delivered');
    });

    test('a read reaches the sender', async () => {
        const messageId = await deliverText('Read me');

        await markMessagesRead(recipient.session, { conversationId });

        expect((await fetchMessage(sender, messageId)).deliveryState).toBe('read');
    });

    test('nothing is read while the app is in the background', async () => {
        const messageId = await deliverText('Unseen');
        recipient.services.appState.setState('background');

        await markMessagesRead(recipient.session, { conversationId });
        recipient.services.appState.setState('active');

        expect((await fetchMessage(sender, messageId)).deliveryState).toBe('delivered');
    });

    test("with read receipts off, only the reader's other device receives a read", async () => {
        const messageId = await deliverText('Private');
        await setPreference(recipient.session, 'sendReadReceipts', false);

        await markMessagesRead(recipient.session, { conversationId });
        await setPreference(recipient.session, 'sendReadReceipts', true);

        expect((await fetchMessage(sender, messageId)).deliveryState).toBe('delivered');
        expect((await getMessage(recipientTablet.session, messageId)).isUnread).toBe(false);
    });
});

describe('changes to a message', () => {
    test.each([
        ['replaces', '😂', [{ emoji: '😂' }]],
        ['removes', '', []],
    ])('a second reaction %s the first', async (effect, emoji, expectedReactions) => {
        const messageId = await deliverText('React');
        await setReaction(recipient.session, messageId, '👍');

        await setReaction(recipient.session, messageId, emoji);

        expect((await fetchMessage(sender, messageId)).reactions).toMatchObject(expectedReactions);
    });

    test('an edit reaches the recipient', async () => {
        const messageId = await deliverText('At six');

        await editMessage(sender.session, messageId, 'At seven');

        expect(await fetchMessage(recipient, messageId)).toMatchObject({ text: 'At seven', isEdited: true });
    });

    test('a timed message cannot be edited', async () => {
        const messageId = await deliverText('Timed', { expiresAfterSec: 3600 });

        await expect(editMessage(sender.session, messageId, 'Changed')).rejects.toMatchObject({
            code: 'chat_message_unchangeable',
        });
    });

    test('a reply quotes its target', async () => {
        const replyId = await deliverText('Answer', { replyToId: await deliverText('Question') });

        expect((await getMessage(recipient.session, replyId)).quote.text).toBe('Question');
    });

    test('text that is deleted for everyone is removed from a quote', async () => {
        const targetId = await deliverText('Regret');
        const replyId = await deliverText('Answer', { replyToId: targetId });

        await deleteMessage(sender.session, targetId, 'everyone');

        expect((await fetchMessage(recipient, replyId)).quote).toMatchObject({ contentState: 'deleted', text: '' });
    });

    test("delete for me removes only the account's own copies", async () => {
        const messageId = await deliverText('Keep');

        await deleteMessage(recipient.session, messageId, 'me');

        expect(await fetchMessage(recipientTablet, messageId)).toBeNull();
        expect((await getMessage(sender.session, messageId)).text).toBe('Keep');
    });
});

describe('deleting a chat', () => {
    test("the chat is no longer listed on the account's other device", async () => {
        await deliverText('Old');

        await deleteChat(recipient.session, conversationId);
        await synchronizeAll();

        expect((await listChats(recipientTablet.session)).chats).toEqual([]);
    });

    test('a later message arrives without the deleted history', async () => {
        await deliverText('Old');
        await deleteChat(recipient.session, conversationId);

        await deliverText('New');

        expect(await listSentTexts(recipient, conversationId)).toEqual(['New']);
    });
});

describe('typing', () => {
    afterEach(() => reportTyping(sender.session, conversationId, false));

    test('the indicator ends when the message arrives', async () => {
        await reportTyping(sender.session, conversationId, true);
        await waitUntil(async () => (await getTypingMembers(recipient.session, conversationId)).length === 1);

        await deliverText('Typed');

        expect(await getTypingMembers(recipient.session, conversationId)).toEqual([]);
    });

    test('with the indicator off no event is sent', async () => {
        const emitVolatile = jest.spyOn(recipient.session.socket, 'emitVolatile');
        await setPreference(recipient.session, 'sendTypingIndicator', false);

        await reportTyping(recipient.session, conversationId, true);

        expect(emitVolatile).not.toHaveBeenCalled();
    });
});
