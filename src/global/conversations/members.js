import { getPeople } from '~/global/contacts/people';
import { createKeyChangedError, getKeyPin } from '~/global/trust/keyPins';

/** Returns the `{address, accountId, role, joinedAt}` of each member in the latest list, this account included. */
export function getMembers({ database }, conversationId) {
    return database.query('SELECT address, accountId, role, joinedAt FROM conversationMembers WHERE conversationId = ?', [
        conversationId,
    ]);
}

/** Adds the fields of a Person to each of `members`. */
export async function describeMembers(session, members) {
    const addresses = members.map(member => member.address);
    const people = await getPeople(session, addresses);
    return members.map((member, index) => ({ ...member, ...people[index] }));
}

/**
 * Wraps `key` to the pinned key of each of `members`, and returns the wraps by `accountId`.
 * Rejects with `key_changed` while a member's key change is not accepted.
 */
export async function wrapKeyForMembers(session, members, { purpose, id, key }) {
    const changedMembers = (await describeMembers(session, members)).filter(member => member.hasKeyChanged);
    if (changedMembers.length > 0) {
        throw createKeyChangedError(changedMembers.map(member => member.address));
    }
    const wrappedKeys = {};
    for (const { accountId, address } of members) {
        // One query per member yields the JavaScript thread between the wraps, so a large group does not block input.
        const { publicKey } = await getKeyPin(session, address);
        wrappedKeys[accountId] = await session.cipher.wrapKey({ publicKey, purpose, id, key });
    }
    return wrappedKeys;
}
