import { getPeople } from '~/global/contacts/people';

import { listAddresses } from './recipients';

// A contact's name is private to the user. It is displayed for a recipient, but is never that recipient's `name`.

/** Returns `recipients` for display only, each under its contact's name if it has one. */
export async function applyContactNames(session, recipients) {
    const people = await getPeople(session, listAddresses(recipients));
    return recipients.map(({ name, address }, index) => ({ name: people[index].name || name, address }));
}

/** Clears each `name` of `recipients` that equals its contact's name, as a stored draft or sent mail can hold one. */
export async function removeContactNames(session, recipients) {
    const people = await getPeople(session, listAddresses(recipients));
    return recipients.map(({ name, address }, index) => ({ name: name === people[index].name ? '' : name, address }));
}
