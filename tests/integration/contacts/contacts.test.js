import { blockAddress, unblockAddress } from '~/global/contacts/blocking';
import { addContact, removeContact, saveContact } from '~/global/contacts/contacts';
import { filterPeople, getContacts, getPerson } from '~/global/contacts/people';
import { getPrivacySettings, updatePrivacySettings } from '~/global/contacts/privacy';

import { createUsername, signInDevice, signUpDevice, synchronizeDevices } from '../../support/devices';
import { queryServerDatabase } from '../../support/server';

const NAME = 'Inês Duarte';

let phone;
let tablet;
let address;

beforeAll(async () => {
    phone = await signUpDevice();
    tablet = await signInDevice(phone);
});

beforeEach(() => {
    address = `${createUsername()}@example.org`;
});

test('a contact that is added offline reaches other devices', async () => {
    const peer = await signUpDevice();
    phone.goOffline();

    await addContact(phone.session, { addressText: peer.username, name: NAME });
    await phone.goOnline();
    await synchronizeDevices(phone, tablet);

    expect(await getPerson(tablet.session, peer.address)).toMatchObject({ isContact: true, displayName: NAME });
});

test('the server does not hold the name in clear', async () => {
    await saveContact(phone.session, { address, name: NAME });
    await synchronizeDevices(phone);

    const [contact] = await queryServerDatabase('SELECT enc_details FROM contacts WHERE address = $1', [address]);
    expect(contact.enc_details.includes('Duarte')).toBe(false);
});

test('a removal reaches other devices', async () => {
    await saveContact(phone.session, { address, name: NAME });
    await synchronizeDevices(phone, tablet);

    await removeContact(tablet.session, address);
    await synchronizeDevices(tablet, phone);

    expect((await getPerson(phone.session, address)).isContact).toBe(false);
});

test('two devices that add one address converge on the last name written', async () => {
    tablet.goOffline();
    await saveContact(tablet.session, { address, name: 'Written last' });
    await saveContact(phone.session, { address, name: 'Written first' });
    await synchronizeDevices(phone);

    await tablet.goOnline();
    await synchronizeDevices(tablet, phone);

    expect((await getPerson(phone.session, address)).name).toBe('Written last');
    expect(await getContacts(tablet.session)).toEqual(await getContacts(phone.session));
});

test.each([
    ['an unknown username', () => createUsername(), 'unknown_address'],
    ['the own username', () => phone.username, 'own_address'],
    ['text without an address', () => 'not an address', 'invalid_address'],
])('adding %s is refused', async (description, getAddressText, code) => {
    await expect(addContact(phone.session, { addressText: getAddressText() })).rejects.toMatchObject({ code });
});

test('a pasted "Name <address>" supplies the name', async () => {
    await addContact(phone.session, { addressText: `${NAME} <${address}>`, name: '' });

    expect((await getPerson(phone.session, address)).name).toBe(NAME);
});

test('adding an existing contact is refused', async () => {
    await saveContact(phone.session, { address, name: NAME });

    await expect(addContact(phone.session, { addressText: address })).rejects.toMatchObject({ code: 'contact_exists' });
});

test('search ignores case and accents', async () => {
    await saveContact(phone.session, { address, name: 'Zoë Çelik' });

    expect(filterPeople(await getContacts(phone.session), 'ZOE CEL')).toMatchObject([{ address }]);
});

test('a block reaches other devices', async () => {
    await blockAddress(phone.session, address.toUpperCase());
    await synchronizeDevices(phone, tablet);

    expect((await getPerson(tablet.session, address)).isBlocked).toBe(true);
});

test('an undone block leaves nothing on the server', async () => {
    await blockAddress(phone.session, address);

    await unblockAddress(phone.session, address);
    await synchronizeDevices(phone);

    expect(await queryServerDatabase('SELECT id FROM blocked_addresses WHERE address = $1', [address])).toEqual([]);
});

test('privacy settings that two devices change are merged', async () => {
    await updatePrivacySettings(phone.session, { whoCanMessage: 'contacts' });
    await updatePrivacySettings(tablet.session, { whoCanAddToGroups: 'nobody' });

    await synchronizeDevices(phone, tablet);

    expect(await getPrivacySettings(phone.session)).toEqual({
        whoCanMessage: 'contacts',
        whoCanAddToGroups: 'nobody',
        biometricLock: false,
    });
});
