import { act, screen } from '@testing-library/react-native';

import { getOwnContactCode } from '~/global/contacts/verification';
import { getOrCreateInviteLink } from '~/global/groups/invites';

import { createTestGroup, GROUP_NAME, signUpDevices } from '../../../../tests/support/groups';
import { pressButton, pressDrawerEntry } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

let robin;
let mara;
let link;

beforeAll(async () => {
    [robin, mara] = await signUpDevices(2);
    link = await getOrCreateInviteLink(mara.session, await createTestGroup(mara));
});

async function openScanner(permission) {
    robin.services.camera.setPermission(permission);
    const user = await renderApp(robin);
    await pressDrawerEntry(user, 'My QR code');
    await pressButton(user, 'Scan a code');
    return user;
}

async function scanCode(text) {
    await openScanner('granted');
    await screen.findByText(/^Point at/);
    await act(() => robin.services.camera.emitCode(text));
}

test('a scanned invite shows its group', async () => {
    await scanCode(link);

    expect(await screen.findByText(GROUP_NAME)).toBeOnTheScreen();
});

test('a scanned contact code opens the verified contact', async () => {
    await scanCode(await getOwnContactCode(mara.session));

    expect(await screen.findByRole('button', { name: 'Safety number', value: { text: 'Verified' } })).toBeOnTheScreen();
});

test.each(['https://example.org/menu', 'jonas', '@jonas'])('the code %s is reported', async text => {
    await scanCode(text);

    expect(await screen.findByText('That isn’t a Letterlock invite, contact code or address.')).toBeOnTheScreen();
});

test('a link can be entered when the camera is denied', async () => {
    const user = await openScanner('denied');

    await user.paste(await screen.findByLabelText('Invite link or address'), link);
    await pressButton(user, 'Continue');

    expect(await screen.findByText(GROUP_NAME)).toBeOnTheScreen();
});

test('an entered address opens its contact screen', async () => {
    const user = await openScanner('denied');

    await user.paste(await screen.findByLabelText('Invite link or address'), mara.address.toUpperCase());
    await pressButton(user, 'Continue');

    expect(await screen.findByRole('button', { name: 'Safety number' })).toBeOnTheScreen();
});

test('an entered address without an account is refused', async () => {
    const user = await openScanner('denied');

    await user.paste(await screen.findByLabelText('Invite link or address'), 'no.such.user');
    await pressButton(user, 'Continue');

    expect(await screen.findByText('No one on Letterlock has this address.')).toBeOnTheScreen();
});

test('the camera starts after the permission is granted in the system settings', async () => {
    await openScanner('denied');
    await screen.findByText('Camera access is off');

    await act(() => robin.services.appState.setState('background'));
    robin.services.camera.setPermission('granted');
    await act(() => robin.services.appState.setState('active'));

    expect(await screen.findByText(/^Point at/)).toBeOnTheScreen();
});
