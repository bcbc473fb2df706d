import { AppError } from '~/global/errors';
import { acceptKeyChange, getKeyChange, getKeyPin, lookUpKeys, setKeyVerified } from '~/global/trust/keyPins';

import { formatContactCode, parseContactCode, parseSafetyCode } from './codes';
import { saveContact } from './contacts';
import { getPerson } from './people';
import { computeFingerprint, computeSafetyNumber } from './safetyNumber';

/** Returns the keys that the server last presented for `address`, accepted or not, or null if it presented none. */
async function getPresentedKeys(session, address) {
    const keys = (await getKeyChange(session, address)) ?? (await getKeyPin(session, address));
    return keys && { address, publicKey: keys.publicKey, signingPublicKey: keys.signingPublicKey };
}

/** Fetches the keys of `address`, which pins them or records a key change. */
export async function refreshKeys(session, address) {
    const keys = (await lookUpKeys(session, [address])).get(address);
    if (!keys) {
        throw new AppError('unknown_address', 'No account has this address');
    }
    return keys;
}

/** Returns null until the keys of `address` are known. While a key change is pending, the number covers the new keys. */
export async function getSafetyNumber(session, address) {
    const otherParty = await getPresentedKeys(session, address);
    return otherParty && computeSafetyNumber(session.cipher, await getPresentedKeys(session, session.address), otherParty);
}

export async function getOwnContactCode(session) {
    const fingerprint = computeFingerprint(session.cipher, await getPresentedKeys(session, session.address));
    return formatContactCode({ address: session.address, fingerprint });
}

function createMismatchError() {
    return new AppError('safety_number_mismatch', 'The compared number differs from the number of the presented keys');
}

async function trustPresentedKeys(session, address) {
    await acceptKeyChange(session, address);
    await setKeyVerified(session, address, true);
}

/** Marks `address` as verified if `safetyNumber`, which the user compared or scanned, still belongs to its keys. */
export async function confirmSafetyNumber(session, address, safetyNumber) {
    if (safetyNumber !== (await getSafetyNumber(session, address))) {
        throw createMismatchError();
    }
    await trustPresentedKeys(session, address);
}

export async function verifyScannedSafetyCode(session, address, scannedText) {
    const safetyNumber = parseSafetyCode(scannedText);
    if (!safetyNumber) {
        throw new AppError('not_a_safety_code', 'scannedText is not a safety number code');
    }
    await confirmSafetyNumber(session, address, safetyNumber);
}

export function clearVerification(session, address) {
    return setKeyVerified(session, address, false);
}

/**
 * Adds the owner of a contact code and resolves to their address. Only a code that `isScanned` with the camera verifies
 * them, because pasted text may have been altered in transit.
 */
export async function addContactFromCode(session, text, { isScanned }) {
    const { address, fingerprint } = parseContactCode(text);
    if (address === session.address) {
        throw new AppError('own_address', 'The contact code belongs to this account');
    }
    await refreshKeys(session, address);
    if (fingerprint !== computeFingerprint(session.cipher, await getPresentedKeys(session, address))) {
        throw createMismatchError();
    }
    if (isScanned) {
        await trustPresentedKeys(session, address);
    }
    if (!(await getPerson(session, address)).isContact) {
        await saveContact(session, { address });
    }
    return address;
}
