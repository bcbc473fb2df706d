import { randomUUID } from 'node:crypto';

import { deleteSavedDraft } from '~/global/compose/draftRows';
import { getSavedDraft, listSavedDrafts } from '~/global/compose/drafts';
import { discardOutboxItem, getOutboxItems } from '~/global/compose/outboxItems';
import { undoSend, withdrawMail } from '~/global/compose/queuedMail';
import { findUnknownAddresses, suggestRecipients } from '~/global/compose/recipientLookup';
import { sendMail } from '~/global/compose/sending';
import { saveContact } from '~/global/contacts/contacts';
import { acceptKeyChange, lookUpKeys } from '~/global/trust/keyPins';

import { expireTrial, fillStorage } from '../../support/billing';
import { listDraftSubjects, listFolderMessages, readRelayedMail, sendDraft } from '../../support/compose';
import { signUpDevice, synchronizeDevices } from '../../support/devices';
import { queryServerDatabase } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

const UNKNOWN_ADDRESS = 'no.such.user@letterlock.test';

let sender;
let recipient;
let to;

beforeEach(async () => {
    [sender, recipient] = await Promise.all([signUpDevice(), signUpDevice()]);
    to = [{ name: 'Mara', address: recipient.address }];
});

describe('delivery', () => {
    test('internal mail arrives end-to-end', async () => {
        await sendMail(sender.session, { to, subject: 'Keys', text: 'Under the mat' });
        await synchronizeDevices(sender, recipient);

        expect(await listFolderMessages(recipient.session, 'inbox')).toMatchObject([
            { subject: 'Keys', security: 'endToEnd', content: { text: 'Under the mat' } },
        ]);
    });

    test('mail queued offline survives a restart and a lost response, and arrives once', async () => {
        sender.goOffline();
        await sendDraft(sender.session, { to, subject: 'Keys' });
        await sender.restart();
        sender.network.loseNextResponse('POST /mail/send');

        await sender.goOnline();
        await waitUntil(() => sender.session.outbox.getEntries().length === 0);
        await synchronizeDevices(recipient);

        expect(await listFolderMessages(recipient.session, 'inbox')).toMatchObject([{ subject: 'Keys' }]);
    });

    test('an external recipient makes the internal copy Standard', async () => {
        await sendMail(sender.session, { to, cc: [{ address: 'office@example.com' }], text: 'Hello' });
        await synchronizeDevices(sender, recipient);

        expect(await listFolderMessages(recipient.session, 'inbox')).toMatchObject([{ security: 'standard' }]);
    });

    test('formatting reaches an external recipient', async () => {
        const subject = randomUUID();

        await sendMail(sender.session, {
            to: [{ address: 'office@example.com' }],
            subject,
            bodyHtml: '<ul><li><b>Keys</b></li></ul>',
        });

        expect((await readRelayedMail(subject)).html).toContain('<ul><li><b>Keys</b></li></ul>');
    });

    test('only the Sent copy names the Bcc recipients', async () => {
        await sendMail(sender.session, { bcc: to, subject: 'Keys' });
        await synchronizeDevices(sender, recipient);

        expect(await listFolderMessages(sender.session, 'sent')).toMatchObject([{ bcc: to }]);
        expect(await listFolderMessages(recipient.session, 'inbox')).toMatchObject([{ bcc: [] }]);
    });

    test('Undo is refused once the mail is sent', async () => {
        const entryId = await sendDraft(sender.session, { to });
        await synchronizeDevices(sender);

        await expect(undoSend(sender.session, entryId)).rejects.toMatchObject({ code: 'already_sent' });
    });
});

describe('refused recipients', () => {
    test('an unknown recipient does not stop the others', async () => {
        await sendMail(sender.session, { to: [{ address: UNKNOWN_ADDRESS }, ...to] });
        await synchronizeDevices(sender, recipient);

        expect(await listFolderMessages(recipient.session, 'inbox')).toHaveLength(1);
    });

    test('a full recipient is reported by name', async () => {
        await fillStorage(recipient);

        await sendMail(sender.session, { to, cc: [{ address: sender.address }] });
        await synchronizeDevices(sender);

        expect(getOutboxItems(sender.session).items).toMatchObject([
            { state: 'partlyDelivered', mail: { refusedRecipients: [{ name: 'Mara', status: 'storage_full' }] } },
        ]);
    });

    test('editing a partly delivered mail keeps only the refused recipients', async () => {
        const entryId = await sendDraft(sender.session, { to: [{ address: UNKNOWN_ADDRESS }, ...to] });
        await synchronizeDevices(sender);

        const draftId = await withdrawMail(sender.session, entryId);

        expect((await getSavedDraft(sender.session, draftId)).draft.to).toEqual([{ address: UNKNOWN_ADDRESS }]);
    });
});

