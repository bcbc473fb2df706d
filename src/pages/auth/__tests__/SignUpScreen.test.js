import { screen } from '@testing-library/react-native';

import { createDevice } from '../../../../tests/support/devices';
import { fillFields, pressButton } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

let user;

beforeEach(async () => {
    user = await renderApp(await createDevice());
    await pressButton(user, 'Sign up');
});

test('an address at another provider is refused as the username', async () => {
    await fillFields(user, { Username: 'dana.k@example.com' });

    await pressButton(user, 'Create account');

    expect(await screen.findByText('Use only a–z, 0–9 and dots')).toBeOnTheScreen();
});

test('a weak password of sufficient length gets advice', async () => {
    await fillFields(user, { Password: 'aaaaaaaaaa' });

    expect(await screen.findByText(/^Easy to guess/)).toBeOnTheScreen();
});
