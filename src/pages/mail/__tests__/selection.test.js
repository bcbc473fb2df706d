import { screen } from '@testing-library/react-native';

import { getPerson } from '~/global/contacts/people';
import { countUnreadMail } from '~/global/mail/mailList';

import { editDraft, listDraftSubjects } from '../../../../tests/support/compose';
import { signUpDevice } from '../../../../tests/support/devices';
import { pressButton, pressTab } from '../../../../tests/support/interactions';
import { storeMail } from '../../../../tests/support/mailEntities';
import { receiveExternalMail } from '../../../../tests/support/receivedMail';
import { renderApp } from '../../../../tests/support/renderApp';

let device;
let user;

beforeEach(async () => {
    device = await signUpDevice();
});

async function selectRow(name) {
    await user.longPress(await screen.findByRole('button', { name }));
}

describe('Select all in a list of more than one page', () => {
    const MAIL_COUNT = 55;

    async function selectAllRows() {
        await selectRow(/Newest/);
        await pressButton(user, 'More options');
        await pressButton(user, 'Select all');
        await screen.findByRole('heading', { name: `${MAIL_COUNT} selected` });
    }

    beforeEach(async () => {
        for (let index = 1; index < MAIL_COUNT; index += 1) {
            await storeMail(device.session);
        }
        await storeMail(device.session, { content: { subject: 'Newest' } });
        user = await renderApp(device);
        await selectAllRows();
    });

    test('includes the rows that are not loaded', async () => {
        await pressButton(user, 'Archive');

        await screen.findByText('Moved to Archive');
        expect(await countUnreadMail(device.session)).toEqual({ archive: MAIL_COUNT });
    });

    test('excludes mail that arrives afterwards', async () => {
        await storeMail(device.session, { content: { subject: 'Just arrived' } });
        await screen.findByText(`Inbox ${MAIL_COUNT + 1}`);

        await pressButton(user, 'Delete');

        await screen.findByText('Moved to Trash');
        expect(await countUnreadMail(device.session)).toEqual({ inbox: 1, trash: MAIL_COUNT });
    });

    test('does not affect a selection in another folder', async () => {
        await storeMail(device.session, { folder: 'archive', content: { subject: 'Lease' } });
        await pressTab(user, /Archive/);

        await selectRow(/Lease/);

        expect(await screen.findByRole('heading', { name: '1 selected' })).toBeOnTheScreen();
    });
});

describe('Block sender', () => {
    async function openOptionsForMailFrom(firstAddress, secondAddress) {
        await receiveExternalMail(device, { from: firstAddress, subject: 'First', text: 'Prize' });
        await receiveExternalMail(device, { from: secondAddress, subject: 'Second', text: 'Prize' });
        user = await renderApp(device);
        await selectRow(/First/);
        await pressButton(user, /Second/);
        await pressButton(user, 'More options');
    }

    test('blocks the sender that the selected rows share', async () => {
        await openOptionsForMailFrom('win@example.com', 'win@example.com');

        await pressButton(user, 'Block sender');

        await screen.findByRole('button', { name: 'Undo' });
        expect(await getPerson(device.session, 'win@example.com')).toMatchObject({ isBlocked: true });
    });

    test('is not offered for rows of different senders', async () => {
        await openOptionsForMailFrom('win@example.com', 'office@example.com');

        await screen.findByText('Report spam');
        expect(screen.queryByText('Block sender')).toBeNull();
    });
});

test('selected drafts are deleted together', async () => {
    for (const subject of ['First', 'Second', 'Third']) {
        await editDraft(device.session, { subject });
    }
    user = await renderApp(device);
    await pressTab(user, /Drafts/);
    await selectRow(/First/);
    await pressButton(user, /Third/);

    await pressButton(user, 'Delete');
    await screen.findByText('Delete 2 drafts?');
    await pressButton(user, 'Delete');

    await screen.findByText('Drafts 1');
    expect(await listDraftSubjects(device.session)).toEqual(['Second']);
});
