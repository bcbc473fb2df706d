import { getChats } from '~/global/chat/chatList';
import { getMessage } from '~/global/chat/messages';
import { markMessagesRead } from '~/global/chat/receipts';
import { sendMessage } from '~/global/chat/sending';

import { openOfflineChat, receiveMessage } from '../../../../tests/support/chatEntities';
import { createSampleVoice, getStoredByteCount } from '../../../../tests/support/media';
import { closeOfflineSessions, restartOfflineSession, storeEntities } from '../../../../tests/support/offlineSession';
import { waitUntil } from '../../../../tests/support/waitUntil';

const TIMED_MESSAGE = { text: 'The door code is quokka', expiresAfterSec: 30 };

let chat;
beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    chat = await openOfflineChat();
});
afterEach(async () => {
    await closeOfflineSessions();
    jest.restoreAllMocks();
    jest.useRealTimers();
});

async function receiveAndRead(options = TIMED_MESSAGE) {
    const entity = await receiveMessage(chat, options);
    await markMessagesRead(chat.session, { conversationId: chat.conversationId });
    return entity;
}

async function waitForExpiry(messageId) {
    await jest.advanceTimersByTimeAsync(30_000);
    await waitUntil(async () => (await getMessage(chat.session, messageId)) === null);
}

async function restartAfter(durationMs) {
    await chat.session.close();
    jest.setSystemTime(Date.now() + durationMs);
    return restartOfflineSession(chat.session);
}

/** Sends a timed message that sync confirms while its outbox entry still waits for an acknowledgement. */
async function sendWithoutAcknowledgement() {
    const { session, conversationId } = chat;
    const id = await sendMessage(session, { conversationId, ...TIMED_MESSAGE });
    await storeEntities(session, 'chatMessage', [{ id, conversationId, position: 1, sentAt: new Date().toISOString() }]);
}

async function dumpDatabase({ database }) {
    const tables = await database.query("SELECT name FROM sqlite_master WHERE type = 'table'");
    return JSON.stringify(await Promise.all(tables.map(({ name }) => database.query(`SELECT * FROM ${name}`))));
}

test('an unread message does not expire', async () => {
    const { id } = await receiveMessage(chat, TIMED_MESSAGE);

    const session = await restartAfter(60_000);

    expect(await getMessage(session, id)).toMatchObject({ text: TIMED_MESSAGE.text, expiresAt: null });
});

test('a restart does not reset the timer', async () => {
    const { id } = await receiveAndRead();

    const session = await restartAfter(20_000);

    expect((await getMessage(session, id)).expiresAt).toBe(Date.now() + 10_000);
});

test('a message that expired while the app was closed is gone when the session opens', async () => {
    const { id } = await receiveAndRead();

    const session = await restartAfter(30_000);

    expect(await getMessage(session, id)).toBeNull();
});

test('expired text is in no table', async () => {
    const { id } = await receiveAndRead();
    expect(await dumpDatabase(chat.session)).toContain('quokka');

    await waitForExpiry(id);

    expect(await dumpDatabase(chat.session)).not.toContain('quokka');
});

test('an expired message leaves the list preview', async () => {
    await waitForExpiry((await receiveAndRead()).id);

    expect(await getChats(chat.session)).toMatchObject([{ lastMessage: null }]);
});

test('an expired message leaves the reply that quotes it', async () => {
    const { id } = await receiveAndRead();
    const reply = await receiveMessage(chat, { position: 2, content: { replyToId: id } });

    await waitForExpiry(id);

    expect(await getMessage(chat.session, reply.id)).toMatchObject({ replyToId: id, quote: null });
});

test('the files of an expired message are deleted', async () => {
    const files = [await createSampleVoice(chat.session, 1000)];
    await receiveAndRead({ ...TIMED_MESSAGE, kind: 'voice', content: { files } });

    const session = await restartAfter(30_000);

    expect(await getStoredByteCount(session)).toBe(0);
});

test('a repeated change does not restore an expired message', async () => {
    const entity = await receiveAndRead();
    await waitForExpiry(entity.id);

    await storeEntities(chat.session, 'chatMessage', [entity]);

    expect(await getMessage(chat.session, entity.id)).toBeNull();
});

test('the files of an expired message are deleted before the deletion of its row is committed', async () => {
    const { events, services } = chat.session;
    const files = [await createSampleVoice(chat.session, 1000)];
    const { id } = await receiveAndRead({ ...TIMED_MESSAGE, kind: 'voice', content: { files } });
    const removeFile = jest.spyOn(services.fileSystem, 'remove');
    const removalCountAtCommit = new Promise(resolve =>
        events.on('chat:removed', () => resolve(removeFile.mock.calls.length)),
    );

    await waitForExpiry(id);

    expect(await removalCountAtCommit).toBe(1);
});

test('an expired message leaves the outbox', async () => {
    await sendWithoutAcknowledgement();

    const session = await restartAfter(30_000);

    expect(session.outbox.getEntries()).not.toContainEqual(expect.objectContaining({ type: 'chat.send' }));
});

test('a failed deletion is retried', async () => {
    const { id } = await receiveAndRead();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(chat.session.database, 'runTransaction').mockRejectedValueOnce(new Error('Disk full'));
    await jest.advanceTimersByTimeAsync(30_000);
    await waitUntil(() => warn.mock.calls.length > 0);

    await waitForExpiry(id);

    expect(await dumpDatabase(chat.session)).not.toContain('quokka');
});
