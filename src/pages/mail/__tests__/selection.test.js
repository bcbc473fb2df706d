import { screen } from '@testing-library/react-native';

import { countUnreadMail } from '~/global/mail/mailList';

import { editDraft, listDraftSubjects } from '../../../../tests/support/compose';
import { signUpDevice } from '../../../../tests/support/devices';
import { pressButton, pressTab } from '../../../../tests/support/interactions';
import { storeMail } from '../../../../tests/support/mailEntities';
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
