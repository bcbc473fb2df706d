import { screen } from '@testing-library/react-native';

import { createAlias, getAliases, TRIAL_ALIAS_LIMIT } from '~/global/aliases/aliases';

import { signUpDevice } from '../../../../tests/support/devices';
import { renderApp } from '../../../../tests/support/renderApp';

async function openAliases(labels) {
    const device = await signUpDevice();
    for (const label of labels) {
        await createAlias(device.session, { label });
    }
    const user = await renderApp(device);
    await user.press(await screen.findByRole('tab', { name: 'Aliases' }));
    const pressButton = async name => user.press(await screen.findByRole('button', { name }));
    return { device, user, pressButton };
}

test('a new alias is copied to the clipboard', async () => {
    const { device, user, pressButton } = await openAliases([]);

    await pressButton('New alias');
    await user.paste(await screen.findByLabelText('Label'), 'Travel');
    await pressButton('Create and copy');

    await screen.findByText('Alias created and copied');
    const address = await device.services.clipboard.getString();
    expect(await getAliases(device.session)).toMatchObject([{ label: 'Travel', address }]);
});

test('an abandoned creation does not return its alias to the next one', async () => {
    const { device, pressButton } = await openAliases([]);
    device.network.loseNextResponse('POST /aliases');
    await pressButton('New alias');
    await pressButton('Create and copy');
    await screen.findByText(/A new alias needs a connection/);
    await pressButton('Dismiss');

    await pressButton('New alias');
    await pressButton('Create and copy');

    await screen.findByText('Alias created and copied');
    expect((await device.session.api.get('/aliases')).items).toHaveLength(2);
});

test('the trial limit is explained with a link to the plans', async () => {
    const { pressButton } = await openAliases(Array(TRIAL_ALIAS_LIMIT).fill(''));

    await pressButton('New alias');
    await pressButton('Create and copy');

    expect(await screen.findByText(/Your plan includes 10 aliases/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test('search ignores case and accents', async () => {
    const { user, pressButton } = await openAliases(['Café', 'Travel']);

    await pressButton('Search aliases');
    await user.paste(screen.getByPlaceholderText('Search aliases'), 'CAFE');

    expect(screen.getByText('Café')).toBeOnTheScreen();
    expect(screen.queryByText('Travel')).not.toBeOnTheScreen();
});

test('the label can be edited', async () => {
    const { user, pressButton } = await openAliases(['Travel']);

    await pressButton('Options for Travel');
    await pressButton('Edit label');
    await user.paste(await screen.findByLabelText('Label'), 'Trains');
    await pressButton('Save');

    expect(await screen.findByText('Trains')).toBeOnTheScreen();
});

test('deleting the last alias shows the empty state', async () => {
    const { pressButton } = await openAliases(['Travel']);

    await pressButton('Options for Travel');
    await pressButton('Delete alias');
    await pressButton('Delete');

    expect(await screen.findByText('Keep your address private')).toBeOnTheScreen();
});
