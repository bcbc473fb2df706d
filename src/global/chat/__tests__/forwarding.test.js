import { deleteMessage } from '~/global/chat/deletion';
import { forwardMessage, listForwardTargets } from '~/global/chat/forwarding';
import { getMessage } from '~/global/chat/messages';
import { blockAddress } from '~/global/contacts/blocking';
import { setChatTimer } from '~/global/media/timers';

import { buildGroupEntity, createPeer, receiveMessage, setUpOfflineChat } from '../../../../tests/support/chatEntities';
import { storeEntities } from '../../../../tests/support/offlineSession';

const UNFORWARDABLE = { code: 'chat_message_unforwardable' };

const chat = setUpOfflineChat();

async function storeGroup(fields) {
    const group = { ...buildGroupEntity(chat.session, 3), ...fields };
    await storeEntities(chat.session, 'conversation', [group]);
    return group.id;
}

describe('forwardMessage', () => {
    async function forwardToGroup(messageId, groupId) {
        return getMessage(chat.session, await forwardMessage(chat.session, messageId, groupId ?? (await storeGroup())));
    }

    test("the text is queued in the target chat as the user's own message, without its quote", async () => {
        const conversationId = await storeGroup();
        const { id } = await receiveMessage(chat, { text: 'North gate', content: { replyToId: 'quoted' } });

        expect(await forwardToGroup(id, conversationId)).toMatchObject({
            conversationId,
            text: 'North gate',
            isOutgoing: true,
            replyToId: null,
            expiresAfterSec: null,
            deliveryState: 'queued',
        });
    });

    test("the message gets the target chat's timer", async () => {
        const groupId = await storeGroup();
        await setChatTimer(chat.session, groupId, 300);
        const { id } = await receiveMessage(chat);

        expect((await forwardToGroup(id, groupId)).expiresAfterSec).toBe(300);
    });

    test('a timed message is refused', async () => {
        const { id } = await receiveMessage(chat, { expiresAfterSec: 30 });

        await expect(forwardToGroup(id)).rejects.toMatchObject(UNFORWARDABLE);
    });

    test('a message under an untrusted key is refused', async () => {
        const { id } = await receiveMessage(chat, { sender: createPeer(chat.session, chat.peer.address) });

        await expect(forwardToGroup(id)).rejects.toMatchObject(UNFORWARDABLE);
    });

    test('a deleted message is refused', async () => {
        const { id } = await receiveMessage(chat);
        await deleteMessage(chat.session, id, 'me');

        await expect(forwardToGroup(id)).rejects.toMatchObject(UNFORWARDABLE);
    });
});

describe('listForwardTargets', () => {
    async function listTargetIds(searchText = '') {
        return (await listForwardTargets(chat.session, searchText)).map(target => target.id);
    }

    test('searchText selects chats by name', async () => {
        await receiveMessage(chat);
        await storeGroup();

        expect(await listTargetIds('MAR')).toEqual([chat.conversationId]);
    });

    test('the chat with a blocked peer is omitted', async () => {
        await receiveMessage(chat);

        await blockAddress(chat.session, chat.peer.address);

        expect(await listTargetIds()).toEqual([]);
    });

    test.each([{ isRequest: true }, { state: 'left' }])('a group with %j is omitted', async fields => {
        await storeGroup(fields);

        expect(await listTargetIds()).toEqual([]);
    });
});
