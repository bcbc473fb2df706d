import { screen } from '@testing-library/react-native';

import { createAlias, getAliases, TRIAL_ALIAS_LIMIT } from '~/global/aliases/aliases';

import { signUpDevice } from '../../../../tests/support/devices';
import { pressButton, pressTab } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

let device;
let user;

async function openAliases(labels) {
    device = await signUpDevice();
    for (const label of labels) {
        await createAlias(device.session, { label });
    }
    user = await renderApp(device);
    await pressTab(user, 'Aliases');
}

test('a new alias is copied to the clipboard', async () => {
    await openAliases([]);

    await pressButton(user, 'New alias');
    await user.paste(await screen.findByLabelText('Label'), 'Travel');
    await pressButton(user, 'Create and copy');

    await screen.findByText('Alias created and copied');
    const address = await device.services.clipboard.getString();
    expect(await getAliases(device.session)).toMatchObject([{ label: 'Travel', address }]);
});

test('Return in the label field creates the alias', async () => {
    await openAliases([]);
    await pressButton(user, 'New alias');

    await user.type(await screen.findByLabelText('Label'), 'Gym', { submitEditing: true });

    await screen.findByText('Alias created and copied');
    expect(await getAliases(device.session)).toMatchObject([{ label: 'Gym' }]);
});

test('an abandoned creation does not return its alias to the next one', async () => {
    await openAliases([]);
    device.network.loseNextResponse('POST /aliases');
    await pressButton(user, 'New alias');
    await pressButton(user, 'Create and copy');
    await screen.findByText(/A new alias needs a connection/);
    await pressButton(user, 'Dismiss');

    await pressButton(user, 'New alias');
    await pressButton(user, 'Create and copy');

    await screen.findByText('Alias created and copied');
    expect((await device.session.api.get('/aliases')).items).toHaveLength(2);
});

test('the trial limit is explained, with a link to the plans, as soon as the sheet opens', async () => {
    await openAliases(Array(TRIAL_ALIAS_LIMIT).fill(''));

    await pressButton(user, 'New alias');

    expect(await screen.findByText(/Your plan includes 10 aliases/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test('search ignores case and accents', async () => {
    await openAliases(['Café', 'Travel']);

    await pressButton(user, 'Search aliases');
    await user.paste(screen.getByPlaceholderText('Search aliases'), 'CAFE');

    expect(await screen.findByText('Café')).toBeOnTheScreen();
    expect(screen.queryByText('Travel')).not.toBeOnTheScreen();
});

test('the label can be edited', async () => {
    await openAliases(['Travel']);

    await pressButton(user, 'Options for Travel');
    await pressButton(user, 'Edit label');
    await user.paste(await screen.findByLabelText('Label'), 'Trains');
    await pressButton(user, 'Save');

    expect(await screen.findByText('Trains')).toBeOnTheScreen();
});

test('deleting the last alias shows the empty state', async () => {
    await openAliases(['Travel']);

    await pressButton(user, 'Options for Travel');
    await pressButton(user, 'Delete alias');
    await pressButton(user, 'Delete');

    expect(await screen.findByText('Keep your address private')).toBeOnTheScreen();
});

test('"Write from this alias" opens Compose with the alias as the sender', async () => {
    await openAliases(['Travel']);
    const [{ address }] = await getAliases(device.session);

    await pressButton(user, 'Options for Travel');
    await pressButton(user, 'Write from this alias');

    expect(await screen.findByRole('button', { name: `From ${address}` })).toBeOnTheScreen();
});
