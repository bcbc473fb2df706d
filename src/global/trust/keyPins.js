import { fetchPublicKeys } from '~/global/api/accounts';
import { AppError } from '~/global/errors';
import { addProvisionalRecord, getRecords, setRecord } from '~/global/records/records';

/**
 * @typedef {object} KeyPin
 * @property {string} publicKey
 * @property {string} signingPublicKey
 * @property {string[]} previousSigningKeys Keys that the user replaced. They still verify older messages.
 * @property {boolean} isVerified Whether the user compared the safety number of the current keys.
 */

export const KEY_PIN_TOPIC = 'key-pin';

function haveSameKeys(first, second) {
    return first.publicKey === second.publicKey && first.signingPublicKey === second.signingPublicKey;
}

/** @returns {Promise<Map<string, KeyPin | null>>} The account's own pin is derived from its seed. */
export async function getKeyPins(session, addresses) {
    const { publicKey, signingPublicKey } = session.keyring.identity;
    const pins = new Map(Object.entries(await getRecords(session, KEY_PIN_TOPIC, addresses)));
    pins.set(session.address, { publicKey, signingPublicKey, previousSigningKeys: [], isVerified: false });
    return new Map(addresses.map(address => [address, pins.get(address) ?? null]));
}

export async function getKeyPin(session, address) {
    return (await getKeyPins(session, [address])).get(address);
}

export function isPinnedSigningKey(pin, signingPublicKey) {
    return pin !== null && [pin.signingPublicKey, ...pin.previousSigningKeys].includes(signingPublicKey);
}

/** Returns the keys that the server presented for `address` and that the user has not accepted, or null. */
export async function getKeyChange(session, address) {
    const keys = await session.database.queryOne('SELECT publicKey, signingPublicKey FROM keyChanges WHERE address = ?', [
        address,
    ]);
    // Another device may have accepted the change.
    return keys && !haveSameKeys(await getKeyPin(session, address), keys) ? keys : null;
}

async function storeKeyChange(transaction, address, { publicKey, signingPublicKey }) {
    await transaction.query('INSERT OR REPLACE INTO keyChanges VALUES (?, ?, ?)', [address, publicKey, signingPublicKey]);
    transaction.notify(KEY_PIN_TOPIC);
}

/** Deletes the key changes that match the SQL `condition`. */
async function deleteKeyChanges(transaction, condition, parameters) {
    const rows = await transaction.query(`DELETE FROM keyChanges WHERE ${condition} RETURNING address`, parameters);
    if (rows.length > 0) {
        transaction.notify(KEY_PIN_TOPIC);
    }
}

/** Handles `keys` that `pin` does not cover, and returns whether they are trusted, which they are only on first use. */
async function storeUnpinnedKeys(session, transaction, { address, publicKey, signingPublicKey }, pin) {
    if (!pin) {
        const value = { publicKey, signingPublicKey, previousSigningKeys: [], isVerified: false };
        await addProvisionalRecord(transaction, { purpose: KEY_PIN_TOPIC, name: address, value });
        return true;
    }
    if (address !== session.address) {
        await storeKeyChange(transaction, address, { publicKey, signingPublicKey });
    }
    return false;
}

/**
 * Checks the `{address, publicKey, signingPublicKey}` on a received message. Pins them on first use, records a key change
 * on a mismatch, and returns whether they are trusted.
 */
export async function observeSenderKeys(session, transaction, keys) {
    const pin = await getKeyPin(session, keys.address);
    return isPinnedSigningKey(pin, keys.signingPublicKey) || storeUnpinnedKeys(session, transaction, keys, pin);
}

/**
 * Like `observeSenderKeys`, for a list of keys that the server presents as current: a replaced key is not trusted.
 * Returns a Map of each address to its keys and `isTrusted`.
 */
export async function observeCurrentKeys(session, transaction, presentedKeys) {
    // `pins` is read once, so a repeated address would count as a first use twice. The Map keeps one entry for it.
    const keysByAddress = new Map(presentedKeys.map(keys => [keys.address, keys]));
    const pins = await getKeyPins(session, [...keysByAddress.keys()]);
    const results = [];
    for (const [address, keys] of keysByAddress) {
        const pin = pins.get(address);
        const isPinned = pin !== null && haveSameKeys(pin, keys);
        results.push({ ...keys, isTrusted: isPinned || (await storeUnpinnedKeys(session, transaction, keys, pin)) });
    }
    const trustedAddresses = results.filter(keys => keys.isTrusted).map(keys => keys.address);
    await deleteKeyChanges(transaction, 'address IN (SELECT value FROM json_each(?))', [JSON.stringify(trustedAddresses)]);
    return new Map(results.map(keys => [keys.address, keys]));
}

/**
 * Runs before another device's `syncedPin` replaces this device's. Keys that only this device has pinned become a key
 * change, and a change to keys that the user has since replaced is dropped.
 */
export async function reconcileSyncedPin(session, transaction, address, syncedPin) {
    await deleteKeyChanges(transaction, 'address = ? AND signingPublicKey IN (SELECT value FROM json_each(?))', [
        address,
        JSON.stringify(syncedPin.previousSigningKeys),
    ]);
    const localPin = await getKeyPin(session, address);
    if (localPin && !isPinnedSigningKey(syncedPin, localPin.signingPublicKey)) {
        await storeKeyChange(transaction, address, localPin);
    }
}

/** Fetches the keys of `addresses` as a Map of address to `{publicKey, signingPublicKey, isTrusted}`, without unknown addresses. */
export async function lookUpKeys(session, addresses) {
    const { items } = await fetchPublicKeys(session.api, addresses);
    const requestedKeys = items.filter(item => addresses.includes(item.address));
    return session.database.runTransaction(transaction => observeCurrentKeys(session, transaction, requestedKeys));
}

/** Builds the error that holds an outbox entry until the user accepts the new keys of `addresses`. */
export function createKeyChangedError(addresses) {
    return new AppError('key_changed', `Keys of ${addresses.length} addresses differ from their pins`, { addresses });
}

/** Pins the changed keys of `address`, and retries the outbox entries that the change held. */
export async function acceptKeyChange(session, address) {
    const keys = await getKeyChange(session, address);
    if (keys) {
        const pin = await getKeyPin(session, address);
        const previousSigningKeys = [...pin.previousSigningKeys, pin.signingPublicKey];
        await setRecord(session, KEY_PIN_TOPIC, address, { ...keys, previousSigningKeys, isVerified: false });
    }
    for (const entry of session.outbox.getEntries()) {
        if (entry.error?.code === 'key_changed' && entry.error.details.addresses.includes(address)) {
            await session.outbox.retry(entry.id);
        }
    }
}

export async function setKeyVerified(session, address, isVerified) {
    await setRecord(session, KEY_PIN_TOPIC, address, { ...(await getKeyPin(session, address)), isVerified });
}
