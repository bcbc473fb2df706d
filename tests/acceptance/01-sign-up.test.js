import { screen } from '@testing-library/react-native';

import { fillRecoveryCheck, readRecoveryCode } from '../support/authScreens';
import { createDevice, createUsername, TEST_PASSWORD } from '../support/devices';
import { fillFields, pressButton } from '../support/interactions';
import { restoreScryptCost } from '../support/jest/reduceScryptCost';
import { renderApp } from '../support/renderApp';
import { queryServerDatabase } from '../support/server';

beforeAll(restoreScryptCost);

async function submitSignUp(fields) {
    const user = await renderApp(await createDevice());
    await pressButton(user, 'Sign up');
    await fillFields(user, {
        Username: createUsername(),
        Password: TEST_PASSWORD,
        'Confirm password': TEST_PASSWORD,
        ...fields,
    });
    await pressButton(user, 'Create account');
    return user;
}

test('signing up leads to an empty Inbox and a trial of 3 days and 1 GB', async () => {
    const user = await submitSignUp();

    await fillRecoveryCheck(user, await readRecoveryCode(user));
    await pressButton(user, 'Open my inbox');

    expect(await screen.findByText('No mail yet')).toBeOnTheScreen();
    expect(await screen.findByText('Trial: 3 days left · 1 GB')).toBeOnTheScreen();
});

test('wrong recovery words create no account', async () => {
    const username = createUsername();
    const user = await submitSignUp({ Username: username });
    const words = await readRecoveryCode(user);

    await fillRecoveryCheck(
        user,
        words.map(word => `${word}x`),
    );
    await pressButton(user, 'Open my inbox');

    expect(await screen.findAllByText(/^That isn’t word \d+/)).toHaveLength(3);
    expect(await queryServerDatabase('SELECT id FROM accounts WHERE username = $1', [username])).toEqual([]);
});

test.each([
    [{ Username: 'post.master' }, 'That username isn’t available'],
    [{ Password: 'too short', 'Confirm password': 'too short' }, 'Use at least 10 characters'],
    [{ 'Confirm password': 'a different password' }, 'The passwords don’t match'],
])('sign-up with %j shows "%s"', async (fields, expected) => {
    await submitSignUp(fields);

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});