describe('a refused sender', () => {
    test.each([
        ['storage_full', fillStorage],
        ['subscription_needed', expireTrial],
    ])('gets %s and keeps the draft', async (code, blockAccount) => {
        await blockAccount(sender);

        await sendDraft(sender.session, { to, subject: 'Keys' });
        await synchronizeDevices(sender);

        expect(getOutboxItems(sender.session).items).toMatchObject([{ state: 'failed', error: { code } }]);
        expect(await listDraftSubjects(sender.session)).toEqual(['Keys']);
    });

    test('can discard the mail together with its draft', async () => {
        await expireTrial(sender);
        await sendDraft(sender.session, { to, subject: 'Keys' });
        await synchronizeDevices(sender);

        await discardOutboxItem(sender.session, getOutboxItems(sender.session).items[0]);
        await synchronizeDevices(sender);

        expect(sender.session.outbox.getEntries()).toEqual([]);
        expect(await listDraftSubjects(sender.session)).toEqual([]);
    });
});

describe('a changed recipient key', () => {
    beforeEach(async () => {
        await lookUpKeys(sender.session, [recipient.address]);
        const otherKey = Buffer.from(sender.session.keyring.identity.publicKey, 'base64');
        await queryServerDatabase('UPDATE accounts SET public_key = $1 WHERE id = $2', [otherKey, recipient.accountId]);
    });

    test.each(['@', '+tag@'])('holds mail to <username>%s<domain>', async separator => {
        await sendMail(sender.session, { to: [{ address: recipient.address.replace('@', separator) }] });
        await synchronizeDevices(sender);

        expect(getOutboxItems(sender.session).items).toMatchObject([{ error: { code: 'key_changed' } }]);
    });

    test('releases the mail once it is accepted', async () => {
        await sendMail(sender.session, { to });
        await synchronizeDevices(sender);

        await acceptKeyChange(sender.session, recipient.address);
        await synchronizeDevices(sender);

        expect(await listFolderMessages(sender.session, 'sent')).toHaveLength(1);
    });

    test('does not release a mail whose draft was deleted', async () => {
        await sendDraft(sender.session, { to });
        await synchronizeDevices(sender);
        const [{ id: draftId }] = await listSavedDrafts(sender.session);
        await deleteSavedDraft(sender.session, draftId);

        await acceptKeyChange(sender.session, recipient.address);
        await synchronizeDevices(sender);

        expect(await listFolderMessages(sender.session, 'sent')).toEqual([]);
    });
});

describe('recipient lookup', () => {
    test('only an internal address can be unknown', async () => {
        const addresses = [recipient.address, UNKNOWN_ADDRESS, 'no.such.user@example.com'];

        expect(await findUnknownAddresses(sender.session, addresses)).toEqual([UNKNOWN_ADDRESS]);
    });

    test('a username that matches nobody is completed with the domain', async () => {
        expect(await suggestRecipients(sender.session, { text: 'Ben ', excludedAddresses: [] })).toEqual([
            { recipient: { name: '', address: 'ben@letterlock.test' }, displayName: '' },
        ]);
    });

    test('contacts are suggested before past correspondents', async () => {
        const contact = { name: 'Marek', address: 'marek@example.com' };
        await sendMail(sender.session, { to });
        await saveContact(sender.session, contact);
        await synchronizeDevices(sender);

        expect(await suggestRecipients(sender.session, { text: 'mar', excludedAddresses: [] })).toEqual([
            { recipient: { name: '', address: contact.address }, displayName: 'Marek' },
            { recipient: to[0], displayName: 'Mara' },
        ]);
    });
});

describe("a contact's name", () => {
    const contactName = 'Landlady';

    beforeEach(() => saveContact(sender.session, { name: contactName, address: recipient.address }));

    test('is not the name of a suggested recipient', async () => {
        expect(await suggestRecipients(sender.session, { text: 'landl', excludedAddresses: [] })).toEqual([
            { recipient: { name: '', address: recipient.address }, displayName: contactName },
        ]);
    });

    test.each(['to', 'cc'])('is removed from the %s field of a draft that holds it', async field => {
        await sendMail(sender.session, { [field]: [{ name: contactName, address: recipient.address }] });
        await synchronizeDevices(sender, recipient);

        const [mail] = await listFolderMessages(recipient.session, 'inbox');
        expect(mail.content[field]).toEqual([{ name: '', address: recipient.address }]);
    });

    test('is removed from an outbox entry that holds it', async () => {
        const cc = [{ name: 'Myself', address: sender.address }];
        sender.goOffline();
        await sendMail(sender.session, { to, cc });
        await saveContact(sender.session, cc[0]);

        await sender.goOnline();
        await synchronizeDevices(sender, recipient);

        const [mail] = await listFolderMessages(recipient.session, 'inbox');
        expect(mail.content.cc).toEqual([{ name: '', address: sender.address }]);
    });

    test('is removed after the contact was renamed', async () => {
        await saveContact(sender.session, { name: 'Mrs Okafor', address: recipient.address });

        await sendMail(sender.session, { to: [{ name: contactName, address: recipient.address }] });
        await synchronizeDevices(sender, recipient);

        const [mail] = await listFolderMessages(recipient.session, 'inbox');
        expect(mail.content.to).toEqual([{ name: '', address: recipient.address }]);
    });
});
