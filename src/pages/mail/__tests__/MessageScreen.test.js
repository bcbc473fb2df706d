import { screen, waitFor } from '@testing-library/react-native';

import { sendMail } from '~/global/compose/sending';
import { saveContact } from '~/global/contacts/contacts';
import { getPerson } from '~/global/contacts/people';
import { getMail } from '~/global/mail/messages';

import { editDraft } from '../../../../tests/support/compose';
import { signUpDevice, synchronizeDevices } from '../../../../tests/support/devices';
import { pressButton, pressTab } from '../../../../tests/support/interactions';
import { createSender, storeMail } from '../../../../tests/support/mailEntities';
import { receiveExternalMail } from '../../../../tests/support/receivedMail';
import { renderApp } from '../../../../tests/support/renderApp';

let device;
let user;

beforeEach(async () => {
    device = await signUpDevice();
});

async function openMail(subject = /Subject/) {
    user = await renderApp(device);
    await pressButton(user, subject);
    await screen.findByRole('button', { name: 'Star' });
}

function waitForMail(mailId, expectedFields) {
    return waitFor(async () => expect(await getMail(device.session, mailId)).toMatchObject(expectedFields));
}

test('opening a mail marks it as read', async () => {
    const mail = await receiveExternalMail(device, { text: 'Hello' });

    await openMail();

    await waitForMail(mail.id, { isRead: true });
});

test('"Mark as unread" returns to the list with the mail unread', async () => {
    await receiveExternalMail(device, { text: 'Hello' });
    await openMail();

    await pressButton(user, /^More/);
    await pressButton(user, 'Mark as unread');

    expect(await screen.findByRole('button', { name: /^Unread, .*Subject/ })).toBeOnTheScreen();
});

test("the sender's name prefills a new contact", async () => {
    await receiveExternalMail(device, { from: 'Priya Raman <priya@example.com>', text: 'Hello' });
    await openMail();

    await pressButton(user, 'About Priya Raman');
    await pressButton(user, 'Add to contacts');

    expect(await screen.findByDisplayValue('Priya Raman')).toBeOnTheScreen();
});

test('the header of a sent mail sets Bcc recipients apart', async () => {
    await saveContact(device.session, { name: 'Landlady', address: 'office@example.com' });
    const [to, bcc] = [[{ address: 'office@example.com' }], [{ address: 'priya@example.com' }]];
    await sendMail(device.session, { to, bcc, subject: 'Lease' });
    await synchronizeDevices(device);
    user = await renderApp(device);
    await pressTab(user, 'Sent');

    await pressButton(user, /Lease/);

    expect(await screen.findByText('To Landlady · Bcc priya@example.com')).toBeOnTheScreen();
});

test('archiving can be undone', async () => {
    const mail = await receiveExternalMail(device, { text: 'Hello' });
    await openMail();
    await pressButton(user, 'Archive');
    await waitForMail(mail.id, { folder: 'archive' });

    await pressButton(user, 'Undo');

    await waitForMail(mail.id, { folder: 'inbox' });
});

test('a link opens without its tracking parameters, after confirmation', async () => {
    await receiveExternalMail(device, { html: '<a href="https://shop.example/a?utm_source=mail&id=7">bank.example</a>' });
    await openMail();

    await user.press(await screen.findByRole('link', { name: 'bank.example' }));
    await screen.findByRole('heading', { name: 'shop.example' });
    await pressButton(user, 'Open link');

    expect(device.services.linking.openedUrls).toEqual(['https://shop.example/a?id=7']);
});

test('quoted history is shown on request', async () => {
    await receiveExternalMail(device, { text: 'Yes.\n\nRobin wrote:\n> Friday?' });
    await openMail();
    expect(await screen.findByTestId('html-view')).toHaveTextContent('Yes.');

    await pressButton(user, 'Show quoted text');

    expect(screen.getByTestId('html-view')).toHaveTextContent(/Friday\?/);
});

test('an earlier message of a thread expands on request', async () => {
    await storeMail(device.session, { read: true, content: { messageId: 'first@example.com', text: 'First' } });
    await storeMail(device.session, { content: { references: ['first@example.com'], text: 'Second' } });
    await openMail();
    expect(await screen.findByTestId('html-view')).toHaveTextContent('Second');

    await user.press(screen.getByText('First'));

    await waitFor(() => expect(screen.getAllByTestId('html-view')[0]).toHaveTextContent('First'));
});

test('mail that fails to decrypt shows an explanation', async () => {
    await storeMail(device.session, { encBody: 'AQID' });

    await openMail();

    expect(await screen.findByText('This mail can’t be opened')).toBeOnTheScreen();
});

test('mail that fails to decrypt has no Reply button', async () => {
    await storeMail(device.session, { encBody: 'AQID' });

    await openMail();

    expect(screen.queryByRole('button', { name: 'Reply' })).not.toBeOnTheScreen();
});

test('mail signed with a changed key is not shown as end-to-end', async () => {
    await storeMail(device.session, { sender: createSender(device.session) });
    await storeMail(device.session, {
        sender: createSender(device.session),
        subject: 'Later',
        content: { subject: 'Later' },
    });

    await openMail(/Later/);

    expect(await screen.findByRole('button', { name: 'Safety number changed' })).toBeOnTheScreen();
    expect(screen.queryByText('End-to-end')).not.toBeOnTheScreen();
});

test('the sender can be blocked', async () => {
    await receiveExternalMail(device, { from: 'ads@example.com', text: 'Buy' });
    await openMail();

    await pressButton(user, /^More/);
    await pressButton(user, /^Block sender/);

    await waitFor(async () => expect(await getPerson(device.session, 'ads@example.com')).toMatchObject({ isBlocked: true }));
});

test('a saved reply reopens from its thread', async () => {
    const mailId = await storeMail(device.session, { content: { messageId: 'first@example.com' } });
    await editDraft(device.session, { subject: 'Unfinished' }, { replyToMailId: mailId });
    await openMail();

    await pressButton(user, 'Continue your draft reply');

    expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Unfinished');
});

test('a long unread thread expands only its first ten messages and the latest', async () => {
    for (let index = 0; index < 15; index += 1) {
        await storeMail(device.session, { content: { references: ['first@example.com'] } });
    }

    await openMail();

    await waitFor(() => expect(screen.getAllByTestId('html-view')).toHaveLength(11));
});
