const GROUP_COUNT = 6;
const DIGITS_PER_GROUP = 5;
const BYTES_PER_GROUP = 5;

/** Returns 30 digits that identify an address and both of its public keys. */
export function computeFingerprint(cipher, { address, publicKey, signingPublicKey }) {
    const input = ['letterlock/v1/fingerprint', address, publicKey, signingPublicKey].join('\0');
    const digest = cipher.hashSha256(cipher.encodeUtf8(input));
    const digitGroups = Array.from({ length: GROUP_COUNT }, (_, groupIndex) => {
        const bytes = digest.subarray(groupIndex * BYTES_PER_GROUP, (groupIndex + 1) * BYTES_PER_GROUP);
        const value = bytes.reduce((sum, byte) => sum * 256 + byte, 0);
        return String(value % 10 ** DIGITS_PER_GROUP).padStart(DIGITS_PER_GROUP, '0');
    });
    return digitGroups.join('');
}

/** Returns 60 digits. The fingerprints are sorted so that both parties compute the same number. */
export function computeSafetyNumber(cipher, firstParty, secondParty) {
    return [computeFingerprint(cipher, firstParty), computeFingerprint(cipher, secondParty)].sort().join('');
}

export function splitDigitGroups(safetyNumber) {
    return safetyNumber.match(new RegExp(`\\d{${DIGITS_PER_GROUP}}`, 'g'));
}
