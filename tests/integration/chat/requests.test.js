import { listChats } from '~/global/chat/chatList';
import { markMessagesRead } from '~/global/chat/receipts';
import { acceptChatRequest, declineChatRequest, openDirectChat } from '~/global/chat/requests';
import { getBlockedPeople, getPerson } from '~/global/contacts/people';
import { addMembers, promoteMember, removeMember } from '~/global/groups/groups';

import { createDirectChat, listSentMessages, sendText, synchronizeChats } from '../../support/chat';
import { signInDevice, signUpDevice } from '../../support/devices';
import { createTestGroup, fetchConversation, signUpDevices } from '../../support/groups';

let stranger;
let groupCreator;
let recipient;
let conversationId;

beforeAll(async () => {
    [stranger, groupCreator] = await signUpDevices(2);
});

beforeEach(async () => {
    recipient = await signUpDevice();
});

describe('a direct request', () => {
    beforeEach(async () => {
        conversationId = await createDirectChat(stranger, recipient);
    });

    async function fetchDeliveryState() {
        await synchronizeChats(recipient, stranger);
        const [message] = await listSentMessages(stranger, conversationId);
        return message.deliveryState;
    }

    test('is listed apart from the accepted chats', async () => {
        expect(await listChats(recipient.session)).toMatchObject({ chats: [], requests: [{ title: stranger.username }] });
    });

    test('does not report a read to its sender', async () => {
        await markMessagesRead(recipient.session, { conversationId });

        expect(await fetchDeliveryState()).toBe('delivered');
    });

    test('reports an earlier read once it is accepted', async () => {
        await markMessagesRead(recipient.session, { conversationId });
        await synchronizeChats(recipient);

        await acceptChatRequest(recipient.session, conversationId);

        expect(await fetchDeliveryState()).toBe('read');
    });

    test('makes its sender a contact once it is accepted', async () => {
        await acceptChatRequest(recipient.session, conversationId);

        expect((await getPerson(recipient.session, stranger.address)).isContact).toBe(true);
    });

    test('that is accepted offline is accepted on other devices', async () => {
        recipient.goOffline();

        await acceptChatRequest(recipient.session, conversationId);
        await recipient.goOnline();
        await synchronizeChats(recipient);

        expect((await fetchConversation(await signInDevice(recipient), conversationId)).isRequest).toBe(false);
    });

    test('stays pending when the user opens a chat with its sender', async () => {
        await openDirectChat(recipient.session, stranger.address);

        expect((await listChats(recipient.session)).requests).toMatchObject([{ id: conversationId }]);
    });

    describe('that is deleted before the user opens a chat with its sender', () => {
        beforeEach(async () => {
            await declineChatRequest(recipient.session, conversationId);
            await openDirectChat(recipient.session, stranger.address);
            await synchronizeChats(recipient);
        });

        test('is accepted on other devices', async () => {
            expect((await fetchConversation(await signInDevice(recipient), conversationId)).isRequest).toBe(false);
        });

        test('does not make its sender a contact', async () => {
            expect((await getPerson(recipient.session, stranger.address)).isContact).toBe(false);
        });
    });
});

describe('a group request', () => {
    beforeEach(async () => {
        conversationId = await createTestGroup(groupCreator, stranger);
        await promoteMember(groupCreator.session, conversationId, stranger.accountId);
        await acceptChatRequest(stranger.session, conversationId);
        await synchronizeChats(stranger);
        await addMembers(stranger.session, conversationId, [recipient.address]);
        await sendText(stranger, conversationId, 'Welcome');
        await synchronizeChats(recipient);
    });

    function blockRequester() {
        return declineChatRequest(recipient.session, conversationId, { blocksRequester: true });
    }

    test('that is declined ends the membership', async () => {
        await declineChatRequest(recipient.session, conversationId);

        expect((await fetchConversation(recipient, conversationId)).state).toBe('left');
    });

    test('blocks only the admin who added the user', async () => {
        await blockRequester();

        expect(await getBlockedPeople(recipient.session)).toMatchObject([{ address: stranger.address }]);
    });

    test('stays listed if it cannot be declined offline', async () => {
        recipient.goOffline();

        await expect(blockRequester()).rejects.toMatchObject({ code: 'network_unreachable' });

        expect((await listChats(recipient.session)).requests).toMatchObject([{ id: conversationId }]);
    });

    test('does not become an accepted chat when the user is removed', async () => {
        await removeMember(stranger.session, conversationId, recipient.accountId);
        await synchronizeChats(recipient);

        expect((await listChats(recipient.session)).chats).toEqual([]);
    });
});
