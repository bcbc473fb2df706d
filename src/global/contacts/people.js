import { getLocalPart, isInternalAddress } from '~/global/addresses';
import { foldForMatching } from '~/global/textMatching';
import { getKeyChange, KEY_PIN_TOPIC } from '~/global/trust/keyPins';

import { CONTACT_TOPIC } from './addressList';

/**
 * Everything that this device knows about an address, whether or not it is a contact.
 *
 * @typedef {object} Person
 * @property {string} address
 * @property {string} name The contact's name, or an empty string.
 * @property {string} displayName `name`, or else the username of an internal address, or else the address.
 * @property {boolean} isSelf
 * @property {boolean} isInternal
 * @property {boolean} isContact
 * @property {boolean} isBlocked
 * @property {boolean} isVerified False while a key change is pending.
 * @property {boolean} hasKeyChanged
 */

export const PERSON_TOPICS = [CONTACT_TOPIC, KEY_PIN_TOPIC];

async function describePerson(session, row) {
    const isInternal = isInternalAddress(session, row.address);
    const hasKeyChanged = row.hasKeyChangeRow === 1 && (await getKeyChange(session, row.address)) !== null;
    return {
        address: row.address,
        name: row.name ?? '',
        displayName: row.name || (isInternal ? getLocalPart(row.address) : row.address),
        isSelf: row.address === session.address,
        isInternal,
        isContact: row.name !== null,
        isBlocked: row.isBlocked === 1,
        isVerified: row.isVerified === 1 && !hasKeyChanged,
        hasKeyChanged,
    };
}

/** @returns {Promise<Person[]>} One person per entry of `addresses`, in the same order. */
export async function getPeople(session, addresses) {
    const rows = await session.database.query(
        `SELECT requested.value AS address, contacts.name,
            blockedAddresses.id IS NOT NULL AS isBlocked,
            json_extract(pin.value, '$.isVerified') AS isVerified,
            keyChanges.address IS NOT NULL AS hasKeyChangeRow
        FROM json_each(?) AS requested
        LEFT JOIN contacts ON contacts.address = requested.value
        LEFT JOIN blockedAddresses ON blockedAddresses.address = requested.value
        LEFT JOIN records AS pin ON pin.purpose = ? AND pin.name = requested.value
        LEFT JOIN keyChanges ON keyChanges.address = requested.value
        ORDER BY requested.key`,
        [JSON.stringify(addresses.map(address => address.toLowerCase())), KEY_PIN_TOPIC],
    );
    return Promise.all(rows.map(row => describePerson(session, row)));
}

export async function getPerson(session, address) {
    const [person] = await getPeople(session, [address]);
    return person;
}

export function compareDisplayNames(first, second) {
    return first.displayName.localeCompare(second.displayName);
}

async function queryPeople(session, addressQuery) {
    const rows = await session.database.query(addressQuery);
    const addresses = rows.map(row => row.address);
    return (await getPeople(session, addresses)).sort(compareDisplayNames);
}

export function getContacts(session) {
    return queryPeople(session, 'SELECT address FROM contacts');
}

export function getBlockedPeople(session) {
    return queryPeople(session, 'SELECT address FROM blockedAddresses');
}

/** Keeps the people whose name or address contains `searchText`, compared by `foldForMatching`. */
export function filterPeople(people, searchText) {
    const foldedText = foldForMatching(searchText.trim());
    return people.filter(person => foldForMatching(`${person.name} ${person.address}`).includes(foldedText));
}
