import { saveContact } from '~/global/contacts/contacts';
import { createTemporaryFile } from '~/global/files/temporaryFiles';

import { drawSamplePhoto } from '../../../../dev/fakes/sampleMedia';
import { editDraft, listDraftSubjects, openEditor } from '../../../../tests/support/compose';
import { countTemporaryFiles, readPlaintext } from '../../../../tests/support/files';
import { storeMail } from '../../../../tests/support/mailEntities';
import {
    closeOfflineSessions,
    openOfflineSession,
    restartOfflineSession,
    storeEntities,
} from '../../../../tests/support/offlineSession';
import { AUTOSAVE_DELAY_MS } from '../draftEditor';
import { listDraftRows } from '../draftRows';
import { getSavedDraft } from '../drafts';
import { getOutboxItems } from '../outboxItems';
import { undoSend } from '../queuedMail';
import { MAX_ATTACHMENT_BYTES } from '../sendChecks';

const PIXEL_PNG = Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
    'base64',
);
const to = [{ name: '', address: 'mara@letterlock.test' }];

let session;
let editor;

beforeEach(async () => {
    session = await openOfflineSession();
    editor = await openEditor(session);
});

afterEach(async () => {
    jest.useRealTimers();
    await editor.close();
    await closeOfflineSessions();
});

describe('saving', () => {
    test('continuous typing does not postpone the autosave', async () => {
        jest.useFakeTimers();
        editor.setFields({ subject: 'Ke' });
        await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);

        editor.setFields({ subject: 'Keys' });
        await jest.advanceTimersByTimeAsync(1);

        expect(await listDraftSubjects(session)).toEqual(['Keys']);
    });

    test('moving to the background saves at once', async () => {
        jest.useFakeTimers();
        editor.setFields({ subject: 'Keys' });

        session.services.appState.setState('background');
        await jest.advanceTimersByTimeAsync(0);

        expect(await listDraftSubjects(session)).toEqual(['Keys']);
    });

    test('a draft that was saved offline survives a restart', async () => {
        await editDraft(session, { subject: 'Keys' });

        expect(await listDraftSubjects(await restartOfflineSession(session))).toEqual(['Keys']);
    });

    test('closing the session saves an open editor', async () => {
        editor.setFields({ subject: 'Keys' });

        const restoredSession = await restartOfflineSession(session);

        expect(await listDraftSubjects(restoredSession)).toEqual(['Keys']);
    });

    test('an untouched prefilled mail is not saved', async () => {
        await editDraft(session, {}, { mailto: 'mailto:mara@example.com?subject=Keys' });

        expect(session.outbox.getEntries()).toEqual([]);
    });

    test('emptying a draft deletes it', async () => {
        const draftId = await editDraft(session, { subject: 'Keys' });

        await editDraft(session, { subject: '' }, { draftId });

        expect(await listDraftSubjects(session)).toEqual([]);
    });

    test('offline saves of one draft replace each other in the outbox', async () => {
        const draftId = await editDraft(session, { subject: 'One' });

        await editDraft(session, { subject: 'Two' }, { draftId });

        expect(session.outbox.getEntries()).toMatchObject([
            { payload: { baseRevisionId: null, draft: { subject: 'Two' } } },
        ]);
    });

    test('a failed save keeps the changes for the next one', async () => {
        jest.spyOn(session.services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('disk full'));
        editor.setFields({ subject: 'Keys' });
        await expect(editor.save()).rejects.toMatchObject({ code: 'draft_not_saved' });

        await editor.save();

        expect(await listDraftSubjects(session)).toEqual(['Keys']);
    });

    test('a reopened draft gives the editor no image', async () => {
        const draftId = await editDraft(session, { bodyHtml: '<p>Hi<img src="https://example.com/a.png"></p>' });

        expect((await getSavedDraft(session, draftId)).draft.bodyHtml).toBe('<p>Hi</p>');
    });

    test('a draft that cannot be decrypted is listed as unreadable', async () => {
        const entity = {
            id: session.cipher.createId(),
            revisionId: 'revision',
            encBody: 'AAAA',
            updatedAt: '2027-01-15T08:00:00Z',
        };

        await storeEntities(session, 'draft', [entity]);

        expect(await listDraftRows(session)).toMatchObject([{ id: entity.id, security: 'unreadable' }]);
    });
});

describe('with a saved reply', () => {
    let replyToMailId;

    beforeEach(async () => {
        replyToMailId = await storeMail(session, { content: { messageId: 'first@example.com', cc: to } });
        await editDraft(session, { subject: 'Unfinished' }, { replyToMailId });
    });

    test('Reply reopens it', async () => {
        editor = await openEditor(session, { replyToMailId });

        expect(editor.getState().draft.subject).toBe('Unfinished');
    });

    test('Reply all starts another draft', async () => {
        editor = await openEditor(session, { replyToMailId, replyAll: true });

        expect(editor.getState().draft).toMatchObject({ subject: 'Re: Subject', cc: to });
    });
});

