import { addHours } from 'date-fns/addHours';

import {
    createAlias,
    deleteAlias,
    getAliases,
    restoreAliasState,
    setAliasActive,
    setAliasAutoDisable,
    setAliasLabel,
} from '~/global/aliases/aliases';

import { signInDevice, signUpDevice, synchronizeDevices } from '../../support/devices';
import { queryServerDatabase, sendExternalMail } from '../../support/server';

let device;
let otherDevice;
let alias;

async function getAlias({ session }) {
    return (await getAliases(session)).find(({ id }) => id === alias.id);
}

beforeAll(async () => {
    device = await signUpDevice();
    otherDevice = await signInDevice(device);
});

beforeEach(async () => {
    alias = await createAlias(device.session, { label: 'Travel', autoDisable: 'day' });
});

afterEach(async () => {
    jest.restoreAllMocks();
    await device.goOnline();
    await deleteAlias(device.session, alias.id);
    await synchronizeDevices(device, otherDevice);
});

test('a new alias reaches another device with its label', async () => {
    await synchronizeDevices(otherDevice);

    expect(await getAlias(otherDevice)).toMatchObject({ address: alias.address, label: 'Travel', state: 'active' });
});

test('the server stores the label encrypted', async () => {
    const [row] = await queryServerDatabase('SELECT enc_label FROM aliases WHERE id = $1', [alias.id]);

    expect(row.enc_label.includes('Travel')).toBe(false);
});

test('repeating a creation returns the same alias', async () => {
    await createAlias(device.session, { id: alias.id, label: 'Travel' });

    expect(await getAliases(device.session)).toMatchObject([{ address: alias.address }]);
});

test('received mail raises the count', async () => {
    await sendExternalMail({ to: alias.address, text: 'Hello' });
    await synchronizeDevices(device);

    expect(await getAlias(device)).toMatchObject({ receivedCount: 1 });
});

test('an offline edit shows as queued after a restart', async () => {
    device.goOffline();

    await setAliasActive(device.session, alias.id, false);
    await device.restart();

    expect(await getAlias(device)).toMatchObject({ state: 'disabled', isQueued: true });
});

test('offline edits of different fields on two devices merge', async () => {
    device.goOffline();
    await setAliasLabel(device.session, alias.id, 'Trains');
    await setAliasActive(otherDevice.session, alias.id, false);

    await device.goOnline();
    await synchronizeDevices(device, otherDevice);

    expect(await getAlias(otherDevice)).toMatchObject({ label: 'Trains', state: 'disabled' });
});

test('an edit of an alias that another device deleted leaves the outbox', async () => {
    device.goOffline();
    await setAliasLabel(device.session, alias.id, 'Trains');
    await deleteAlias(otherDevice.session, alias.id);
    await synchronizeDevices(otherDevice);

    await device.goOnline();
    await synchronizeDevices(device);

    expect(device.session.outbox.getEntries()).toEqual([]);
});

test('an alias is disabled once its time has passed', async () => {
    const laterTime = addHours(Date.now(), 26).getTime();
    jest.spyOn(Date, 'now').mockReturnValue(laterTime);

    expect(await getAlias(device)).toMatchObject({ state: 'disabled', disablesAt: null });
});

test('automatic disabling can be cancelled', async () => {
    await setAliasAutoDisable(device.session, alias.id, 'never');
    await synchronizeDevices(device, otherDevice);

    expect(await getAlias(otherDevice)).toMatchObject({ state: 'active', disablesAt: null });
});

test('undoing a disable restores the timer', async () => {
    await setAliasActive(device.session, alias.id, false);

    await restoreAliasState(device.session, alias);
    await synchronizeDevices(device);

    expect(await getAlias(device)).toMatchObject({ state: 'active', disablesAt: alias.disablesAt });
});
