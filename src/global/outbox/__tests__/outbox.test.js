import { ApiError, createDeviceStorageError } from '~/global/errors';
import { getAccountDirectories } from '~/global/session/accountStorage';

import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { waitUntil } from '../../../../tests/support/waitUntil';
import { createOutbox } from '../outbox';

const NETWORK_ERROR = new ApiError({ code: 'network_unreachable', message: 'No response' });
const QUOTA_ERROR = new ApiError({ code: 'storage_full', message: 'Quota exceeded', status: 402 });
const DISK_ERROR = new Error('database or disk is full');
const LARGE_TEXT = 'x'.repeat(10_000);

let session;
let outbox;
let handler;

async function openOutbox() {
    outbox = await createOutbox(session, { note: handler });
}

function enqueueNote(text, options) {
    return outbox.enqueue({ type: 'note', queue: 'notes', payload: { text }, ...options });
}

function getSentTexts() {
    return handler.send.mock.calls.map(([, entry]) => entry.payload.text);
}

function getPayloadDirectory() {
    return `${getAccountDirectories(session.services.fileSystem).documents}/outbox`;
}

async function sendEntries() {
    outbox.resume();
    await outbox.flush();
}

beforeEach(async () => {
    session = await openOfflineSession();
    handler = { apply: jest.fn(), send: jest.fn(), revert: jest.fn() };
    await openOutbox();
});

afterEach(async () => {
    await outbox.close();
    await closeOfflineSessions();
});

test('entries of one queue keep their order across a restart', async () => {
    await Promise.all(['first', 'second', 'third'].map(text => enqueueNote(text)));
    await openOutbox();

    await sendEntries();

    expect(getSentTexts()).toEqual(['first', 'second', 'third']);
});

test('a sent entry is not sent again after a restart', async () => {
    await enqueueNote('once');
    await sendEntries();
    await openOutbox();

    await sendEntries();

    expect(getSentTexts()).toEqual(['once']);
});

test('a large payload survives a restart', async () => {
    const text = 'x'.repeat(3_000_000);
    const id = await enqueueNote(text);

    await openOutbox();

    expect(outbox.getEntry(id).payload.text).toBe(text);
});

test('a large payload stays out of the key-value store', async () => {
    const id = await enqueueNote('x'.repeat(3_000_000));

    const record = await session.services.keyValueStore.getItem(`outbox/${id}`);

    expect(record.length).toBeLessThan(1000);
});

test('a stored entry holds no plaintext', async () => {
    const id = await enqueueNote('secret marker');

    const record = await session.services.keyValueStore.getItem(`outbox/${id}`);

    expect(Buffer.from(record, 'base64').toString()).not.toContain('secret marker');
});

test('a corrupt entry does not prevent loading the others', async () => {
    const corruptId = await enqueueNote('corrupt');
    await enqueueNote('intact');
    await session.services.keyValueStore.setItem(`outbox/${corruptId}`, 'AAAA');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await openOutbox();

    expect(outbox.getEntries().map(entry => entry.payload.text)).toEqual(['intact']);
});

test('an entry that cannot be stored has no local effect', async () => {
    jest.spyOn(session.services.keyValueStore, 'setItem').mockRejectedValueOnce(DISK_ERROR);

    await expect(enqueueNote('lost')).rejects.toThrow();

    expect(handler.apply).not.toHaveBeenCalled();
});

test('a missing payload file does not prevent loading the other entries', async () => {
    await enqueueNote(LARGE_TEXT);
    await enqueueNote('intact');
    await session.services.fileSystem.remove(getPayloadDirectory());
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await openOutbox();

    expect(outbox.getEntries().map(entry => entry.payload.text)).toEqual(['intact']);
});

test.each([
    ['keyValueStore', 'setItem'],
    ['fileSystem', 'writeText'],
])('a full disk in %s.%s is reported as device_storage_failed', async (serviceName, methodName) => {
    jest.spyOn(session.services[serviceName], methodName).mockRejectedValueOnce(DISK_ERROR);

    await expect(enqueueNote(LARGE_TEXT)).rejects.toMatchObject({ code: 'device_storage_failed' });
});

