import { getMail } from '~/global/mail/messages';
import { setPreference } from '~/global/records/preferences';

import { storeMail } from '../../../../tests/support/mailEntities';
import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { loadCredentials } from '../accountStorage';
import { restoreSession, startSession } from '../authentication';
import { getSessionHolder } from '../sessionHolder';

let session;

beforeEach(async () => {
    session = await openOfflineSession();
});

afterEach(closeOfflineSessions);

async function findMailAfterSignIn(mailId) {
    const account = { id: session.accountId, username: session.username, address: session.address };
    const nextSession = await startSession(session.services, {
        token: 'new',
        account,
        accountSeed: session.keyring.accountSeed,
    });
    const mail = await getMail(nextSession, mailId);
    await nextSession.close();
    return mail;
}

test('an expired session keeps its mail for the next sign-in', async () => {
    const mailId = await storeMail(session);

    await session.end('expired');

    expect(await findMailAfterSignIn(mailId)).not.toBeNull();
});

test('signing out erases the mail', async () => {
    const mailId = await storeMail(session);

    await session.end('signedOut');

    expect(await findMailAfterSignIn(mailId)).toBeNull();
});

test('signing out erases the device although a close callback fails', async () => {
    session.onClose(() => Promise.reject(new Error('Simulated failure')));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await session.end('signedOut');

    expect(await session.services.keyValueStore.getAllKeys()).toEqual([]);
});

test.each(['signedOut', 'expired'])('a session that is ending as %s cannot be restored', async reason => {
    let restoredSession;
    session.onClose(async () => {
        restoredSession = await restoreSession(session.services);
    });

    await session.end(reason);

    expect(restoredSession).toBeNull();
});

test.each([
    ['outbox', () => setPreference(session, 'displayName', 'Robin')],
    ['cache', () => session.cache.set('aliases', [])],
])('a write to the %s after sign-out stores nothing', async (_storeName, writeValue) => {
    await session.end('signedOut');

    await expect(writeValue()).rejects.toMatchObject({ code: 'session_closed' });

    expect(await session.services.keyValueStore.getAllKeys()).toEqual([]);
});

test('a secure store read error erases nothing', async () => {
    await session.close();
    jest.spyOn(session.services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));

    await expect(restoreSession(session.services)).rejects.toThrow('Keychain is locked');

    expect(await loadCredentials(session.services)).toMatchObject({ username: 'robin' });
});

test('credentials that outlived an uninstallation are erased', async () => {
    await session.close();
    await session.services.keyValueStore.clear();

    await restoreSession(session.services);

    expect(await loadCredentials(session.services)).toBeNull();
});

test('the screens and the background task share one session', async () => {
    await session.close();

    const sessions = await Promise.all([1, 2].map(() => getSessionHolder(session.services).loadSession()));
    await sessions[0].close();

    expect(sessions[1]).toBe(sessions[0]);
});
