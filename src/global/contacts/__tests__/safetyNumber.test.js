import { createCipher } from '~/global/crypto/cipher';

import { crypto } from '../../../../dev/fakes/crypto';
import { computeSafetyNumber } from '../safetyNumber';

const cipher = createCipher(crypto);

function createParty(address, seedByte) {
    const { publicKey, signingPublicKey } = cipher.createKeyring(new Uint8Array(32).fill(seedByte)).identity;
    return { address, publicKey, signingPublicKey };
}

const robin = createParty('robin@letterlock.test', 1);
const mara = createParty('mara@letterlock.test', 2);
const theo = createParty('theo@letterlock.test', 3);

test('has 60 digits', () => {
    expect(computeSafetyNumber(cipher, robin, mara)).toMatch(/^\d{60}$/);
});

test('is the same for both parties', () => {
    expect(computeSafetyNumber(cipher, robin, mara)).toBe(computeSafetyNumber(cipher, mara, robin));
});

test.each(['address', 'publicKey', 'signingPublicKey'])('changes with the %s', fieldName => {
    const changedParty = { ...mara, [fieldName]: theo[fieldName] };

    expect(computeSafetyNumber(cipher, robin, changedParty)).not.toBe(computeSafetyNumber(cipher, robin, mara));
});
