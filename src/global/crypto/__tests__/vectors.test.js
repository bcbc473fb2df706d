import { entropyToMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

import { crypto } from '../../../../dev/fakes/crypto';
import vectors from '../../../../tests/fixtures/protocol-vectors.json';
import { createCipher } from '../cipher';

const { account, alias } = vectors;
const cipher = createCipher(crypto);
const keyring = cipher.createKeyring(cipher.decodeBase64(account.accountSeed));
const recoveryWords = entropyToMnemonic(cipher.decodeBase64(account.recoveryEntropy), wordlist).split(' ');

function openSeed(key, record) {
    return cipher.encodeBase64(cipher.openRecord({ key, purpose: 'account-seed', id: account.username, record }));
}

describe('password', () => {
    let passwordKeys;

    beforeAll(async () => {
        passwordKeys = await cipher.derivePasswordKeys({ ...account, kdfVersion: 1 });
    });

    test('derives the auth verifier', () => {
        expect(passwordKeys.authVerifier).toBe(account.authVerifier);
    });

    test('decrypts the account seed', () => {
        expect(openSeed(passwordKeys.wrapKey, account.encPrivKeyPwd)).toBe(account.accountSeed);
    });
});

describe('recovery code', () => {
    test('derives the recovery verifier', () => {
        expect(cipher.deriveRecoveryKeys(recoveryWords).recoveryVerifier).toBe(account.recoveryVerifier);
    });

    test('decrypts the account seed', () => {
        const { wrapKey } = cipher.deriveRecoveryKeys(recoveryWords);

        expect(openSeed(wrapKey, account.encPrivKeyRecovery)).toBe(account.accountSeed);
    });
});

describe('account seed', () => {
    test('derives the public keys', () => {
        expect(keyring.identity).toMatchObject({ publicKey: account.publicKey, signingPublicKey: account.signingPublicKey });
    });

    test('derives the metadata key', () => {
        expect(cipher.encodeBase64(keyring.metadataKey)).toBe(account.metadataKey);
    });

    test('derives the public keys of an alias', () => {
        const { aliasId, ...expectedKeys } = alias;

        expect(keyring.getAliasIdentity(aliasId)).toMatchObject(expectedKeys);
    });
});

test.each(vectors.envelopes)('opens the $purpose envelope', async envelope => {
    const { content } = await cipher.openEnvelope({
        ...envelope,
        identity: keyring.identity,
        signingPublicKey: account.signingPublicKey,
    });

    expect(content).toEqual(JSON.parse(envelope.content));
});

test.each(vectors.files)('encrypts a file of $sizeBytes bytes', async ({ fileKey, sizeBytes, ciphertextSha256 }) => {
    const readBytes = async (offset, length) => new Uint8Array(length).fill(0x61);

    const result = await cipher.encryptFile({ fileKey, sizeBytes, readBytes, writeBytes: async () => {} });

    expect(result.ciphertextSha256).toBe(ciphertextSha256);
});