test('an entry that cannot be stored leaves no payload file', async () => {
    jest.spyOn(session.services.keyValueStore, 'setItem').mockRejectedValueOnce(DISK_ERROR);

    await expect(enqueueNote(LARGE_TEXT)).rejects.toThrow();

    expect(await session.services.fileSystem.listFiles(getPayloadDirectory())).toEqual([]);
});

test('an entry whose local effect fails is not sent and supersedes nothing', async () => {
    await enqueueNote('accepted', { replaceKey: 'draft' });
    handler.apply.mockRejectedValueOnce(createDeviceStorageError(DISK_ERROR));
    await expect(enqueueNote('refused', { replaceKey: 'draft' })).rejects.toThrow();

    await sendEntries();

    expect(getSentTexts()).toEqual(['accepted']);
});

test('a full disk during an attempt leaves the entry queued', async () => {
    handler.send.mockRejectedValue(createDeviceStorageError(DISK_ERROR));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const id = await enqueueNote('retried later');

    await sendEntries();

    expect(outbox.getEntry(id).state).toBe('queued');
});

test('a transient error is retried before later entries of its queue', async () => {
    handler.send.mockRejectedValueOnce(NETWORK_ERROR);
    await enqueueNote('first');
    await enqueueNote('second');

    outbox.resume();
    await waitUntil(() => outbox.getEntries().length === 0);

    expect(getSentTexts()).toEqual(['first', 'first', 'second']);
});

test('a slow queue does not delay another', async () => {
    handler.send.mockImplementationOnce(
        (_session, _entry, { signal }) => new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
    );
    await enqueueNote('slow', { queue: 'uploads' });
    const fastId = await enqueueNote('fast');

    outbox.resume();
    await waitUntil(() => outbox.getEntry(fastId) === null);

    expect(outbox.getEntries()).toMatchObject([{ payload: { text: 'slow' }, state: 'sending' }]);
});

test('a permanent error keeps the entry and does not block its queue', async () => {
    handler.send.mockRejectedValueOnce(QUOTA_ERROR);
    await enqueueNote('refused');
    await enqueueNote('accepted');

    await sendEntries();

    expect(outbox.getEntries()).toMatchObject([
        { payload: { text: 'refused' }, state: 'failed', error: { code: 'storage_full' } },
    ]);
});

test('retry sends a failed entry again', async () => {
    handler.send.mockRejectedValueOnce(QUOTA_ERROR);
    const id = await enqueueNote('retried');
    await sendEntries();

    await outbox.retry(id);
    await outbox.flush();

    expect(getSentTexts()).toEqual(['retried', 'retried']);
});

test('a delayed entry can be cancelled', async () => {
    const id = await enqueueNote('undone', { delayMs: 60_000 });
    await sendEntries();

    const isCancelled = await outbox.cancel(id);

    expect({ isCancelled, sentTexts: getSentTexts() }).toEqual({ isCancelled: true, sentTexts: [] });
});

test('endDelays starts sending a delayed entry without a timer', async () => {
    outbox.resume();
    const id = await enqueueNote('delayed', { delayMs: 60_000 });

    await outbox.endDelays();

    expect(outbox.getEntry(id).state).toBe('sending');
});

test('an entry that is enqueued in the background is not delayed', async () => {
    session.services.appState.setState('background');
    await enqueueNote('immediate', { delayMs: 60_000 });

    await sendEntries();

    expect(getSentTexts()).toEqual(['immediate']);
});

test('an entry that the server may have received cannot be cancelled after a restart', async () => {
    handler.send.mockRejectedValue(NETWORK_ERROR);
    const id = await enqueueNote('response lost');
    await sendEntries();
    await outbox.close();
    await openOutbox();

    expect(await outbox.cancel(id)).toBe(false);
});

test('discard reverts the local effect', async () => {
    const id = await enqueueNote('discarded');

    await outbox.discard(id);

    expect(handler.revert).toHaveBeenCalledTimes(1);
});

test('an entry supersedes an unsent one with the same replaceKey', async () => {
    await enqueueNote('old', { replaceKey: 'draft' });
    await enqueueNote('new', { replaceKey: 'draft' });

    await sendEntries();

    expect(getSentTexts()).toEqual(['new']);
});
