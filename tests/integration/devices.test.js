import { getRecord, setRecord } from '~/global/records/records';

import { signInDevice, signUpDevice, synchronizeDevices } from '../support/devices';
import { queryServerDatabase } from '../support/server';
import { waitUntil } from '../support/waitUntil';

function listServerRecords(device) {
    return queryServerDatabase("SELECT id FROM records WHERE account_id = $1 AND purpose = 'example'", [device.accountId]);
}

test('an offline edit survives a restart and reaches a second device', async () => {
    const phone = await signUpDevice();
    const tablet = await signInDevice(phone);
    phone.goOffline();
    await setRecord(phone.session, 'example', 'color', 'teal');
    await phone.restart();

    await phone.goOnline();
    await synchronizeDevices(phone, tablet);

    expect(await getRecord(tablet.session, 'example', 'color')).toBe('teal');
});

test('a request whose response is lost fails on the device', async () => {
    const phone = await signUpDevice();

    phone.network.loseNextResponse('GET /account');

    await expect(phone.session.api.get('/account')).rejects.toMatchObject({ code: 'network_unreachable' });
});

test('an edit stays in the outbox while its response is dropped', async () => {
    const phone = await signUpDevice();
    phone.network.dropResponses();

    await setRecord(phone.session, 'example', 'color', 'teal');
    await waitUntil(async () => (await listServerRecords(phone)).length === 1);

    expect(await phone.session.outbox.getEntries()).toHaveLength(1);
});
