import { deleteBlockedAddress, putBlockedAddress } from '~/global/api/contacts';

import { CONTACT_TOPIC, enqueueAddressChange } from './contacts';
import { requireOtherAddress } from './typedAddress';

const PURPOSE = 'blocked-address';

/** Later mail from `address` goes to Spam, and its chat messages are not delivered. */
export async function blockAddress(session, address) {
    await enqueueAddressChange(session, { type: 'address.block', purpose: PURPOSE, address });
}

export async function blockTypedAddress(session, addressText) {
    await blockAddress(session, requireOtherAddress(session, addressText));
}

export async function unblockAddress(session, address) {
    await enqueueAddressChange(session, { type: 'address.unblock', purpose: PURPOSE, address });
}

async function storeBlock(transaction, { id, address }) {
    await transaction.query('INSERT OR REPLACE INTO blockedAddresses VALUES (?, ?)', [id, address]);
    transaction.notify(CONTACT_TOPIC);
}

async function deleteStoredBlock(transaction, id) {
    await transaction.query('DELETE FROM blockedAddresses WHERE id = ?', [id]);
    transaction.notify(CONTACT_TOPIC);
}

export function applyBlockChange(session, transaction, { entityId, entity }) {
    return entity ? storeBlock(transaction, entity) : deleteStoredBlock(transaction, entityId);
}

export const blockOutboxHandlers = {
    'address.block': {
        apply: (session, transaction, { payload }) => storeBlock(transaction, payload),
        send: (session, { payload }) => putBlockedAddress(session.api, payload.id, payload.address),
    },
    'address.unblock': {
        apply: (session, transaction, { payload }) => deleteStoredBlock(transaction, payload.id),
        send: (session, { payload }) => deleteBlockedAddress(session.api, payload.id),
    },
};