test("the forward of a sent mail does not quote a contact's name", async () => {
    const contact = { name: 'Landlady', address: 'office@example.com' };
    const sender = { address: session.address, identity: session.keyring.identity };
    const forwardMailId = await storeMail(session, {
        sender,
        folder: 'sent',
        deliveredTo: null,
        content: { to: [contact] },
    });
    await saveContact(session, contact);

    editor = await openEditor(session, { forwardMailId });

    expect(editor.getState().draft.quote.text).toContain('To: office@example.com');
});

describe('sending', () => {
    test('an address that is still being typed becomes a recipient', async () => {
        editor.setFields({ typedText: { to: 'Mara@letterlock.test', cc: '', bcc: '' } });

        await editor.send();

        expect(getOutboxItems(session).items).toMatchObject([{ state: 'queued', mail: { recipients: to } }]);
    });

    test('a queued mail is no longer a draft', async () => {
        editor.setFields({ to, subject: 'Keys' });

        await editor.send();

        expect(await listDraftSubjects(session)).toEqual([]);
    });

    test('the draft of a queued mail is not counted as another change', async () => {
        editor.setFields({ to });

        await editor.send();

        expect(getOutboxItems(session).pendingChangeCount).toBe(0);
    });

    test('the request waits five seconds', async () => {
        editor.setFields({ to });

        const entry = session.outbox.getEntry(await editor.send());

        expect(entry.notBefore - entry.createdAt).toBe(5000);
    });

    test('Undo turns the queued mail back into its draft', async () => {
        editor.setFields({ to, subject: 'Keys' });

        const draftId = await undoSend(session, await editor.send());

        expect((await getSavedDraft(session, draftId)).draft.subject).toBe('Keys');
        expect(getOutboxItems(session).items).toEqual([]);
    });
});

describe('attachments', () => {
    const createFile = (fileName, bytes, contentType = 'application/pdf') =>
        createTemporaryFile(session, { fileName, contentType, bytes });

    test('a file that exceeds the total is refused and the others are attached', async () => {
        editor.setFields({ attachments: [{ fileName: 'large.pdf', sizeBytes: MAX_ATTACHMENT_BYTES - 1 }] });

        const refusedFiles = await editor.addFiles([
            await createFile('two.pdf', Buffer.alloc(2)),
            await createFile('one.pdf', Buffer.alloc(1)),
        ]);

        expect(refusedFiles).toMatchObject([{ fileName: 'two.pdf' }]);
        expect(editor.getState().draft.attachments).toMatchObject([{ fileName: 'large.pdf' }, { fileName: 'one.pdf' }]);
    });

    test('a refused file leaves no plaintext copy', async () => {
        editor.setFields({ attachments: [{ sizeBytes: MAX_ATTACHMENT_BYTES }] });

        await editor.addFiles([await createFile('one.pdf', Buffer.alloc(1))]);

        expect(countTemporaryFiles(session)).toBe(0);
    });

    test('a small photo loses its EXIF segment', async () => {
        const photo = await drawSamplePhoto({ width: 16, height: 16 });
        const exifSegment = Buffer.from('\xff\xe1\x00\x16Exif\0\0MM\0*\0\0\0\x08\0\0\0\0\0\0', 'latin1');
        const bytes = Buffer.concat([photo.subarray(0, 2), exifSegment, photo.subarray(2)]);

        await editor.addFiles([await createFile('ridge.jpg', bytes, 'image/jpeg')]);

        const attachedBytes = await readPlaintext(session, editor.getState().draft.attachments[0]);
        expect(attachedBytes.includes('Exif')).toBe(false);
    });

    test('a PNG loses its EXIF chunk and nothing else', async () => {
        const exifChunk = Buffer.from('\0\0\0\x08eXIfGPS 51.5\0\0\0\0', 'latin1');
        const bytes = Buffer.concat([PIXEL_PNG.subarray(0, -12), exifChunk, PIXEL_PNG.subarray(-12)]);

        await editor.addFiles([await createFile('logo.png', bytes, 'image/png')]);

        expect(await readPlaintext(session, editor.getState().draft.attachments[0])).toEqual(PIXEL_PNG);
    });

    test('a JPEG that is labelled as a PNG is encoded again', async () => {
        const bytes = await drawSamplePhoto({ width: 16, height: 16 });

        await editor.addFiles([await createFile('ridge.png', bytes, 'image/png')]);

        expect(editor.getState().draft.attachments).toMatchObject([{ fileName: 'ridge.jpg' }]);
    });
});
