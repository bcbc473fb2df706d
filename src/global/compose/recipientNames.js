import { getPeople } from '~/global/contacts/people';

import { listAddresses } from './recipients';

// A contact's name is private to the user. It is displayed for a recipient, but is never that recipient's `name`.

/** Returns `recipients` for display only, each under its contact's name if it has one. */
export async function applyContactNames(session, recipients) {
    const people = await getPeople(session, listAddresses(recipients));
    return recipients.map((recipient, index) => ({ ...recipient, name: people[index].name || recipient.name }));
}

async function clearNamesOfContacts(session, recipients) {
    const people = await getPeople(session, listAddresses(recipients));
    return recipients.map(({ name, address }, index) => ({ name: people[index].name ? '' : name, address }));
}

/**
 * Returns the user's own mail `content` without a `name` for any recipient that is a named contact. A stored draft, outbox
 * entry or sent mail can hold the contact's current or former name.
 */
export async function removeContactNames(session, content) {
    return {
        ...content,
        to: await clearNamesOfContacts(session, content.to),
        cc: await clearNamesOfContacts(session, content.cc),
    };
}
