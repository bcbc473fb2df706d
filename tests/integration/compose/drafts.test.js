import { deleteSavedDraft } from '~/global/compose/draftRows';
import { getSavedDraft } from '~/global/compose/drafts';

import { expireTrial } from '../../support/billing';
import { editDraft, listDraftSubjects, openEditor, sendDraft } from '../../support/compose';
import { signInDevice, signUpDevice, synchronizeDevices } from '../../support/devices';
import { createEncryptedFile, readPlaintext } from '../../support/files';
import { queryServerDatabase } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

let phone;
let tablet;
let draftId;

beforeEach(async () => {
    phone = await signUpDevice();
    tablet = await signInDevice(phone);
    draftId = await editDraft(phone.session, { to: [{ name: '', address: phone.address }], subject: 'Original' });
    await synchronizeDevices(phone, tablet);
});

function waitForEmptyOutbox({ session }) {
    return waitUntil(() => session.outbox.getEntries().length === 0);
}

test('the server stores a draft only as ciphertext', async () => {
    const [row] = await queryServerDatabase('SELECT * FROM mail_messages WHERE id = $1', [draftId]);

    expect(Object.values(row).join()).not.toMatch(new RegExp(`Original|${phone.username}`));
});

test('an attachment of a draft opens on the other device', async () => {
    await editDraft(phone.session, { attachments: [await createEncryptedFile(phone.session)] }, { draftId });
    await synchronizeDevices(phone, tablet);

    const { draft } = await getSavedDraft(tablet.session, draftId);

    expect(String(await readPlaintext(tablet.session, draft.attachments[0]))).toBe('lease');
});

describe('an added attachment', () => {
    let attachments;
    let upload;

    beforeEach(async () => {
        attachments = [await createEncryptedFile(phone.session)];
        upload = jest.spyOn(phone.session.services.fileTransfer, 'upload');
    });

    test('is saved with a single PUT request', async () => {
        const put = jest.spyOn(phone.session.api, 'put');

        await editDraft(phone.session, { attachments });
        await waitForEmptyOutbox(phone);

        expect(put).toHaveBeenCalledTimes(1);
    });

    test('is not uploaded again by the next save', async () => {
        await editDraft(phone.session, { attachments }, { draftId });
        await waitForEmptyOutbox(phone);

        await editDraft(phone.session, { subject: 'Edited' }, { draftId });
        await waitForEmptyOutbox(phone);

        expect(upload).toHaveBeenCalledTimes(1);
    });

    test('is not uploaded again by a retry', async () => {
        phone.network.loseNextResponse('PUT /drafts');

        await editDraft(phone.session, { attachments }, { draftId });
        await waitForEmptyOutbox(phone);

        expect(upload).toHaveBeenCalledTimes(1);
    });
});

test('the text is synced when an expired plan refuses the attachment', async () => {
    await expireTrial(phone);

    await editDraft(
        phone.session,
        { subject: 'Edited', attachments: [await createEncryptedFile(phone.session)] },
        { draftId },
    );
    await synchronizeDevices(phone, tablet);

    expect(await listDraftSubjects(tablet.session)).toEqual(['Edited']);
});

test('a lost response followed by another save creates no copy', async () => {
    phone.network.loseNextResponse('PUT /drafts');

    await editDraft(phone.session, { subject: 'First' }, { draftId });
    await editDraft(phone.session, { subject: 'Second' }, { draftId });
    await waitForEmptyOutbox(phone);

    expect(await listDraftSubjects(phone.session)).toEqual(['Second']);
});

test('a deleted draft disappears from the other device', async () => {
    await deleteSavedDraft(phone.session, draftId);
    await synchronizeDevices(phone, tablet);

    expect(await listDraftSubjects(tablet.session)).toEqual([]);
});

test('a sent draft does not return from an editor that is open on the other device', async () => {
    const tabletEditor = await openEditor(tablet.session, { draftId });
    await sendDraft(phone.session, {}, { draftId });
    await synchronizeDevices(phone);

    await tabletEditor.close();
    await synchronizeDevices(tablet, phone);

    expect([await listDraftSubjects(phone.session), await listDraftSubjects(tablet.session)]).toEqual([[], []]);
});

test('text typed offline into a draft that was sent elsewhere is kept as a new draft', async () => {
    tablet.goOffline();
    await editDraft(tablet.session, { subject: 'Tablet' }, { draftId });
    await sendDraft(phone.session, {}, { draftId });
    await synchronizeDevices(phone);

    await tablet.goOnline();
    await synchronizeDevices(tablet, phone);

    expect(await listDraftSubjects(phone.session)).toEqual(['Tablet']);
    expect(await getSavedDraft(phone.session, draftId)).toBeNull();
});

describe('after concurrent edits', () => {
    let tabletEditor;

    beforeEach(async () => {
        tabletEditor = await openEditor(tablet.session, { draftId });
        await editDraft(phone.session, { subject: 'Phone' }, { draftId });
        await synchronizeDevices(phone);
        tabletEditor.setFields({ subject: 'Tablet' });
        await tabletEditor.save();
        await synchronizeDevices(tablet, phone);
    });

    test('both devices have both versions', async () => {
        expect(await listDraftSubjects(phone.session)).toEqual(['Phone', 'Tablet']);
        expect(await listDraftSubjects(tablet.session)).toEqual(['Phone', 'Tablet']);
    });

    test('further saves update the copy', async () => {
        tabletEditor.setFields({ subject: 'Tablet again' });

        await tabletEditor.close();
        await synchronizeDevices(tablet);

        expect(await listDraftSubjects(tablet.session)).toEqual(['Phone', 'Tablet again']);
    });

    test('sending the copy keeps the other version', async () => {
        await tabletEditor.send({ delayMs: 0 });
        await synchronizeDevices(tablet);

        expect(await listDraftSubjects(tablet.session)).toEqual(['Phone']);
    });

    test('deleting the copy keeps the other version, also when the request is repeated', async () => {
        tablet.network.loseNextResponse('DELETE /drafts');

        await tabletEditor.discard();
        await waitForEmptyOutbox(tablet);

        expect(await listDraftSubjects(tablet.session)).toEqual(['Phone']);
    });
});
