import { RefreshControl } from 'react-native';
import { act, screen } from '@testing-library/react-native';

import { createAlias } from '~/global/aliases/aliases';
import { saveContact } from '~/global/contacts/contacts';

import { fillStorage } from '../../../../tests/support/billing';
import { editDraft } from '../../../../tests/support/compose';
import { signInDevice, signUpDevice } from '../../../../tests/support/devices';
import { pressButton, pressTab } from '../../../../tests/support/interactions';
import { storeMail } from '../../../../tests/support/mailEntities';
import { renderApp } from '../../../../tests/support/renderApp';

let device;

beforeEach(async () => {
    device = await signUpDevice();
});

test('pulling an empty folder syncs', async () => {
    await renderApp(device);
    await screen.findByText('No mail yet');
    const refresh = jest.spyOn(device.session.connection, 'refresh');

    // React Native's Jest mock renders no props, and exposes the mounted control as `latestRef`.
    await act(() => RefreshControl.latestRef.props.onRefresh());

    expect(refresh).toHaveBeenCalled();
});

test('an empty Inbox does not invite mail while storage is full', async () => {
    await fillStorage(device);

    await renderApp(await signInDevice(device));

    expect(await screen.findByText(/^New mail can arrive once you free up space/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Share your address/)).not.toBeOnTheScreen();
});

test('the alias filter stays on in another folder', async () => {
    const alias = await createAlias(device.session, { label: 'Travel' });
    await storeMail(device.session, { folder: 'archive', aliasId: alias.id, content: { subject: 'Tickets' } });
    await storeMail(device.session, { folder: 'archive', content: { subject: 'Lease' } });
    const user = await renderApp(device);
    await pressButton(user, 'Alias');
    await user.press(await screen.findByRole('radio', { name: /Travel/ }));

    await pressTab(user, /Archive/);

    expect(await screen.findByText('Tickets')).toBeOnTheScreen();
    expect(screen.queryByText('Lease')).not.toBeOnTheScreen();
});

test('the chip of the alias filter clears it', async () => {
    await createAlias(device.session, { label: 'Travel' });
    await storeMail(device.session, { content: { subject: 'Lease' } });
    const user = await renderApp(device);
    await pressButton(user, 'Alias');
    await user.press(await screen.findByRole('radio', { name: /Travel/ }));
    await screen.findByText('No mail for this alias');

    await pressButton(user, 'Clear filter: Travel');

    expect(await screen.findByText('Lease')).toBeOnTheScreen();
});

test('Compose starts from the alias of the filter', async () => {
    const alias = await createAlias(device.session, { label: 'Travel' });
    const user = await renderApp(device);
    await pressButton(user, 'Alias');
    await user.press(await screen.findByRole('radio', { name: /Travel/ }));

    await pressButton(user, 'Compose');

    expect(await screen.findByRole('button', { name: `From ${alias.address}` })).toBeOnTheScreen();
});

test('a search filter without text or results has its own empty state', async () => {
    const user = await renderApp(device);
    await pressButton(user, 'Search mail');

    await pressTab(user, 'Starred');

    expect(await screen.findByText('No starred mail')).toBeOnTheScreen();
});

test('the folder sheet leads to the starred mail', async () => {
    const user = await renderApp(device);
    await pressButton(user, 'All folders');

    await user.press(await screen.findByRole('radio', { name: 'Starred' }));

    expect(await screen.findByRole('tab', { name: 'Starred' })).toBeSelected();
});

test('the folder sheet opens a folder', async () => {
    const user = await renderApp(device);
    await pressButton(user, 'All folders');

    await user.press(await screen.findByRole('radio', { name: /Trash/ }));

    expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});

test("a listed draft shows its contact's new name", async () => {
    await editDraft(device.session, { to: [{ name: '', address: 'office@example.com' }] });
    const user = await renderApp(device);
    await pressTab(user, /Drafts/);
    await screen.findByText(/office@example\.com/);

    await saveContact(device.session, { name: 'Landlady', address: 'office@example.com' });

    expect(await screen.findByText(/Landlady/)).toBeOnTheScreen();
});
