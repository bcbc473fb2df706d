import { MESSAGE_PURPOSE } from '~/global/chat/content';
import { sealRevision } from '~/global/chat/revisions';

import { closeOfflineSessions, openOfflineSession, storeEntities } from './offlineSession';

const CREATED_AT = '2026-01-01T00:00:00Z';

/** Creates another account, with the members of a session that signing needs. */
export function createPeer({ cipher }, address) {
    return { cipher, address, accountId: cipher.createId(), keyring: cipher.createKeyring(cipher.createKey()) };
}

function buildConversationEntity(session, type, peers) {
    const members = [session, ...peers].map(({ address, accountId, keyring: { identity } }) => ({
        address,
        accountId,
        publicKey: identity.publicKey,
        signingPublicKey: identity.signingPublicKey,
        role: 'member',
        joinedAt: CREATED_AT,
    }));
    const groupFields = { joinPolicy: null, profile: null, invite: null };
    return {
        id: session.cipher.createId(),
        type,
        state: 'active',
        isRequest: false,
        clearedPosition: 0,
        createdAt: CREATED_AT,
        members,
        ...groupFields,
    };
}

export function buildDirectConversationEntity(session, peer) {
    return buildConversationEntity(session, 'direct', [peer]);
}

/** Builds an unnamed group of the session's account and `memberCount - 1` new peers. */
export function buildGroupEntity(session, memberCount) {
    const peers = Array.from({ length: memberCount - 1 }, (_, index) => createPeer(session, `peer${index}@letterlock.test`));
    return buildConversationEntity(session, 'group', peers);
}

/** Opens a session that needs no server and has one direct conversation. Returns `{session, peer, conversationId}`. */
export async function openOfflineChat(serviceOptions) {
    const session = await openOfflineSession(serviceOptions);
    const peer = createPeer(session, 'mara@letterlock.test');
    const conversation = buildDirectConversationEntity(session, peer);
    await storeEntities(session, 'conversation', [conversation]);
    return { session, peer, conversationId: conversation.id };
}

/** Registers the Jest hooks that open an offline chat for each test, and returns the object that holds the current one. */
export function setUpOfflineChat() {
    const chat = {};
    beforeEach(async () => {
        Object.assign(chat, await openOfflineChat());
    });
    afterEach(closeOfflineSessions);
    return chat;
}

/** Builds the `chatMessage` entity for a message from `sender`, plus its `sessionKey`. `content` overrides signed fields. */
export async function buildMessageEntity({ session, peer, conversationId }, options = {}) {
    const { sender = peer, position = 1, kind = 'text', text = 'Hello', expiresAfterSec = null, content } = options;
    const { cipher } = session;
    const { identity } = sender.keyring;
    const id = cipher.createId();
    const metadata = { conversationId, senderAddress: sender.address, kind, expiresAfterSec, viewOnce: false };
    const { envelopeId, encBody, sessionKey } = cipher.sealEnvelope({
        purpose: MESSAGE_PURPOSE,
        content: { messageId: id, ...metadata, text, files: [], replyToId: null, ...content },
        identity,
    });
    const { publicKey } = session.keyring.identity;
    const wrappedKey = await cipher.wrapKey({ publicKey, purpose: MESSAGE_PURPOSE, id: envelopeId, key: sessionKey });
    return {
        ...metadata,
        id,
        position,
        envelopeId,
        encBody,
        senderId: sender.accountId,
        senderPublicKey: identity.publicKey,
        senderSigningPublicKey: identity.signingPublicKey,
        payloads: { [session.accountId]: wrappedKey },
        sentAt: new Date().toISOString(),
        sessionKey: cipher.encodeBase64(sessionKey),
    };
}

/** Builds a message entity, stores it as sync would, and returns it. */
export async function receiveMessage(chat, options) {
    const entity = await buildMessageEntity(chat, options);
    await storeEntities(chat.session, 'chatMessage', [entity]);
    return entity;
}

export function buildReactionEntity(author, messageEntity, fields) {
    return {
        id: author.cipher.createId(),
        messageId: messageEntity.id,
        authorAddress: author.address,
        authorPublicKey: author.keyring.identity.publicKey,
        authorSigningPublicKey: author.keyring.identity.signingPublicKey,
        encEmoji: sealRevision(author, messageEntity, { purpose: 'chat-reaction', fields }),
        revisionNumber: fields.revisionNumber,
    };
}

export function buildEditedEntity(author, messageEntity, fields) {
    const encEdit = sealRevision(author, messageEntity, { purpose: 'chat-edit', fields });
    return { ...messageEntity, encEdit, editRevisionNumber: fields.revisionNumber };
}
