import { screen } from '@testing-library/react-native';

import { generateExpiredCode, setUpAuthenticator } from '../support/authenticator';
import { submitSignIn } from '../support/authScreens';
import { createDevice, signUpDevice } from '../support/devices';
import { fillFields, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openTotpStep() {
    const account = await signUpDevice();
    const authenticator = await setUpAuthenticator(account);
    const device = await createDevice();
    const user = await renderApp(device);
    await submitSignIn(user, account);
    return { account, authenticator, device, user };
}

test('a code that is 2 minutes old is rejected', async () => {
    const { authenticator, device, user } = await openTotpStep();

    await fillFields(user, { '6-digit code': generateExpiredCode(authenticator) });

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
    expect(device.session).toBeNull();
});

test('the current code signs in', async () => {
    const { authenticator, user } = await openTotpStep();

    await fillFields(user, { '6-digit code': authenticator.generate() });

    expect(await screen.findByText('No mail yet')).toBeOnTheScreen();
});

test('the fifth wrong code shows the time left of the lockout', async () => {
    const { authenticator, user } = await openTotpStep();

    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
        await fillFields(user, { '6-digit code': generateExpiredCode(authenticator) });
        await screen.findByRole('alert');
    }

    expect(await screen.findByText(/^You can try again in 1[45]:\d\d$/)).toBeOnTheScreen();
});

test('the recovery code stands in for a lost authenticator', async () => {
    const { account, user } = await openTotpStep();

    await pressButton(user, 'Lost your authenticator?');
    await fillFields(user, { 'Recovery code': account.recoveryWords.join(' ') });
    await pressButton(user, 'Turn off and sign in');

    expect(await screen.findByText('No mail yet')).toBeOnTheScreen();
});
