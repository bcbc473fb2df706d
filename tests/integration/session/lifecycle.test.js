import { once } from 'node:events';
import net from 'node:net';

import { signIn, signOut } from '~/global/session/authentication';
import { getSessionHolder } from '~/global/session/sessionHolder';

import { addCleanup } from '../../support/cleanup';
import { listFolderMessages, sendDraft } from '../../support/compose';
import { signUpDevice, synchronizeDevices } from '../../support/devices';
import { queryServerDatabase } from '../../support/server';
import { readDeviceStorage } from '../../support/storedData';
import { waitUntil } from '../../support/waitUntil';

let device;

beforeEach(async () => {
    device = await signUpDevice();
});

/** Revokes the token without disconnecting its socket, so the device learns of it from its next request. */
function revokeToken() {
    return queryServerDatabase("UPDATE sessions SET revocation_reason = 'credentials_changed' WHERE account_id = $1", [
        device.accountId,
    ]);
}

function sendMailToSelf() {
    return sendDraft(device.session, { to: [{ address: device.address }], subject: 'Reminder', text: 'Call the bank' });
}

test('signing out revokes the token', async () => {
    await signOut(device.session);

    const rows = await queryServerDatabase('SELECT revocation_reason FROM sessions WHERE account_id = $1', [
        device.accountId,
    ]);
    expect(rows).toEqual([{ revocation_reason: 'logged_out' }]);
});

test('signing out erases the device although the server answers 401', async () => {
    await revokeToken();

    await signOut(device.session);

    expect(await readDeviceStorage(device)).toEqual({});
});

test('signing out during a send erases the device', async () => {
    const { session } = device;
    device.network.dropResponses();
    await sendMailToSelf();
    await waitUntil(() => session.outbox.getEntries().some(entry => entry.wasAttempted));

    await session.end('signedOut');

    expect(await readDeviceStorage(device)).toEqual({});
});

test('mail that a 401 interrupted is delivered once after the next sign-in', async () => {
    const { session, services } = device;
    device.goOffline();
    await sendMailToSelf();
    await revokeToken();
    device.network.restore();
    services.networkMonitor.setOnline(true);
    await new Promise(resolve => session.events.on('session:ended', resolve));

    getSessionHolder(services).setSession(await signIn(services, { username: device.username, password: device.password }));
    await synchronizeDevices(device);

    expect(await listFolderMessages(device.session, 'inbox')).toMatchObject([{ subject: 'Reminder' }]);
});

test('a server that never answers times out into the status unreachable', async () => {
    const silentServer = net.createServer(connection => addCleanup(() => connection.destroy()));
    addCleanup(() => silentServer.close());
    await once(silentServer.listen(0, '127.0.0.1'), 'listening');
    device.services.apiBaseUrl = `http://127.0.0.1:${silentServer.address().port}`;

    const { connection } = await device.restart();
    await waitUntil(() => connection.getStatus() !== 'connecting');

    expect(connection.getStatus()).toBe('unreachable');
});
