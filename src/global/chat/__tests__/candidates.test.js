import { listChatCandidates } from '~/global/chat/candidates';
import { deleteChat } from '~/global/chat/deletion';
import { blockAddress } from '~/global/contacts/blocking';
import { saveContact } from '~/global/contacts/contacts';

import { openOfflineChat, receiveMessage } from '../../../../tests/support/chatEntities';
import { createSender, storeMail } from '../../../../tests/support/mailEntities';
import { closeOfflineSessions } from '../../../../tests/support/offlineSession';

let chat;
let session;

beforeEach(async () => {
    chat = await openOfflineChat();
    session = chat.session;
});

afterEach(closeOfflineSessions);

async function listCandidateNames() {
    return (await listChatCandidates(session)).map(person => person.displayName);
}

test('contacts come first, then the peers of chats, then people in mail', async () => {
    await storeMail(session, { sender: createSender(session, 'anna@letterlock.test') });
    await receiveMessage(chat);
    await saveContact(session, { address: 'zoe@letterlock.test' });

    expect(await listCandidateNames()).toEqual(['zoe', 'mara', 'anna']);
});

test('a contact with a chat is listed once', async () => {
    await receiveMessage(chat);
    await saveContact(session, { address: chat.peer.address });

    expect(await listCandidateNames()).toEqual(['mara']);
});

test.each([
    ['an alias', 'gc43h-zn5nw@letterlock.test'],
    ['an operator address', 'abuse@letterlock.test'],
    ['an external address', 'ines@example.org'],
])('a contact with %s is omitted', async (description, address) => {
    await saveContact(session, { address });

    expect(await listCandidateNames()).toEqual([]);
});

test('a blocked peer is omitted', async () => {
    await receiveMessage(chat);

    await blockAddress(session, chat.peer.address);

    expect(await listCandidateNames()).toEqual([]);
});

test('the peer of a deleted chat is omitted', async () => {
    await receiveMessage(chat);

    await deleteChat(session, chat.conversationId);

    expect(await listCandidateNames()).toEqual([]);
});
