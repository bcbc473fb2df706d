import { crypto } from '../../../../dev/fakes/crypto';
import { createCipher } from '../cipher';
import { DecryptionError } from '../errors';

const cipher = createCipher(crypto);

test('a recovery code has 24 words', () => {
    expect(cipher.createRecoveryCode()).toHaveLength(24);
});

test('a recovery code with a wrong checksum is rejected', () => {
    expect(() => cipher.deriveRecoveryKeys(Array(24).fill('abandon'))).toThrow(DecryptionError);
});

test('an unknown kdfVersion is refused', async () => {
    const options = { username: 'robin', password: 'correct horse', kdfSalt: cipher.createSalt(), kdfVersion: 0 };

    await expect(cipher.derivePasswordKeys(options)).rejects.toThrow('Unsupported kdfVersion 0');
});

test('the vault wrap key depends on the account seed', async () => {
    const options = { username: 'robin', password: 'correct horse', kdfSalt: cipher.createSalt(), kdfVersion: 1 };

    const firstKey = await cipher.deriveVaultWrapKey({ ...options, accountSeed: cipher.createKey() });
    const secondKey = await cipher.deriveVaultWrapKey({ ...options, accountSeed: cipher.createKey() });

    expect(firstKey).not.toEqual(secondKey);
});

describe('deriveId', () => {
    const key = cipher.createKey();

    test('returns a version 4 UUID', () => {
        expect(cipher.deriveId(key, 'name')).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
    });

    test('is deterministic', () => {
        expect(cipher.deriveId(key, 'name')).toBe(createCipher(crypto).deriveId(key, 'name'));
    });

    test('depends on the key', () => {
        expect(cipher.deriveId(key, 'name')).not.toBe(cipher.deriveId(cipher.createKey(), 'name'));
    });
});
