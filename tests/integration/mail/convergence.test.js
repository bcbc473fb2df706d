import fc from 'fast-check';

import { sendMail } from '~/global/compose/sending';
import { deleteMailPermanently, updateMail } from '~/global/mail/actions';

import { signInDevice, signUpDevice, synchronizeDevices } from '../../support/devices';
import { exchangeMail, listFolderThreads } from '../../support/mailbox';
import { waitUntil } from '../../support/waitUntil';

const FOLDERS = ['inbox', 'sent', 'archive', 'spam', 'trash'];

let devices;
let correspondent;
const sentSubjects = [];

async function getLocalStates(device) {
    const rows = await device.session.database.query('SELECT id, folder, isRead, isStarred FROM mail ORDER BY id');
    return rows.map(row => ({ id: row.id, folder: row.folder, read: row.isRead === 1, starred: row.isStarred === 1 }));
}

async function getServerStates(device) {
    const pages = await Promise.all(
        FOLDERS.map(folder => device.session.api.get('/mail', { params: { folder, limit: 100 } })),
    );
    const states = pages.flatMap(page => page.items).map(({ id, folder, read, starred }) => ({ id, folder, read, starred }));
    return states.sort((first, second) => (first.id < second.id ? -1 : 1));
}

async function selectMailIds(device, index) {
    return (await getLocalStates(device)).slice(index, index + 1).map(state => state.id);
}

function sendUniqueMail(device) {
    sentSubjects.push(`Mail ${sentSubjects.length}`);
    return sendMail(device.session, {
        to: [{ address: correspondent.address }],
        subject: sentSubjects.at(-1),
        text: 'Body',
    });
}

const OPERATIONS = {
    goOffline: device => device.goOffline(),
    goOnline: device => device.goOnline(),
    dropResponses: device => device.network.dropResponses(),
    restart: device => device.restart(),
    send: sendUniqueMail,
    move: async (device, { index, folder }) => updateMail(device.session, await selectMailIds(device, index), { folder }),
    markRead: async (device, { index, flag }) =>
        updateMail(device.session, await selectMailIds(device, index), { read: flag }),
    star: async (device, { index, flag }) =>
        updateMail(device.session, await selectMailIds(device, index), { starred: flag }),
    delete: async (device, { index }) => deleteMailPermanently(device.session, await selectMailIds(device, index)),
};

const stepArbitrary = fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS)),
    deviceIndex: fc.nat(1),
    index: fc.nat(1),
    folder: fc.constantFrom('inbox', 'archive', 'trash'),
    flag: fc.boolean(),
});

async function reconnectAndSynchronize() {
    await Promise.all(devices.map(device => device.goOnline()));
    await waitUntil(() => devices.every(device => device.session.outbox.getEntries().length === 0));
    await synchronizeDevices(...devices, correspondent);
}

test('any sequence of edits, outages, lost responses and restarts converges on two devices', async () => {
    const phone = await signUpDevice();
    devices = [phone, await signInDevice(phone)];
    correspondent = await signUpDevice();
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }), async steps => {
        await exchangeMail(correspondent, phone, ['First', 'Second']);

        for (const step of steps) {
            await OPERATIONS[step.operation](devices[step.deviceIndex], step);
        }
        await reconnectAndSynchronize();

        const serverStates = await getServerStates(phone);
        expect(await Promise.all(devices.map(getLocalStates))).toEqual([serverStates, serverStates]);
        expect((await listFolderThreads(correspondent)).map(row => row.subject).sort()).toEqual([...sentSubjects].sort());
    });

    await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
});
