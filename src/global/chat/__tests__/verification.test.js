import { getMessage } from '~/global/chat/messages';
import { markMessagesRead } from '~/global/chat/receipts';
import { searchChats } from '~/global/chat/search';
import { getConversation } from '~/global/conversations/conversations';
import { encryptFile } from '~/global/files/encryption';
import { hasLocalFile } from '~/global/files/localFiles';
import { createTemporaryFile } from '~/global/files/temporaryFiles';
import { acceptKeyChange } from '~/global/trust/keyPins';

import {
    buildDirectConversationEntity,
    buildEditedEntity,
    buildMessageEntity,
    buildReactionEntity,
    createPeer,
    receiveMessage,
    setUpOfflineChat,
} from '../../../../tests/support/chatEntities';
import { storeEntities } from '../../../../tests/support/offlineSession';

const UNREADABLE = { contentState: 'unreadable', text: '' };
const UNTRUSTED = { contentState: 'untrusted', text: '' };

const chat = setUpOfflineChat();

async function storeMessages(...entities) {
    await storeEntities(chat.session, 'chatMessage', entities);
    return getMessage(chat.session, entities.at(-1).id);
}

describe('messages', () => {
    test.each([
        ['sender', { senderAddress: 'robin@letterlock.test' }],
        ['id', { id: 'replayed' }],
        ['conversation', { conversationId: 'another' }],
        ['timer', { expiresAfterSec: 30 }],
        ['ciphertext', { encBody: 'AAAA' }],
    ])('a message whose %s the server changed is unreadable', async (fieldName, changedFields) => {
        const entity = await buildMessageEntity(chat);

        expect(await storeMessages({ ...entity, ...changedFields })).toMatchObject(UNREADABLE);
    });

    test.each([{ text: 42 }, { files: 'none' }, { files: [{}] }, { replyToId: {} }])(
        'signed content with %j is unreadable',
        async content => {
            expect(await storeMessages(await buildMessageEntity(chat, { content }))).toMatchObject(UNREADABLE);
        },
    );

    test.each(['mara@letterlock.test', 'robin@letterlock.test'])(
        'a message from %s under another key is hidden',
        async address => {
            const entity = await buildMessageEntity(chat, { sender: createPeer(chat.session, address) });

            expect(await storeMessages(entity)).toMatchObject(UNTRUSTED);
        },
    );

    test('another spelling of a pinned address does not bypass its pin', async () => {
        const sender = createPeer(chat.session, 'Mara@letterlock.test');
        const entity = await buildMessageEntity(chat, { sender, content: { senderAddress: chat.peer.address } });

        expect(await storeMessages(entity)).toMatchObject(UNTRUSTED);
    });

    test('a hidden timed message stays unread', async () => {
        const sender = createPeer(chat.session, chat.peer.address);
        const { id } = await storeMessages(await buildMessageEntity(chat, { sender, expiresAfterSec: 30 }));

        await markMessagesRead(chat.session, { conversationId: chat.conversationId });

        expect(await getMessage(chat.session, id)).toMatchObject({ isUnread: true, expiresAt: null });
    });

    test('search does not reveal a hidden message', async () => {
        await receiveMessage(chat, { sender: createPeer(chat.session, chat.peer.address), text: 'Forged' });

        expect((await searchChats(chat.session, { searchText: 'forged', limit: 10 })).matches).toEqual([]);
    });

    test('accepting the changed key shows the hidden message', async () => {
        const { id } = await receiveMessage(chat, { sender: createPeer(chat.session, chat.peer.address), text: 'New key' });

        await acceptKeyChange(chat.session, chat.peer.address);

        expect(await getMessage(chat.session, id)).toMatchObject({ contentState: 'readable', text: 'New key' });
    });

    test('a message from a third address is unreadable in a direct chat', async () => {
        const entity = await buildMessageEntity(chat, { sender: createPeer(chat.session, 'outsider@letterlock.test') });

        expect(await storeMessages(entity)).toMatchObject(UNREADABLE);
    });

    describe('a direct chat whose peer was deleted before the first sync', () => {
        let peer;
        let conversation;

        beforeEach(async () => {
            peer = createPeer(chat.session, 'jonas@letterlock.test');
            conversation = buildDirectConversationEntity(chat.session, peer);
            const members = conversation.members.filter(member => member.address !== peer.address);
            await storeEntities(chat.session, 'conversation', [{ ...conversation, members }]);
        });

        test("shows the peer's message", async () => {
            const { id } = await receiveMessage({ ...chat, peer, conversationId: conversation.id }, { text: 'Goodbye' });

            expect(await getMessage(chat.session, id)).toMatchObject({ contentState: 'readable', text: 'Goodbye' });
        });

        // The chat shows any sender's messages, which would pass as those of a peer that it names.
        test('names nobody when the server lists a peer later', async () => {
            await storeEntities(chat.session, 'conversation', [conversation]);

            expect(await getConversation(chat.session, conversation.id)).toMatchObject({ peer: null, title: null });
        });
    });

    test('a message that arrives before its conversation is kept', async () => {
        const peer = createPeer(chat.session, 'jonas@letterlock.test');
        const conversation = buildDirectConversationEntity(chat.session, peer);
        const { id } = await receiveMessage(
            { session: chat.session, peer, conversationId: conversation.id },
            { text: 'Early' },
        );

        await storeEntities(chat.session, 'conversation', [conversation]);

        expect((await getMessage(chat.session, id)).text).toBe('Early');
    });

    test('a replay does not restore a message that was deleted for everyone', async () => {
        const entity = await buildMessageEntity(chat);

        expect(await storeMessages(entity, { ...entity, deleted: true }, entity)).toMatchObject({
            contentState: 'deleted',
            text: '',
        });
    });
});

