import { randomBytes } from 'node:crypto';

import { createDraft } from '~/global/compose/draft';
import { createDraftHandle, saveDraft } from '~/global/compose/drafts';

import { computeSha256, exportAndParse } from '../../../../tests/support/exports';
import { countTemporaryFiles, createEncryptedFile } from '../../../../tests/support/files';
import { storeMail } from '../../../../tests/support/mailEntities';
import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { exportCategory } from '../exportCategory';

let session;
beforeEach(async () => {
    session = await openOfflineSession();
    // An export first completes the initial sync, and this session has no server.
    jest.spyOn(session.sync, 'fetchChanges').mockResolvedValue();
});
afterEach(closeOfflineSessions);

async function exportOneMail(options) {
    await storeMail(session, options);
    const [message] = await exportAndParse(session, 'mail');
    return message;
}

test('a draft is exported in the folder drafts', async () => {
    await saveDraft(session, createDraftHandle(session), createDraft({ text: 'Not finished' }));

    const [message] = await exportAndParse(session, 'mail');

    expect([message.headers['X-Letterlock-Folder'], message.parts[0].text]).toEqual(['drafts', 'Not finished']);
});

test('a cancelled export deactivates keepAwake', async () => {
    const deactivate = jest.spyOn(session.services.keepAwake, 'deactivate');
    await storeMail(session, {});

    await expect(exportCategory(session, 'mail', { signal: AbortSignal.abort() })).rejects.toThrow();

    expect(deactivate).toHaveBeenCalledWith('export/mail');
});

test('a body line that starts with "From " neither splits nor changes the message', async () => {
    const text = 'Hello,\n\nFrom here on it is uphill.\r\n>From a quote\n';
    await storeMail(session, { content: { text } });
    await storeMail(session, { content: { text: 'Second' } });

    const messages = await exportAndParse(session, 'mail');

    expect(messages.map(message => message.parts[0].text)).toEqual([text, 'Second']);
});

test.each([
    ['plain', 'Lease, final version'],
    ['long non-ASCII', '契約書の最終版 🏔️ '.repeat(40).trim()],
    ['header-injecting', 'Hello\nBcc: eve@example.com'],
    ['encoded-word-like', '=?utf-8?B?eA==?='],
])('a %s subject is read back unchanged', async (_, subject) => {
    const message = await exportOneMail({ content: { subject } });

    expect(message.headers.Subject).toBe(subject);
});

test.each(['Okafor, Mara "M" \\ Jr.', 'Александра Константиновна Преображенская'])(
    'the name %s is read back unchanged',
    async name => {
        const message = await exportOneMail({ content: { from: { name, address: 'mara@example.com' } } });

        expect(message.senderName).toBe(name);
    },
);

test('date, threading, original headers, folder and flags are kept', async () => {
    const content = {
        sentAt: '2026-03-02T08:15:00Z',
        messageId: 'b@example.com',
        inReplyTo: 'a@example.com',
        headers: [['List-Id', '<walks.example.com>']],
    };

    const message = await exportOneMail({ content, folder: 'archive', read: true, starred: true });

    expect(message.headers).toMatchObject({
        Date: 'Mon, 02 Mar 2026 08:15:00 +0000',
        'Message-ID': '<b@example.com>',
        'In-Reply-To': '<a@example.com>',
        'List-Id': '<walks.example.com>',
        'X-Letterlock-Folder': 'archive',
        Status: 'RO',
        'X-Status': 'F',
    });
});

test('an attachment of several chunks is read back byte for byte under its name', async () => {
    const bytes = randomBytes(2.5 * 2 ** 20);
    const attachment = await createEncryptedFile(session, { fileName: "Zoë's lease; (2).pdf", bytes });

    const message = await exportOneMail({ content: { attachments: [attachment] } });

    expect(message.parts[1]).toMatchObject({ fileName: "Zoë's lease; (2).pdf", sha256: computeSha256(bytes) });
});

test('HTML keeps its text alternative and its inline image', async () => {
    const image = await createEncryptedFile(session, { fileName: 'map.png', contentType: 'image/png' });
    const content = { text: 'Map', html: '<img src="cid:map">', attachments: [{ ...image, contentId: 'map' }] };

    const message = await exportOneMail({ content });

    expect(message.parts).toMatchObject([
        { contentType: 'text/plain', text: 'Map' },
        { contentType: 'text/html', text: '<img src="cid:map">' },
        { contentType: 'image/png', contentId: '<map>', disposition: 'inline' },
    ]);
});

test('unreadable mail and a damaged attachment are counted and do not stop the export', async () => {
    const attachment = { ...(await createEncryptedFile(session)), fileKey: randomBytes(32).toString('base64') };
    await storeMail(session, { encBody: 'AQID' });
    await storeMail(session, { content: { attachments: [attachment] } });

    expect(await exportCategory(session, 'mail')).toMatchObject({
        skippedCount: 2,
        files: [{ fileName: 'letterlock-mail.mbox' }],
    });
});

test('progress is reported after each message', async () => {
    await storeMail(session);
    await storeMail(session);
    const onProgress = jest.fn();

    await exportCategory(session, 'mail', { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('a cancelled export leaves no file', async () => {
    await storeMail(session);
    await storeMail(session);
    const controller = new AbortController();

    const exporting = exportCategory(session, 'mail', { signal: controller.signal, onProgress: () => controller.abort() });

    await expect(exporting).rejects.toMatchObject({ code: 'transfer_cancelled' });
    expect(countTemporaryFiles(session)).toBe(0);
});

test('an empty mailbox gives no file', async () => {
    expect(await exportCategory(session, 'mail')).toEqual({ files: [], skippedCount: 0 });
});
