import { getPeople } from '~/global/contacts/people';

// External mail can have any `fromAddress`, so a contact's name requires a signature under the pinned key.
function hasAuthenticSender({ senderSigningKey, security }) {
    return senderSigningKey !== null && security !== 'keyChanged';
}

/** Adds `contactName`, the user's name for the sender or an empty string, to mail rows that have their `security`. */
export async function addContactNames(session, rows) {
    const addresses = new Set(rows.filter(hasAuthenticSender).map(row => row.fromAddress));
    const people = await getPeople(session, [...addresses]);
    const namesByAddress = new Map(people.map(({ address, name }) => [address, name]));
    return rows.map(row => ({ ...row, contactName: hasAuthenticSender(row) ? namesByAddress.get(row.fromAddress) : '' }));
}
