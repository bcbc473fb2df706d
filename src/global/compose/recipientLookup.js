import { isInternalAddress, isValidAddress, removeAddressTag } from '~/global/addresses';
import { filterPeople, getContacts } from '~/global/contacts/people';
import { isUsername } from '~/global/contacts/typedAddress';
import { findCorrespondents } from '~/global/mail/correspondents';
import { lookUpKeys } from '~/global/trust/keyPins';

import { applyContactNames } from './recipientNames';
import { normalizeRecipients } from './recipients';

const MAX_SUGGESTION_COUNT = 5;

async function findCandidates(session, text) {
    if (text.trim() === '') {
        return [];
    }
    const contacts = filterPeople(await getContacts(session), text).map(({ address }) => ({ address }));
    const people = [...contacts, ...(await findCorrespondents(session, text))];
    const username = text.trim().toLowerCase();
    return people.length === 0 && isUsername(username) ? [{ address: `${username}@${session.mailDomain}` }] : people;
}

/**
 * Returns `{recipient, displayName}` for matching contacts, then for matching people from past mail. Without either, a
 * username is completed with the server's domain. It searches only the device.
 */
export async function suggestRecipients(session, { text, excludedAddresses }) {
    const recipients = normalizeRecipients(await findCandidates(session, text))
        .filter(({ address }) => isValidAddress(address) && !excludedAddresses.includes(address))
        .slice(0, MAX_SUGGESTION_COUNT);
    const displayedRecipients = await applyContactNames(session, recipients);
    return recipients.map((recipient, index) => ({ recipient, displayName: displayedRecipients[index].name }));
}

/**
 * Returns `{address, keys}` for each internal one of `addresses`; `keys` is undefined if the address does not exist.
 * Keys are looked up without the address's tag, so that a tag cannot bypass the pin.
 */
export async function lookUpRecipients(session, addresses) {
    const internalAddresses = addresses.filter(address => isValidAddress(address) && isInternalAddress(session, address));
    if (internalAddresses.length === 0) {
        return [];
    }
    const keysByAddress = await lookUpKeys(session, [...new Set(internalAddresses.map(removeAddressTag))]);
    return internalAddresses.map(address => ({ address, keys: keysByAddress.get(removeAddressTag(address)) }));
}

export async function findUnknownAddresses(session, addresses) {
    return (await lookUpRecipients(session, addresses)).filter(({ keys }) => !keys).map(({ address }) => address);
}

/** @returns {'invalid' | 'external' | 'unknown' | 'internal'} */
export function getRecipientStatus(address, { mailDomain, unknownAddresses }) {
    if (!isValidAddress(address)) {
        return 'invalid';
    }
    if (!isInternalAddress({ mailDomain }, address)) {
        return 'external';
    }
    return unknownAddresses.includes(address) ? 'unknown' : 'internal';
}
