import { screen } from '@testing-library/react-native';

import { postPurchase } from '~/global/api/billing';

import { issuePrepaidCode } from '../../../../tests/support/billing';
import { signInDevice, signUpDevice } from '../../../../tests/support/devices';
import { pressButton } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';
import { queryServerDatabase } from '../../../../tests/support/server';

/** Opens Subscription on a new account and starts buying 1 GB for 12 months with the fake's `outcome`. */
async function startPurchase(outcome) {
    const device = await signUpDevice();
    device.services.billing.setOutcome(outcome);
    const user = await renderApp(device);
    await pressButton(user, 'See plans');
    await pressButton(user, 'Get 1 GB for $25.12');
    return user;
}

async function redeemCode(code) {
    const user = await startPurchase('prepaidCode');
    await user.paste(await screen.findByLabelText('Prepaid code'), code);
    await pressButton(user, 'Redeem code');
    return user;
}

test.each([
    ['success', /You have 1 GB/],
    ['cancel', /Purchase cancelled/],
    ['failure', /The payment didn’t go through/],
    ['timeout', /The payment wasn’t confirmed in time/],
])('the outcome %s has its own state', async (outcome, expectedText) => {
    await startPurchase(outcome);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the smallest size that holds the stored data is preselected', async () => {
    const device = await signUpDevice();
    await queryServerDatabase('UPDATE accounts SET used_bytes = quota_bytes WHERE id = $1', [device.accountId]);
    const user = await renderApp(await signInDevice(device));

    await pressButton(user, 'See plans');

    expect(await screen.findByRole('radio', { name: /^5 GB/ })).toBeChecked();
});

test('an invalid code is reported and stays in its field', async () => {
    await redeemCode('AAAA-BBBB');

    expect(await screen.findByText(/This code isn’t valid/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Prepaid code')).toHaveDisplayValue('AAAA-BBBB');
});

test('a code that another account redeemed is reported as used', async () => {
    const code = await issuePrepaidCode('5gb-12m');
    const { api, cipher } = (await signUpDevice()).session;
    await postPurchase(api, { id: cipher.createId(), productId: '5gb-12m', receipt: code });

    await redeemCode(code);

    expect(await screen.findByText('This code has already been used.')).toBeOnTheScreen();
});

test('a code for another product can be redeemed for that product', async () => {
    const user = await redeemCode(await issuePrepaidCode('5gb-6m'));

    await pressButton(user, 'Get 5 GB for 6 months');

    expect(await screen.findByText('You have 5 GB')).toBeOnTheScreen();
});
