import { randomBytes, randomUUID } from 'node:crypto';

import { getOutboxItems } from '~/global/compose/outboxItems';
import { MAX_ATTACHMENT_BYTES } from '~/global/compose/sendChecks';
import { sendMail } from '~/global/compose/sending';
import { deleteLocalFile, getLocalFileUsage } from '~/global/files/localFiles';

import { listFolderMessages, readRelayedMail, sendDraft } from '../../support/compose';
import { signUpDevice, synchronizeDevices } from '../../support/devices';
import { computeSha256 } from '../../support/exports';
import { createEncryptedFile, readPlaintext } from '../../support/files';
import { sendExternalMail } from '../../support/server';

let sender;
let recipient;
let to;

beforeEach(async () => {
    [sender, recipient] = await Promise.all([signUpDevice(), signUpDevice()]);
    to = [{ address: recipient.address }];
});

test('a 25 MB attachment arrives byte-identical internally and at the relay', async () => {
    const subject = randomUUID();
    const bytes = randomBytes(MAX_ATTACHMENT_BYTES);
    const attachments = [await createEncryptedFile(sender.session, { bytes })];

    await sendMail(sender.session, { to, cc: [{ address: 'office@example.com' }], subject, text: 'Scan', attachments });
    await synchronizeDevices(sender, recipient);

    const [mail] = await listFolderMessages(recipient.session, 'inbox');
    expect(computeSha256(await readPlaintext(recipient.session, mail.content.attachments[0]))).toBe(computeSha256(bytes));
    expect((await readRelayedMail(subject)).attachmentSha256s).toEqual([computeSha256(bytes)]);
});

test('a forward delivers the attachments and inline images of the original', async () => {
    await sendExternalMail({
        from: 'office@example.com',
        to: sender.address,
        html: '<img src="cid:logo@example.com">',
        attachments: [
            { filename: 'lease.pdf', content: 'lease' },
            { filename: 'logo.png', content: 'logo', cid: 'logo@example.com' },
        ],
    });
    await synchronizeDevices(sender);
    const [original] = await listFolderMessages(sender.session, 'inbox');

    await sendDraft(sender.session, { to }, { forwardMailId: original.id });
    await synchronizeDevices(sender, recipient);

    const [{ content }] = await listFolderMessages(recipient.session, 'inbox');
    const files = await Promise.all(content.attachments.map(attachment => readPlaintext(recipient.session, attachment)));
    expect(files.map(String)).toEqual(['lease', 'logo']);
});

test('a sent attachment becomes evictable on the device', async () => {
    await sendDraft(sender.session, { to, attachments: [await createEncryptedFile(sender.session)] });
    await synchronizeDevices(sender);

    expect((await getLocalFileUsage(sender.session)).keptBytes).toBe(0);
});

test('an attachment that is on neither the server nor the device fails the send by name', async () => {
    const attachment = await createEncryptedFile(sender.session, { fileName: 'lease.pdf' });
    await deleteLocalFile(sender.session, attachment.storageKey);

    await sendMail(sender.session, { to, attachments: [attachment] });
    await synchronizeDevices(sender);

    expect(getOutboxItems(sender.session).items).toMatchObject([
        { error: { code: 'attachment_missing', details: { fileName: 'lease.pdf' } } },
    ]);
});
