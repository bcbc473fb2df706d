import { screen, waitFor } from '@testing-library/react-native';

import Touchable from '~/components/Touchable';
import { createAlias, setAliasActive } from '~/global/aliases/aliases';
import { MAX_ATTACHMENT_BYTES } from '~/global/compose/sendChecks';
import { saveContact } from '~/global/contacts/contacts';

import { expireTrial, fillStorage } from '../../../../tests/support/billing';
import { editDraft, sendDraft } from '../../../../tests/support/compose';
import { writeMail } from '../../../../tests/support/composeScreen';
import { signInDevice, signUpDevice, synchronizeDevices } from '../../../../tests/support/devices';
import { pressButton } from '../../../../tests/support/interactions';
import { receiveExternalMail } from '../../../../tests/support/receivedMail';
import { renderApp } from '../../../../tests/support/renderApp';
import { queryServerDatabase } from '../../../../tests/support/server';

// The real component, wrapped to count its renders.
jest.mock('~/components/Touchable', () => jest.fn(jest.requireActual('~/components/Touchable').default));

let device;
let user;

beforeEach(async () => {
    device = await signUpDevice();
});

test('the badge changes from End-to-end to Standard with an external recipient', async () => {
    user = await renderApp(device);
    await writeMail(user, { To: device.address });
    await screen.findByText('End-to-end');

    await user.paste(screen.getByLabelText('Cc'), 'office@example.com');

    expect(await screen.findByText('Standard')).toBeOnTheScreen();
});

test('an external Bcc beside only internal recipients adds a warning', async () => {
    user = await renderApp(device);
    await writeMail(user, { To: device.address });
    await pressButton(user, 'Add Bcc');

    await user.paste(screen.getByLabelText('Bcc'), 'office@example.com');

    expect(await screen.findByText(/The others will see that a copy left Letterlock/)).toBeOnTheScreen();
});

test('invalid and unknown addresses are marked on their chips', async () => {
    user = await renderApp(device);

    await writeMail(user, { To: 'Nobody <No.Such.User@letterlock.test>; mara@example' });

    expect(await screen.findByLabelText('Nobody, No one on Letterlock has this address')).toBeOnTheScreen();
    expect(screen.getByLabelText('mara@example, Not a valid mail address')).toBeOnTheScreen();
});

test('each kind of recipient error is explained below the field', async () => {
    user = await renderApp(device);

    await writeMail(user, { To: 'no.such.user@letterlock.test; mara@example' });

    expect(await screen.findByText('No one on Letterlock has the address no.such.user@letterlock.test.')).toBeOnTheScreen();
    expect(screen.getByText(/“mara@example”/)).toBeOnTheScreen();
});

test('Send without a recipient asks for one until one is typed', async () => {
    user = await renderApp(device);
    await writeMail(user, { Subject: 'Lunch' });
    await pressButton(user, 'Send');
    await screen.findByText('Add at least one recipient.');

    await user.paste(screen.getByLabelText('To'), 'mara');

    expect(screen.queryByText('Add at least one recipient.')).not.toBeOnTheScreen();
});

test('Send is refused while a chip is marked as unknown', async () => {
    user = await renderApp(device);
    await writeMail(user, { To: `${device.address}, no.such.user@letterlock.test`, Subject: 'Lunch' });
    await screen.findByLabelText(/No one on Letterlock has this address/);

    await pressButton(user, 'Send');

    expect(await screen.findByText('Correct or remove “no.such.user@letterlock.test” before sending.')).toBeOnTheScreen();
});

test('the Outbox banner is not shown during the Undo delay', async () => {
    user = await renderApp(device);
    await writeMail(user, { To: 'office@example.com', Subject: 'Lunch' });

    await pressButton(user, 'Send');

    await screen.findByText('Sending…');
    await screen.findByText('No mail yet');
    expect(screen.queryByText('1 mail in the Outbox')).toBeNull();
});

test('pressing an invalid chip turns it back into text', async () => {
    user = await renderApp(device);
    await writeMail(user, { To: 'nora.berg', Subject: 'Lunch' });

    await pressButton(user, 'nora.berg, Not a valid mail address');

    expect(screen.getByLabelText('To')).toHaveDisplayValue('nora.berg');
});

