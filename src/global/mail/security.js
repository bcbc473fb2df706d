import { getKeyPins, isPinnedSigningKey } from '~/global/trust/keyPins';

/**
 * Adds `security` and `isSenderVerified` to mail rows. They are decided on each read, because a pin can change, or sync
 * from another device, after the mail was stored.
 */
export async function addSecurity(session, rows) {
    const addresses = new Set(rows.filter(row => row.senderSigningKey).map(row => row.fromAddress));
    const pins = await getKeyPins(session, [...addresses]);
    return rows.map(row => {
        if (!row.senderSigningKey) {
            return { ...row, security: row.protection, isSenderVerified: false };
        }
        const pin = pins.get(row.fromAddress);
        const isTrusted = isPinnedSigningKey(pin, row.senderSigningKey);
        return {
            ...row,
            security: isTrusted ? row.protection : 'keyChanged',
            isSenderVerified: isTrusted && pin.isVerified && pin.signingPublicKey === row.senderSigningKey,
        };
    });
}
