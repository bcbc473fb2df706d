import { screen, waitFor } from '@testing-library/react-native';

import { getOwnContactCode, refreshKeys } from '~/global/contacts/verification';

import { replaceServerKeys, signUpDevices } from '../../../../tests/support/groups';
import { pressButton } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

let robin;
let mara;

beforeEach(async () => {
    [robin, mara] = await signUpDevices(2);
    robin.services.linking.setInitialUrl(await getOwnContactCode(mara.session));
});

test('an address becomes a named contact', async () => {
    const user = await renderApp(robin);

    await pressButton(user, 'Add to contacts');
    await user.paste(await screen.findByLabelText('Name'), 'Mara Okafor');
    await pressButton(user, 'Save');

    expect(await screen.findByRole('heading', { name: 'Mara Okafor' })).toBeOnTheScreen();
});

test('Undo reverts a block', async () => {
    const user = await renderApp(robin);
    await pressButton(user, 'Block');
    await screen.findByRole('button', { name: 'Unblock' });

    await pressButton(user, 'Undo');

    expect(await screen.findByRole('button', { name: 'Block' })).toBeOnTheScreen();
});

test('a key change shows a notice until it is accepted', async () => {
    await refreshKeys(robin.session, mara.address);
    await replaceServerKeys(mara);
    await refreshKeys(robin.session, mara.address);
    const user = await renderApp(robin);
    const notice = await screen.findByText(`Your safety number with ${mara.username} changed`);

    await pressButton(user, 'Accept');

    await waitFor(() => expect(notice).not.toBeOnTheScreen());
});

test('a safety number can be marked as verified', async () => {
    const user = await renderApp(robin);

    await pressButton(user, 'Safety number');
    await pressButton(user, 'Mark as verified');

    expect(await screen.findByText(`You have verified ${mara.username}`)).toBeOnTheScreen();
});

test('Report abuse opens a mail to the operator', async () => {
    const user = await renderApp(robin);

    await pressButton(user, 'Report abuse');

    expect(await screen.findByText(`abuse@${robin.session.mailDomain}`)).toBeOnTheScreen();
});
