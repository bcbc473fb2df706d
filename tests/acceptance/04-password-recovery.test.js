import { screen } from '@testing-library/react-native';

import { sendMail } from '~/global/compose/sending';

import { createDevice, signUpDevice, synchronizeDevices } from '../support/devices';
import { fillFields, pressButton } from '../support/interactions';
import { restoreScryptCost } from '../support/jest/reduceScryptCost';
import { renderApp } from '../support/renderApp';

const NEW_PASSWORD = 'a brand new password';

beforeAll(restoreScryptCost);

async function submitRecoveryCode(username, words) {
    const user = await renderApp(await createDevice());
    await pressButton(user, 'Sign in');
    await pressButton(user, 'Use recovery code');
    await fillFields(user, { 'Recovery code': words.join(' '), Username: username });
    await pressButton(user, 'Continue');
    return user;
}

test('old mail decrypts after the recovery code sets a new password', async () => {
    const [sender, owner] = await Promise.all([signUpDevice(), signUpDevice()]);
    await sendMail(sender.session, { to: [{ address: owner.address }], subject: 'Keys', text: 'They are under the mat.' });
    await synchronizeDevices(sender);
    const user = await submitRecoveryCode(owner.username, owner.recoveryWords);

    await fillFields(user, { 'New password': NEW_PASSWORD, 'Confirm new password': NEW_PASSWORD });
    await pressButton(user, 'Save and sign in');

    expect(await screen.findByText('They are under the mat.')).toBeOnTheScreen();
});

test('a misspelt word is pointed out', async () => {
    await submitRecoveryCode('robin', ['orbit', 'canvass']);

    expect(await screen.findByRole('alert')).toHaveTextContent('Word 2, “canvass”, looks misspelt. Did you mean “canvas”?');
});
