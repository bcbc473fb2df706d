import { deleteBlockedAddress, putBlockedAddress } from '~/global/api/contacts';

import { defineAddressList } from './addressList';
import { requireOtherAddress } from './typedAddress';

export const blockList = defineAddressList({
    tableName: 'blockedAddresses',
    columnNames: ['id', 'address'],
    purpose: 'blocked-address',
    readEntity: (session, entity) => entity,
    save: { type: 'address.block', send: ({ api }, { id, address }) => putBlockedAddress(api, id, address) },
    remove: { type: 'address.unblock', send: ({ api }, { id }) => deleteBlockedAddress(api, id) },
});

/** Later mail from `address` goes to Spam, and its chat messages are not delivered. */
export function blockAddress(session, address) {
    return blockList.saveEntry(session, { address });
}

export async function blockTypedAddress(session, addressText) {
    await blockAddress(session, requireOtherAddress(session, addressText));
}

export function unblockAddress(session, address) {
    return blockList.removeEntry(session, address);
}
