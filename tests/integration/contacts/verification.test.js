import { formatSafetyCode } from '~/global/contacts/codes';
import { getPerson } from '~/global/contacts/people';
import {
    addContactFromCode,
    getOwnContactCode,
    getSafetyNumber,
    refreshKeys,
    verifyScannedSafetyCode,
} from '~/global/contacts/verification';
import { acceptKeyChange } from '~/global/trust/keyPins';

import { signInDevice, signUpDevice, synchronizeDevices } from '../../support/devices';
import { replaceServerKeys } from '../../support/groups';

let robin;
let mara;

beforeAll(async () => {
    robin = await signUpDevice();
});

beforeEach(async () => {
    mara = await signUpDevice();
});

async function scanSafetyCodeOfMara() {
    await refreshKeys(robin.session, mara.address);
    await refreshKeys(mara.session, robin.address);
    const code = formatSafetyCode(await getSafetyNumber(mara.session, robin.address));
    await verifyScannedSafetyCode(robin.session, mara.address, code);
}

async function addMaraFromCode(options) {
    return addContactFromCode(robin.session, await getOwnContactCode(mara.session), options);
}

test('a scanned safety number verifies the contact on every device', async () => {
    await scanSafetyCodeOfMara();
    await synchronizeDevices(robin);

    const newDevice = await signInDevice(robin);

    expect((await getPerson(newDevice.session, mara.address)).isVerified).toBe(true);
});

test('the safety numbers differ if the server replaced a key before its first use', async () => {
    await replaceServerKeys(mara);

    await expect(scanSafetyCodeOfMara()).rejects.toMatchObject({ code: 'safety_number_mismatch' });
});

test('a key change suspends the verified mark', async () => {
    await scanSafetyCodeOfMara();
    await replaceServerKeys(mara);

    await refreshKeys(robin.session, mara.address);

    expect(await getPerson(robin.session, mara.address)).toMatchObject({ hasKeyChanged: true, isVerified: false });
});

test('accepting a key change does not restore the verified mark', async () => {
    await scanSafetyCodeOfMara();
    await replaceServerKeys(mara);
    await refreshKeys(robin.session, mara.address);

    await acceptKeyChange(robin.session, mara.address);
    await synchronizeDevices(robin);

    expect(await getPerson(robin.session, mara.address)).toMatchObject({ hasKeyChanged: false, isVerified: false });
});

test('a scanned contact code adds a verified contact', async () => {
    await addMaraFromCode({ isScanned: true });
    await synchronizeDevices(robin);

    expect(await getPerson(robin.session, mara.address)).toMatchObject({ isContact: true, isVerified: true });
});

test('a pasted contact code adds an unverified contact', async () => {
    await addMaraFromCode({ isScanned: false });

    expect(await getPerson(robin.session, mara.address)).toMatchObject({ isContact: true, isVerified: false });
});

test('a contact code is refused if the server presents other keys', async () => {
    await replaceServerKeys(mara);

    await expect(addMaraFromCode({ isScanned: true })).rejects.toMatchObject({ code: 'safety_number_mismatch' });
});
