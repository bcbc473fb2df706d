import { subscribeToCodeRequests } from '~/global/billing/prepaidCodes';

import { signInDevice, signUpDevice } from '../../support/devices';

let device;

beforeEach(async () => {
    device = await signUpDevice();
});

test('a purchase updates the plan on the device', async () => {
    await device.session.billing.purchase('5gb-6m');

    expect(await device.session.cache.get('account')).toMatchObject({ plan: 'paid', quotaBytes: 5 * 2 ** 30 });
});

test('another device is notified of the entitlement', async () => {
    const otherDevice = await signInDevice(device);
    const entitlement = new Promise(resolve => otherDevice.session.billing.onEntitlementChange(resolve));

    await device.session.billing.purchase('1gb-1m');

    expect(await entitlement).toMatchObject({ productId: '1gb-1m', state: 'active' });
});

test('closing the code sheet while the code is being redeemed does not cancel the purchase', async () => {
    device.services.billing.setOutcome('prepaidCode');
    subscribeToCodeRequests(device.session, ({ productId, submitCode, cancel }) => {
        submitCode(`fake:${productId}:${device.accountId}`, productId);
        cancel();
    });

    expect(await device.session.billing.purchase('1gb-1m')).toMatchObject({ productId: '1gb-1m' });
});

test('restore returns the purchase on a new device', async () => {
    const subscription = await device.session.billing.purchase('20gb-12m');
    const newDevice = await signInDevice(device);

    expect(await newDevice.session.billing.restore()).toEqual(subscription);
});

test('restore returns null for an account that has never paid', async () => {
    expect(await device.session.billing.restore()).toBeNull();
});
