import { screen } from '@testing-library/react-native';

import { synchronizeDevices } from '../../../../tests/support/devices';
import { fillFields, pressButton, pressTab } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';
import { signUpVaultDevice } from '../../../../tests/support/vault';

let device;
let user;

/** Other queries keep working, because background work runs them at any moment. */
function failItemQueries(database) {
    const { query } = database;
    return jest
        .spyOn(database, 'query')
        .mockImplementation((sql, parameters) =>
            sql.includes('FROM vaultItems') ? Promise.reject(new Error('SQLITE_BUSY')) : query(sql, parameters),
        );
}

beforeEach(async () => {
    device = await signUpVaultDevice();
    user = await renderApp(device);
    await pressTab(user, 'Vault');
    await pressButton(user, 'Add');
    await pressButton(user, 'New note');
});

test('leaving before the autosave lists the note', async () => {
    await fillFields(user, { Title: 'Door code' });

    await pressButton(user, 'Back');

    expect(await screen.findByRole('button', { name: 'Options for Door code' })).toBeOnTheScreen();
});

test('leaving asks for confirmation when the note cannot be saved', async () => {
    jest.spyOn(device.session.outbox, 'enqueue').mockRejectedValue(new Error('ENOSPC'));
    await fillFields(user, { Title: 'Door code' });

    await pressButton(user, 'Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('Retry opens a note that failed to load', async () => {
    await fillFields(user, { Title: 'Door code' });
    await pressButton(user, 'Back');
    await screen.findByRole('button', { name: 'Door code' });
    await synchronizeDevices(device);
    const querySpy = failItemQueries(device.session.database);
    await pressButton(user, 'Door code');
    await screen.findByText('That didn’t load');
    querySpy.mockRestore();

    await pressButton(user, 'Retry');

    expect(await screen.findByDisplayValue('Door code')).toBeOnTheScreen();
});
