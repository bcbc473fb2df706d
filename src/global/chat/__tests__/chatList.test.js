import { countUnreadChats, listChats, setChatPinned } from '~/global/chat/chatList';
import { MAX_TEXT_LENGTH } from '~/global/chat/content';
import { deleteChat } from '~/global/chat/deletion';
import { getChatDraft, saveChatDraft } from '~/global/chat/drafts';
import { getMessage } from '~/global/chat/messages';
import { markMessagesRead } from '~/global/chat/receipts';
import { sendMessage } from '~/global/chat/sending';
import { blockAddress } from '~/global/contacts/blocking';
import { setConversationMuted } from '~/global/conversations/conversations';

import {
    buildDirectConversationEntity,
    createPeer,
    openOfflineChat,
    receiveMessage,
} from '../../../../tests/support/chatEntities';
import { closeOfflineSessions, restartOfflineSession, storeEntities } from '../../../../tests/support/offlineSession';

let chat;
let session;
let conversationId;

beforeEach(async () => {
    chat = await openOfflineChat();
    ({ session, conversationId } = chat);
});

afterEach(closeOfflineSessions);

describe('list', () => {
    test('a chat without messages is not listed', async () => {
        expect((await listChats(session)).chats).toEqual([]);
    });

    test('a chat has its last message and unread count', async () => {
        await receiveMessage(chat, { position: 2, text: 'Second' });
        await receiveMessage(chat, { position: 1, text: 'First' });

        expect((await listChats(session)).chats).toMatchObject([{ lastMessage: { text: 'Second' }, unreadCount: 2 }]);
    });

    test('a pinned chat stays above a more recent one', async () => {
        const newerConversation = buildDirectConversationEntity(session, createPeer(session, 'jonas@letterlock.test'));
        await storeEntities(session, 'conversation', [newerConversation]);
        await receiveMessage(chat);
        await sendMessage(session, { conversationId: newerConversation.id, text: 'Newer' });

        await setChatPinned(session, conversationId, true);

        expect((await listChats(session)).chats.map(({ id }) => id)).toEqual([conversationId, newerConversation.id]);
    });

    test.each([
        [false, 1],
        [true, 0],
    ])('with isMuted %s an unread chat adds %i to the badge', async (isMuted, expectedCount) => {
        await receiveMessage(chat);

        await setConversationMuted(session, conversationId, isMuted);

        expect(await countUnreadChats(session)).toBe(expectedCount);
    });

    async function receiveRequest() {
        const peer = createPeer(session, 'priya@letterlock.test');
        const conversation = { ...buildDirectConversationEntity(session, peer), isRequest: true };
        await storeEntities(session, 'conversation', [conversation]);
        await receiveMessage({ session, peer, conversationId: conversation.id });
        return peer;
    }

    test('an unread request adds to the badge', async () => {
        await receiveRequest();

        expect(await countUnreadChats(session)).toBe(1);
    });

    test('an unread request from a blocked address does not add to the badge', async () => {
        const { address } = await receiveRequest();

        await blockAddress(session, address);

        expect(await countUnreadChats(session)).toBe(0);
    });

    test('a timed message above the visible range stays unread, with its timer stopped', async () => {
        const { id } = await receiveMessage(chat, { position: 1, expiresAfterSec: 30 });
        await receiveMessage(chat, { position: 2 });

        await markMessagesRead(session, { conversationId, fromPosition: 2, throughPosition: 2 });

        expect(await getMessage(session, id)).toMatchObject({ isUnread: true, expiresAt: null });
    });

    test('deleting a chat discards its queued messages', async () => {
        const messageId = await sendMessage(session, { conversationId, text: 'Queued' });

        await deleteChat(session, conversationId);

        expect(session.outbox.getEntry(messageId)).toBeNull();
    });
});

describe('unsent text', () => {
    test('a draft survives a restart', async () => {
        await saveChatDraft(session, conversationId, 'Half a sentence');

        expect(await getChatDraft(await restartOfflineSession(session), conversationId)).toBe('Half a sentence');
    });

    test.each([
        ['chat_text_empty', ' \n'],
        ['chat_text_too_long', 'a'.repeat(MAX_TEXT_LENGTH + 1)],
    ])('sending invalid text fails with %s', async (code, text) => {
        await expect(sendMessage(session, { conversationId, text })).rejects.toMatchObject({ code });
    });
});
