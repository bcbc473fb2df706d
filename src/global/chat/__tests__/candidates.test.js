import { listChatCandidates } from '~/global/chat/candidates';
import { deleteChat } from '~/global/chat/deletion';
import { blockAddress } from '~/global/contacts/blocking';
import { saveContact } from '~/global/contacts/contacts';

import { receiveMessage, setUpOfflineChat } from '../../../../tests/support/chatEntities';
import { createSender, storeMail } from '../../../../tests/support/mailEntities';

const chat = setUpOfflineChat();

async function listCandidateNames() {
    return (await listChatCandidates(chat.session)).map(person => person.displayName);
}

test('contacts come first, then the peers of chats, then people in mail', async () => {
    await storeMail(chat.session, { sender: createSender(chat.session, 'anna@letterlock.test') });
    await receiveMessage(chat);
    await saveContact(chat.session, { address: 'zoe@letterlock.test' });

    expect(await listCandidateNames()).toEqual(['zoe', 'mara', 'anna']);
});

test('a contact with a chat is listed once', async () => {
    await receiveMessage(chat);
    await saveContact(chat.session, { address: chat.peer.address });

    expect(await listCandidateNames()).toEqual(['mara']);
});

test.each([
    ['an alias', 'gc43h-zn5nw@letterlock.test'],
    ['an operator address', 'abuse@letterlock.test'],
    ['an external address', 'ines@example.org'],
])('a contact with %s is omitted', async (description, address) => {
    await saveContact(chat.session, { address });

    expect(await listCandidateNames()).toEqual([]);
});

test('a blocked peer is omitted', async () => {
    await receiveMessage(chat);

    await blockAddress(chat.session, chat.peer.address);

    expect(await listCandidateNames()).toEqual([]);
});

test('the peer of a deleted chat is omitted', async () => {
    await receiveMessage(chat);

    await deleteChat(chat.session, chat.conversationId);

    expect(await listCandidateNames()).toEqual([]);
});
