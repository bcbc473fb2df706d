import { screen } from '@testing-library/react-native';

import { submitSignIn } from '../support/authScreens';
import { createDevice, createUsername, signUpDevice, TEST_PASSWORD } from '../support/devices';
import { restoreScryptCost } from '../support/jest/reduceScryptCost';
import { renderApp } from '../support/renderApp';

let account;

beforeAll(async () => {
    restoreScryptCost();
    account = await signUpDevice();
});

test('a wrong password shows only the generic error', async () => {
    const user = await renderApp(await createDevice());

    await submitSignIn(user, { username: account.username, password: 'not the password' });

    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong username or password');
});

test('an unknown username shows the same error', async () => {
    const user = await renderApp(await createDevice());

    await submitSignIn(user, { username: createUsername(), password: TEST_PASSWORD });

    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong username or password');
});

test('the whole address in capitals signs in', async () => {
    const user = await renderApp(await createDevice());

    await submitSignIn(user, { username: ` ${account.address.toUpperCase()} `, password: account.password });

    expect(await screen.findByText('No mail yet')).toBeOnTheScreen();
});
