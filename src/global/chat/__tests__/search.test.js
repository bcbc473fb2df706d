import { deleteMessage } from '~/global/chat/deletion';
import { searchChats } from '~/global/chat/search';

import { buildEditedEntity, receiveMessage, setUpOfflineChat } from '../../../../tests/support/chatEntities';
import { storeEntities } from '../../../../tests/support/offlineSession';

const chat = setUpOfflineChat();

async function searchTexts(searchText) {
    return (await searchChats(chat.session, { searchText, limit: 10 })).matches.map(match => match.message.text);
}

test('a prefix finds a message whatever its case and accents', async () => {
    await receiveMessage(chat, { text: 'Meet at the Café' });

    expect(await searchTexts('cafe me')).toEqual(['Meet at the Café']);
});

test('a name finds its chat', async () => {
    await receiveMessage(chat);

    expect((await searchChats(chat.session, { searchText: 'MAR', limit: 10 })).chats).toMatchObject([
        { id: chat.conversationId },
    ]);
});

test('an edited message is found only by its new text', async () => {
    const entity = await receiveMessage(chat, { text: 'Monday' });

    await storeEntities(chat.session, 'chatMessage', [
        buildEditedEntity(chat.peer, entity, { text: 'Tuesday', revisionNumber: 1 }),
    ]);

    expect([await searchTexts('monday'), await searchTexts('tuesday')]).toEqual([[], ['Tuesday']]);
});

test('a deleted message is removed from the index', async () => {
    const { id } = await receiveMessage(chat, { text: 'Secret' });

    await deleteMessage(chat.session, id, 'me');

    expect(await chat.session.database.query('SELECT text FROM chatSearch')).toEqual([]);
});

test('a timed message is not indexed', async () => {
    await receiveMessage(chat, { text: 'Secret', expiresAfterSec: 30 });

    expect(await searchTexts('secret')).toEqual([]);
});
