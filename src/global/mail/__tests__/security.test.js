import fc from 'fast-check';

import { acceptKeyChange, setKeyVerified } from '~/global/trust/keyPins';

import { createSender, storeMail } from '../../../../tests/support/mailEntities';
import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { getMail } from '../messages';

let session;

beforeEach(async () => {
    session = await openOfflineSession();
});

afterEach(closeOfflineSessions);

async function receiveMail(options) {
    return getMail(session, await storeMail(session, options));
}

test('signed mail from a new sender is end-to-end', async () => {
    const mail = await receiveMail({ sender: createSender(session) });

    expect(mail.security).toBe('endToEnd');
});

test('gateway mail that names an internal sender is only encrypted on arrival', async () => {
    const mail = await receiveMail({ content: { from: { name: 'Mara', address: 'mara@letterlock.test' } } });

    expect(mail.security).toBe('encryptedOnArrival');
});

test('signed mail with a plaintext copy is not end-to-end', async () => {
    const mail = await receiveMail({ sender: createSender(session), content: { plaintextCopySent: true } });

    expect(mail.security).toBe('standard');
});

test("the signed subject is shown instead of the server's", async () => {
    const mail = await receiveMail({ sender: createSender(session), content: { subject: 'Signed' }, subject: 'Altered' });

    expect(mail.subject).toBe('Signed');
});

test("mail whose signed sender differs from the server's is unreadable", async () => {
    const mail = await receiveMail({ sender: createSender(session), fromAddr: 'jonas@letterlock.test' });

    expect(mail).toMatchObject({ security: 'unreadable', content: null });
});

test('a Sent row that another key signed is unreadable', async () => {
    const mail = await receiveMail({ sender: createSender(session, session.address), folder: 'sent', deliveredTo: null });

    expect(mail.security).toBe('unreadable');
});

test('an unsigned Sent row is unreadable', async () => {
    const mail = await receiveMail({ folder: 'sent', deliveredTo: null });

    expect(mail.security).toBe('unreadable');
});

test("mail that fails to decrypt is kept with the server's metadata", async () => {
    const mail = await receiveMail({ encBody: 'AAAA', subject: 'Invoice' });

    expect(mail).toMatchObject({ security: 'unreadable', subject: 'Invoice' });
});

test('mail under a key that differs from the pin is flagged', async () => {
    await storeMail(session, { sender: createSender(session) });

    const mail = await receiveMail({ sender: createSender(session) });

    expect(mail.security).toBe('keyChanged');
});

test('accepting a changed key trusts mail under both keys', async () => {
    const sender = createSender(session);
    const mailIds = [await storeMail(session, { sender }), await storeMail(session, { sender: createSender(session) })];

    await acceptKeyChange(session, sender.address);

    const messages = await Promise.all(mailIds.map(mailId => getMail(session, mailId)));
    expect(messages.map(message => message.security)).toEqual(['endToEnd', 'endToEnd']);
});

test('mail from a verified contact is marked', async () => {
    const sender = createSender(session);
    const mailId = await storeMail(session, { sender });

    await setKeyVerified(session, sender.address, true);

    expect((await getMail(session, mailId)).isSenderVerified).toBe(true);
});

test('signed content with fields of any JSON type is stored', async () => {
    const sender = createSender(session);
    const fieldNames = ['to', 'cc', 'subject', 'sentAt', 'messageId', 'references', 'text', 'html', 'attachments'];
    const contents = fc.dictionary(fc.constantFrom(...fieldNames), fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }));
    const property = fc.asyncProperty(contents, async content => {
        expect((await receiveMail({ sender, content })).security).toBe('endToEnd');
    });

    await fc.assert(property, { seed: 1 });
});

test.each(['Mara@letterlock.test', 'mara+x@letterlock.test', 'mara@letterlock.test '])(
    'mail signed as %j is unreadable',
    async address => {
        const mail = await receiveMail({ sender: createSender(session, address) });

        expect(mail.security).toBe('unreadable');
    },
);
