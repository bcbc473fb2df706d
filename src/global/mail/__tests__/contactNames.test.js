import { saveContact } from '~/global/contacts/contacts';

import { createSender, storeMail } from '../../../../tests/support/mailEntities';
import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { listThreads } from '../mailList';

const CONTACT = { name: 'Mum', address: 'mara@letterlock.test' };

let session;

beforeEach(async () => {
    session = await openOfflineSession();
    await saveContact(session, CONTACT);
});

afterEach(closeOfflineSessions);

async function getNewestRowTitle(folder = 'inbox') {
    const { rows } = await listThreads(session, { folder, limit: 1 });
    return rows[0].title;
}

test("signed mail is listed under the contact's name", async () => {
    await storeMail(session, { sender: createSender(session, CONTACT.address) });

    expect(await getNewestRowTitle()).toBe(CONTACT.name);
});

test("external mail from a contact's address is not listed under the contact's name", async () => {
    await storeMail(session, { content: { from: { name: '', address: CONTACT.address } } });

    expect(await getNewestRowTitle()).toBe(CONTACT.address);
});

test("mail under a changed key is not listed under the contact's name", async () => {
    await storeMail(session, { sender: createSender(session, CONTACT.address) });

    await storeMail(session, { sender: createSender(session, CONTACT.address) });

    expect(await getNewestRowTitle()).toBe(CONTACT.address);
});

test("a recipient without a name is listed under the contact's name", async () => {
    const sender = { address: session.address, identity: session.keyring.identity };
    const to = [{ address: CONTACT.address }, { address: 'office@example.com' }];

    await storeMail(session, { sender, folder: 'sent', deliveredTo: null, content: { to } });

    expect(await getNewestRowTitle('sent')).toBe('Mum, office@example.com');
});
