import { getPeople } from '~/global/contacts/people';

const NAME_SEPARATOR = ', ';

// External mail can have any `fromAddress`, so a contact's name requires a signature under the pinned key.
function hasAuthenticSender({ senderSigningKey, security }) {
    return senderSigningKey !== null && security !== 'keyChanged';
}

/** The `title` of sent mail lists each recipient by name, or by address if it has none. */
function listTitleEntries({ deliveredTo, title, fromAddress }) {
    return deliveredTo === null ? title.split(NAME_SEPARATOR) : [fromAddress];
}

function buildTitle(row, namesByAddress) {
    if (row.deliveredTo === null) {
        return listTitleEntries(row)
            .map(entry => namesByAddress.get(entry) || entry)
            .join(NAME_SEPARATOR);
    }
    return (hasAuthenticSender(row) && namesByAddress.get(row.fromAddress)) || row.title;
}

/** Puts the user's names for contacts in the `title` of mail rows that have their `security`. */
export async function addContactNames(session, rows) {
    const people = await getPeople(session, [...new Set(rows.flatMap(listTitleEntries))]);
    const namesByAddress = new Map(people.map(({ address, name }) => [address, name]));
    return rows.map(row => ({ ...row, title: buildTitle(row, namesByAddress) }));
}
