import { screen } from '@testing-library/react-native';

import { formatWrappingAddress } from '~/components/contacts/addressText';
import { sendMail } from '~/global/compose/sending';
import { saveContact } from '~/global/contacts/contacts';
import { updatePrivacySettings } from '~/global/contacts/privacy';
import { leaveGroup } from '~/global/groups/groups';
import { lookUpKeys } from '~/global/trust/keyPins';

import { createDirectChat, listSentTexts, sendText, signUpContacts } from '../../../../tests/support/chat';
import { signUpDevice, synchronizeDevices } from '../../../../tests/support/devices';
import { createTestGroup, replaceServerKeys } from '../../../../tests/support/groups';
import { pressButton, pressDrawerEntry } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

describe('a refused mail to a contact', () => {
    let address;

    beforeEach(async () => {
        const device = await signUpDevice();
        address = `no.such.user@${device.session.mailDomain}`;
        await saveContact(device.session, { address, name: 'Priya Raman' });
        await sendMail(device.session, { to: [{ name: '', address }], subject: 'Dinner' });
        await synchronizeDevices(device);
        await pressDrawerEntry(await renderApp(device), 'Outbox');
    });

    test("is listed under the contact's name", async () => {
        expect(await screen.findByText('To Priya Raman')).toBeOnTheScreen();
    });

    test("has the contact's name and address in its failure reason", async () => {
        const expectedText = `Priya Raman (${formatWrappingAddress(address)}) didn’t get it`;

        expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
    });
});

describe('a chat message that a key change holds', () => {
    let robin;
    let conversationId;

    beforeEach(async () => {
        const [sender, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
        robin = sender;
        conversationId = await createDirectChat(mara, robin, 'Hello');
        await replaceServerKeys(mara);
        await lookUpKeys(robin.session, [mara.address]);
        await sendText(robin, conversationId, 'Is that you?');
    });

    test('is sent once the change is accepted', async () => {
        const user = await renderApp(robin);
        await pressDrawerEntry(user, 'Outbox');
        await screen.findByText('To Mara Okafor');

        await pressButton(user, 'Accept');

        await screen.findByText('Nothing to send');
        expect(await listSentTexts(robin, conversationId)).toEqual(['Hello', 'Is that you?']);
    });

    test('has no Retry button', async () => {
        const user = await renderApp(robin);

        await pressDrawerEntry(user, 'Outbox');

        await screen.findByRole('button', { name: 'Accept' });
        expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    });

    test('is listed with its text', async () => {
        const user = await renderApp(robin);

        await pressDrawerEntry(user, 'Outbox');

        expect(await screen.findByText('Is that you?')).toBeOnTheScreen();
    });

    test('shows neither its text nor its recipient under the biometric lock', async () => {
        await updatePrivacySettings(robin.session, { biometricLock: true });
        const user = await renderApp(robin);

        await pressDrawerEntry(user, 'Outbox');

        await screen.findByText('Held until you accept the new safety number.');
        expect(screen.queryByText(/Mara|Is that you/, { includeHiddenElements: true })).toBeNull();
    });
});

test('Retry sends a held group message after the member with the changed key has left', async () => {
    const [robin, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
    const conversationId = await createTestGroup(robin, mara);
    await replaceServerKeys(mara);
    await lookUpKeys(robin.session, [mara.address]);
    await sendText(robin, conversationId, 'Is that you?');
    await leaveGroup(mara.session, conversationId);
    await synchronizeDevices(robin);
    const user = await renderApp(robin);
    await pressDrawerEntry(user, 'Outbox');

    await pressButton(user, 'Retry');

    expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
});