test.each([
    [
        'nora.berg',
        '“nora.berg” is missing an ending such as @letterlock.test. Tap it to finish the address or pick a suggestion.',
    ],
    ['nora@example', '“nora@example” isn’t a mail address. Tap it to correct it.'],
])('the error for the recipient %s names its cause', async (typedText, expectedError) => {
    user = await renderApp(device);

    await writeMail(user, { To: typedText, Subject: 'Lunch' });

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('Return after part of a name takes the first suggestion', async () => {
    await saveContact(device.session, { name: 'Landlady', address: 'office@example.com' });
    user = await renderApp(device);
    await writeMail(user, { To: 'land' });
    await screen.findByText('Landlady');

    await user.type(screen.getByLabelText('To'), '', { submitEditing: true });

    expect(await screen.findByRole('button', { name: /^Landlady, Outside Letterlock/ })).toBeOnTheScreen();
});

test('sending from an alias warns when the text holds the main address', async () => {
    await createAlias(device.session, { label: 'Travel' });
    user = await renderApp(device);
    await writeMail(user, { To: 'office@example.com', Message: `Write to ${device.address}` });
    await pressButton(user, `From ${device.address}`);
    await user.press(await screen.findByText('Travel'));

    await pressButton(user, 'Send');

    expect(await screen.findByText('This reveals your main address')).toBeOnTheScreen();
});

test('sending without a subject needs a confirmation', async () => {
    user = await renderApp(device);
    await writeMail(user, { To: 'office@example.com', Message: 'Under the mat' });

    await pressButton(user, 'Send');

    expect(await screen.findByText('Send without a subject?')).toBeOnTheScreen();
});

test('typing the subject and the body renders no recipient again', async () => {
    const chipPattern = /^office@example\.com, /;
    const countChipRenders = () => Touchable.mock.calls.filter(([{ label }]) => chipPattern.test(label)).length;
    user = await renderApp(device);
    await writeMail(user, { To: 'office@example.com', Subject: 'Lunch' });
    await screen.findByRole('button', { name: chipPattern });
    const initialRenderCount = countChipRenders();

    await user.type(screen.getByLabelText('Subject'), ' plan');
    await user.type(screen.getByLabelText('Message'), 'Noon?');

    expect(countChipRenders()).toBe(initialRenderCount);
});

test('an expired plan is announced before anything is written', async () => {
    await expireTrial(device);
    user = await renderApp(await signInDevice(device));

    await pressButton(user, 'Compose');

    await screen.findByText('New mail');
    expect(await screen.findByText(/^Subscription needed/)).toBeOnTheScreen();
});

test('a file above 25 MB is refused by name', async () => {
    device.services.filePickers.queueSelection([
        { fileName: 'scan.pdf', contentType: 'application/pdf', bytes: Buffer.alloc(MAX_ATTACHMENT_BYTES + 1) },
    ]);
    user = await renderApp(device);
    await pressButton(user, 'Compose');

    await pressButton(user, 'Attach');
    await pressButton(user, 'Files');

    expect(await screen.findByText(/“scan.pdf” .* wasn’t attached/)).toBeOnTheScreen();
});

test('a closed mail is listed under Drafts', async () => {
    user = await renderApp(device);
    await writeMail(user, { Subject: 'Spare keys' });

    await pressButton(user, 'Close');
    await user.press(await screen.findByText('Drafts 1'));

    expect(await screen.findByText('Spare keys')).toBeOnTheScreen();
});

test('Discard after closing deletes the draft', async () => {
    user = await renderApp(device);
    await writeMail(user, { Subject: 'Spare keys' });
    await pressButton(user, 'Close');
    await user.press(await screen.findByText('Drafts 1'));

    await pressButton(user, 'Discard');
    await pressButton(user, 'Delete');

    expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

test('reopening a draft removes the offer to discard it', async () => {
    user = await renderApp(device);
    await writeMail(user, { Subject: 'Spare keys' });
    await pressButton(user, 'Close');
    await user.press(await screen.findByText('Drafts 1'));

    await pressButton(user, /Spare keys/);

    await screen.findByText('Edit draft');
    // The timeout is shorter than the snackbar's own duration.
    await waitFor(() => expect(screen.queryByText('Discard')).not.toBeOnTheScreen(), { timeout: 3000 });
});

test('a draft that cannot be decrypted is deleted from its error state', async () => {
    const draftId = await editDraft(device.session, { subject: 'Spare keys' });
    await synchronizeDevices(device);
    await queryServerDatabase('UPDATE mail_messages SET enc_body = $1 WHERE id = $2', [Buffer.from([1, 2, 3]), draftId]);
    user = await renderApp(await signInDevice(device));
    await user.press(await screen.findByText('Drafts 1'));
    await pressButton(user, /Damaged draft/);

    await pressButton(user, 'Delete draft');
    await pressButton(user, 'Delete');

    expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

test('a reply is sent after its disabled alias is turned on in Compose', async () => {
    const alias = await createAlias(device.session);
    await receiveExternalMail(device, { to: alias.address, text: 'Your order' });
    await setAliasActive(device.session, alias.id, false);
    user = await renderApp(device);
    await pressButton(user, /Your order/);
    await pressButton(user, 'Reply');

    await pressButton(user, 'Turn on');
    await screen.findByText('Alias enabled');
    await pressButton(user, 'Send');

    expect(await screen.findByText('Sending…')).toBeOnTheScreen();
});

describe('offline', () => {
    beforeEach(async () => {
        device.goOffline();
        user = await renderApp(device);
        await writeMail(user, { To: 'office@example.com', Subject: 'Spare keys' });
    });

    test('sending shows "Queued"', async () => {
        await pressButton(user, 'Send');

        expect(await screen.findByText('Queued')).toBeOnTheScreen();
    });

    test('Edit in the Outbox reopens the queued mail', async () => {
        await pressButton(user, 'Send');
        await pressButton(user, 'Queued');

        await pressButton(user, 'Edit');

        expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Spare keys');
    });
});

test('Retry in the Outbox sends a mail that full storage had refused', async () => {
    await fillStorage(device);
    await sendDraft(device.session, { to: [{ address: device.address }] });
    await synchronizeDevices(device);
    await device.session.billing.purchase('5gb-1m');
    user = await renderApp(device);
    await user.press(await screen.findByText(/^Your plan allows this now/));

    await pressButton(user, 'Retry');

    expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
});
