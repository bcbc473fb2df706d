import { deleteMailPermanently, emptyFolder, updateMail } from '~/global/mail/actions';
import { getPreferences, setPreference } from '~/global/records/preferences';
import { signIn } from '~/global/session/authentication';
import { getKeyPin, setKeyVerified } from '~/global/trust/keyPins';
import { runBackgroundSync } from '~/store/backgroundSync';

import { createDevice, signInDevice, signUpDevice, synchronizeDevices } from '../../support/devices';
import { exchangeMail, listFolderThreads } from '../../support/mailbox';
import { sendExternalMail } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

let sender;
let phone;

beforeAll(async () => {
    sender = await signUpDevice();
});

beforeEach(async () => {
    phone = await signUpDevice();
});

test('mail from the gateway appears live as encrypted on arrival', async () => {
    await sendExternalMail({ to: phone.address, subject: 'Tickets', text: 'Coach C' });

    const row = await waitUntil(async () => (await listFolderThreads(phone))[0]);

    expect(row).toMatchObject({ subject: 'Tickets', preview: 'Coach C', security: 'encryptedOnArrival', isUnread: true });
});

test('an edit reaches another device live', async () => {
    await exchangeMail(sender, phone, ['Lease']);
    const tablet = await signInDevice(phone);
    const [{ id }] = await listFolderThreads(phone);

    await updateMail(phone.session, [id], { folder: 'archive' });

    expect(await waitUntil(async () => (await listFolderThreads(tablet, 'archive'))[0])).toMatchObject({ id });
});

test('two devices that read, moved and deleted the same mail offline converge', async () => {
    await exchangeMail(sender, phone, ['Deleted', 'Kept']);
    const tablet = await signInDevice(phone);
    const [kept, deleted] = await listFolderThreads(phone);
    phone.goOffline();
    tablet.goOffline();
    await updateMail(phone.session, [kept.id, deleted.id], { read: true });
    await deleteMailPermanently(phone.session, [deleted.id]);
    await updateMail(tablet.session, [kept.id, deleted.id], { folder: 'archive' });

    await Promise.all([phone.goOnline(), tablet.goOnline()]);
    await synchronizeDevices(phone, tablet);

    const expectedRows = [{ subject: 'Kept', isUnread: false }];
    expect([await listFolderThreads(phone, 'archive'), await listFolderThreads(tablet, 'archive')]).toMatchObject([
        expectedRows,
        expectedRows,
    ]);
});

test('emptying Trash frees its storage', async () => {
    await exchangeMail(sender, phone, ['Old']);
    const [{ id }] = await listFolderThreads(phone);
    await updateMail(phone.session, [id], { folder: 'trash' });

    await emptyFolder(phone.session, 'trash');
    await synchronizeDevices(phone);

    expect(await phone.session.cache.get('account')).toMatchObject({ usedBytes: 0 });
});

test('a new device shows the newest mail before its initial sync completes', async () => {
    await exchangeMail(sender, phone, ['Older', 'Newest']);
    const tablet = await createDevice();
    tablet.network.loseNextResponse('GET /sync');

    const session = await signIn(tablet.services, phone);
    await session.sync.prefetchChanges(() => []);

    const subjects = (await listFolderThreads({ session })).map(row => row.subject);
    const { isInitialSync } = session.sync.getProgress();
    await session.close();
    expect({ subjects, isInitialSync }).toEqual({ subjects: ['Newest', 'Older'], isInitialSync: true });
});

test("a new device's first-use pin does not overwrite a verified one", async () => {
    await exchangeMail(sender, phone, ['Hello']);
    await setKeyVerified(phone.session, sender.address, true);
    await synchronizeDevices(phone);

    const tablet = await signInDevice(phone);
    await synchronizeDevices(tablet, phone);

    const pins = await Promise.all([phone, tablet].map(device => getKeyPin(device.session, sender.address)));
    expect(pins).toMatchObject([{ isVerified: true }, { isVerified: true }]);
});

test('devices that change different preferences offline keep both changes', async () => {
    const tablet = await signInDevice(phone);
    tablet.goOffline();
    await setPreference(tablet.session, 'accent', 'blue');
    await setPreference(phone.session, 'displayName', 'Robin');

    await tablet.goOnline();
    await synchronizeDevices(phone, tablet);

    expect(await getPreferences(phone.session)).toMatchObject({ accent: 'blue', displayName: 'Robin' });
});

test('the background task sends edits that were queued before the app ended', async () => {
    await exchangeMail(sender, phone, ['Lease']);
    const [{ id }] = await listFolderThreads(phone);
    phone.goOffline();
    await updateMail(phone.session, [id], { starred: true });
    await phone.session.close();
    phone.network.restore();
    phone.services.networkMonitor.setOnline(true);

    await runBackgroundSync(phone.services);

    expect(await phone.session.api.get(`/mail/${id}`)).toMatchObject({ starred: true });
});