describe('files', () => {
    async function receiveFile(reference) {
        const entity = await buildMessageEntity(chat, { content: { kind: 'file', files: [reference] } });
        await storeMessages({ ...entity, kind: 'file' });
        return entity;
    }

    test.each([
        [1, false],
        [2, true],
    ])('after deleting one of %i messages that reference a file, hasLocalFile is %s', async (messageCount, isKept) => {
        const temporaryFile = await createTemporaryFile(chat.session, {
            fileName: 'map.txt',
            contentType: 'text/plain',
            bytes: new Uint8Array(8),
        });
        const reference = await encryptFile(chat.session, temporaryFile);
        const [entity] = await Promise.all(Array.from({ length: messageCount }, () => receiveFile(reference)));

        await storeMessages({ ...entity, deleted: true });

        expect(await hasLocalFile(chat.session, reference.storageKey)).toBe(isKept);
    });
});

describe('edits', () => {
    test('an edit that the sender did not sign is ignored', async () => {
        const entity = await receiveMessage(chat, { text: 'Original' });
        const forgedEdit = buildEditedEntity(createPeer(chat.session, chat.peer.address), entity, {
            text: 'Forged',
            revisionNumber: 1,
        });

        expect((await storeMessages(forgedEdit)).text).toBe('Original');
    });

    test('an older edit cannot be replayed under a higher revision number', async () => {
        const entity = await receiveMessage(chat);
        const firstEdit = buildEditedEntity(chat.peer, entity, { text: 'First', revisionNumber: 1 });
        const secondEdit = buildEditedEntity(chat.peer, entity, { text: 'Second', revisionNumber: 2 });

        expect((await storeMessages(secondEdit, { ...firstEdit, editRevisionNumber: 3 })).text).toBe('Second');
    });
});

describe('reactions', () => {
    test('a reaction that arrives before its message is applied with the message', async () => {
        const entity = await buildMessageEntity(chat);
        await storeEntities(chat.session, 'reaction', [
            buildReactionEntity(chat.peer, entity, { emoji: '👍', revisionNumber: 1 }),
        ]);

        expect((await storeMessages(entity)).reactions).toMatchObject([{ emoji: '👍' }]);
    });

    test('a reaction under another key is hidden', async () => {
        const entity = await receiveMessage(chat);
        const forger = createPeer(chat.session, chat.peer.address);

        await storeEntities(chat.session, 'reaction', [
            buildReactionEntity(forger, entity, { emoji: '👍', revisionNumber: 1 }),
        ]);

        expect((await getMessage(chat.session, entity.id)).reactions).toEqual([]);
    });

    test('a replay does not restore a removed reaction', async () => {
        const entity = await receiveMessage(chat);
        const addition = buildReactionEntity(chat.peer, entity, { emoji: '👍', revisionNumber: 1 });
        const removal = buildReactionEntity(chat.peer, entity, { emoji: '', revisionNumber: 2 });

        await storeEntities(chat.session, 'reaction', [addition, removal, addition]);

        expect((await getMessage(chat.session, entity.id)).reactions).toEqual([]);
    });
});
