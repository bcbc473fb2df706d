import { buildMailEntity, createSender, storeMail } from '../../../../tests/support/mailEntities';
import { closeOfflineSessions, openOfflineSession, storeEntities } from '../../../../tests/support/offlineSession';
import { countUnreadMail, getListedMailIds, listThreads, listThreadStates } from '../mailList';
import { getThread } from '../messages';

let session;

beforeEach(async () => {
    session = await openOfflineSession();
});

afterEach(closeOfflineSessions);

const ROOT = { messageId: 'root@example.com' };
const REPLY = { messageId: 'reply@example.com', references: ['root@example.com'] };

async function getThreadIds(mailId) {
    return (await getThread(session, mailId)).map(message => message.id);
}

async function listInbox(options) {
    const { rows } = await listThreads(session, { folder: 'inbox', limit: 50, ...options });
    return rows;
}

test('a thread is one row that shows its latest message', async () => {
    await storeMail(session, { content: ROOT });
    const replyId = await storeMail(session, { content: REPLY });

    expect(await listInbox()).toMatchObject([{ id: replyId, messageCount: 2 }]);
});

test('the same subject alone does not make a thread', async () => {
    await storeMail(session);
    await storeMail(session);

    expect(await listInbox()).toHaveLength(2);
});

test('a reply that syncs before its parent joins the same thread', async () => {
    const replyId = await storeMail(session, { content: REPLY, receivedAt: '2027-01-02T00:00:00Z' });
    const rootId = await storeMail(session, { content: ROOT, receivedAt: '2027-01-01T00:00:00Z' });

    expect(await getThreadIds(replyId)).toEqual([rootId, replyId]);
});

test('a message that links two threads merges them', async () => {
    await storeMail(session, { content: ROOT });
    await storeMail(session, { content: { messageId: 'last@example.com', inReplyTo: REPLY.messageId } });

    await storeMail(session, { content: REPLY });

    expect(await listInbox()).toMatchObject([{ messageCount: 3 }]);
});

test("a thread includes the user's own replies", async () => {
    const rootId = await storeMail(session, { content: ROOT });
    const sender = { address: session.address, identity: session.keyring.identity };
    const sentId = await storeMail(session, { sender, content: REPLY, folder: 'sent', deliveredTo: null });

    expect(await getThreadIds(rootId)).toEqual([rootId, sentId]);
});

test.each(['trash', 'spam'])('a thread leaves out its messages in %s', async folder => {
    const rootId = await storeMail(session, { content: ROOT });
    await storeMail(session, { content: REPLY, folder });

    expect(await getThreadIds(rootId)).toEqual([rootId]);
});

test('a thread is unread while an earlier message is', async () => {
    await storeMail(session, { content: ROOT, read: false });
    await storeMail(session, { content: REPLY, read: true });

    expect(await listInbox()).toMatchObject([{ isUnread: true }]);
});

test('the state of a thread is that of its list row', async () => {
    await storeMail(session, { content: ROOT, read: false });
    await storeMail(session, { content: REPLY, read: true });

    expect(await listInbox()).toMatchObject(await listThreadStates(session, { folder: 'inbox' }));
});

test('a row represents the messages of its thread in its folder', async () => {
    await storeMail(session, { content: ROOT, folder: 'archive' });
    const firstId = await storeMail(session, { content: REPLY });
    const secondId = await storeMail(session, { content: { inReplyTo: ROOT.messageId } });

    expect(await getListedMailIds(session, [secondId])).toEqual([firstId, secondId]);
});

test('the alias filter lists a thread whose latest message went to another address', async () => {
    const aliasId = session.cipher.createId();
    const aliasMailId = await storeMail(session, { content: ROOT, aliasId });
    await storeMail(session, { content: REPLY });

    expect(await listInbox({ aliasId })).toMatchObject([{ id: aliasMailId }]);
});

test('a page reports whether more threads follow', async () => {
    await storeMail(session);
    await storeMail(session);

    const pages = await Promise.all([1, 2].map(limit => listThreads(session, { folder: 'inbox', limit })));

    expect(pages.map(page => page.hasMore)).toEqual([true, false]);
});

test('unread mail is counted by folder', async () => {
    await storeMail(session);
    await storeMail(session, { read: true });
    await storeMail(session, { folder: 'spam' });

    expect(await countUnreadMail(session)).toEqual({ inbox: 1, spam: 1 });
});

test('the alias filter applies to the unread counts', async () => {
    const aliasId = session.cipher.createId();
    await storeMail(session);
    await storeMail(session, { aliasId, folder: 'archive' });

    expect(await countUnreadMail(session, aliasId)).toEqual({ archive: 1 });
});

test('a page starts at its offset', async () => {
    const olderId = await storeMail(session);
    await storeMail(session);

    expect(await listInbox({ offset: 1 })).toMatchObject([{ id: olderId }]);
});

test('an offset beyond the last thread gives the first page', async () => {
    const mailId = await storeMail(session);

    const page = await listThreads(session, { folder: 'inbox', offset: 50, limit: 50 });

    expect(page).toMatchObject({ offset: 0, rows: [{ id: mailId }] });
});

test('mail to two addresses of the account is one message that represents both copies', async () => {
    const copy = await buildMailEntity(session, { content: ROOT, read: true });
    const otherCopy = { ...copy, id: session.cipher.createId(), read: false };

    await storeEntities(session, 'mail', [copy, otherCopy]);

    expect(await getThread(session, copy.id)).toMatchObject([{ copyIds: [copy.id, otherCopy.id], isRead: false }]);
});

test("a repeated envelopeId does not hide another sender's message", async () => {
    const envelopeId = session.cipher.createId();
    const rootId = await storeMail(session, { content: ROOT, envelopeId });
    const replyId = await storeMail(session, { content: REPLY, envelopeId, sender: createSender(session) });

    expect(await getThreadIds(replyId)).toEqual([rootId, replyId]);
});
