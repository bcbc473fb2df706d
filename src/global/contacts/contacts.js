import { isInternalAddress } from '~/global/addresses';
import { deleteContact, putContact } from '~/global/api/contacts';
import { CryptoError } from '~/global/crypto/errors';
import { AppError, isTransientError } from '~/global/errors';
import { getKeyPin, lookUpKeys } from '~/global/trust/keyPins';

import { requireOtherAddress } from './typedAddress';

export const CONTACT_TOPIC = 'contacts';
export const MAX_CONTACT_NAME_LENGTH = 80;

const PURPOSE = 'contact';

/** Queues a change to the entry for `address`. Its id is derived, so two devices that add one address make one entry. */
export function enqueueAddressChange(session, { type, purpose, address, ...fields }) {
    const normalizedAddress = address.toLowerCase();
    const id = session.cipher.deriveId(session.keyring.metadataKey, `${purpose}/${normalizedAddress}`);
    const payload = { id, address: normalizedAddress, ...fields };
    return session.outbox.enqueue({ type, queue: 'contacts', payload, entityIds: [id], replaceKey: id });
}

/** Adds or renames a contact. */
export async function saveContact(session, { address, name = '' }) {
    await enqueueAddressChange(session, { type: 'contact.save', purpose: PURPOSE, address, name: name.trim() });
}

export async function removeContact(session, address) {
    await enqueueAddressChange(session, { type: 'contact.remove', purpose: PURPOSE, address });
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

/** Like `saveContact`, for an address that the user typed: refuses a duplicate, and an internal one that does not exist. */
export async function addContact(session, { addressText, name }) {
    const address = requireOtherAddress(session, addressText);
    if (await session.database.queryOne('SELECT id FROM contacts WHERE address = ?', [address])) {
        throw new AppError('contact_exists', 'address is already a contact');
    }
    if (await isUnknownAddress(session, address)) {
        throw new AppError('unknown_address', 'No account has this address');
    }
    await saveContact(session, { address, name });
}

async function storeContact(transaction, { id, address, name }) {
    await transaction.query('INSERT OR REPLACE INTO contacts VALUES (?, ?, ?)', [id, address, name]);
    transaction.notify(CONTACT_TOPIC);
}

async function deleteStoredContact(transaction, id) {
    await transaction.query('DELETE FROM contacts WHERE id = ?', [id]);
    transaction.notify(CONTACT_TOPIC);
}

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

export function applyContactChange(session, transaction, { entityId, entity }) {
    return entity ? storeContact(transaction, decryptContact(session, entity)) : deleteStoredContact(transaction, entityId);
}

async function uploadContact(session, { id, address, name }) {
    const key = session.keyring.metadataKey;
    const encDetails = session.cipher.sealJson({ key, purpose: PURPOSE, id, content: { address, name } });
    const pin = await getKeyPin(session, address);
    await putContact(session.api, id, { address, publicKey: pin?.publicKey, encDetails });
}

export const contactOutboxHandlers = {
    'contact.save': {
        apply: (session, transaction, { payload }) => storeContact(transaction, payload),
        send: (session, { payload }) => uploadContact(session, payload),
    },
    'contact.remove': {
        apply: (session, transaction, { payload }) => deleteStoredContact(transaction, payload.id),
        send: (session, { payload }) => deleteContact(session.api, payload.id),
    },
};
