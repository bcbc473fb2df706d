import { isInternalAddress } from '~/global/addresses';
import { deleteContact, putContact } from '~/global/api/contacts';
import { parseAddressList } from '~/global/compose/addressList';
import { CryptoError } from '~/global/crypto/errors';
import { AppError, isTransientError } from '~/global/errors';
import { getKeyPin, lookUpKeys } from '~/global/trust/keyPins';

import { defineAddressList } from './addressList';
import { requireOtherAddress } from './typedAddress';

export const MAX_CONTACT_NAME_LENGTH = 80;

const PURPOSE = 'contact';

/** The encrypted address takes precedence, so that the server cannot move a contact's name to another address. */
function decryptContact({ cipher, keyring }, { id, address, encDetails }) {
    try {
        return { id, ...cipher.openJson({ key: keyring.metadataKey, purpose: PURPOSE, id, record: encDetails }) };
    } catch (error) {
        if (!(error instanceof CryptoError)) {
            throw error;
        }
        return { id, address, name: '' };
    }
}

async function uploadContact(session, { id, address, name }) {
    const key = session.keyring.metadataKey;
    const encDetails = session.cipher.sealJson({ key, purpose: PURPOSE, id, content: { address, name } });
    const pin = await getKeyPin(session, address);
    await putContact(session.api, id, { address, publicKey: pin?.publicKey, encDetails });
}

export const contactList = defineAddressList({
    tableName: 'contacts',
    columnNames: ['id', 'address', 'name'],
    purpose: PURPOSE,
    readEntity: decryptContact,
    save: { type: 'contact.save', send: uploadContact },
    remove: { type: 'contact.remove', send: ({ api }, { id }) => deleteContact(api, id) },
});

/** Adds or renames a contact. */
export function saveContact(session, { address, name = '' }) {
    return contactList.saveEntry(session, { address, name: name.trim() });
}

export function removeContact(session, address) {
    return contactList.removeEntry(session, address);
}

async function isUnknownAddress(session, address) {
    try {
        return isInternalAddress(session, address) && !(await lookUpKeys(session, [address])).has(address);
    } catch (error) {
        // Contacts can be added offline. The first message to the address repeats the lookup.
        if (isTransientError(error)) {
            return false;
        }
        throw error;
    }
}

async function validateAddressExists(session, address) {
    if (await isUnknownAddress(session, address)) {
        throw new AppError('unknown_address', 'No account has this address');
    }
}

/** Returns the address in `addressText`, or throws if it is the user's own or an internal one that does not exist. */
export async function resolveTypedAddress(session, addressText) {
    const address = requireOtherAddress(session, addressText);
    await validateAddressExists(session, address);
    return address;
}

/**
 * Like `saveContact`, for an address that the user typed: refuses a duplicate, and an internal one that does not exist.
 * A blank `name` defaults to the one in `Name <address>`.
 */
export async function addContact(session, { addressText, name }) {
    const address = requireOtherAddress(session, addressText);
    if (await session.database.queryOne('SELECT id FROM contacts WHERE address = ?', [address])) {
        throw new AppError('contact_exists', 'address is already a contact');
    }
    await validateAddressExists(session, address);
    const [recipient] = parseAddressList(addressText);
    await saveContact(session, { address, name: name?.trim() || recipient.name.slice(0, MAX_CONTACT_NAME_LENGTH) });
}
