import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import { concat } from 'hpke';

import { CryptoError, DecryptionError } from './errors';
import { formatLabel, KEY_BYTES, NUL_SEPARATOR } from './format';

export const CURRENT_KDF_VERSION = 1;

// The server names only a version, so it cannot weaken the parameters.
const SCRYPT_PARAMETERS_BY_VERSION = new Map([[1, { N: 2 ** 17, r: 8, p: 1 }]]);
const UUID_BYTES = 16;

/** Derives every key of an account from its seed, password or recovery code. */
export function createKeyDerivation(crypto) {
    function hashSha256(bytes) {
        const hash = crypto.createSha256();
        hash.update(bytes);
        return hash.digest();
    }

    function deriveKey(secret, label) {
        return crypto.deriveHkdfSha256({ secret, info: crypto.encodeUtf8(formatLabel(label)), length: KEY_BYTES });
    }

    /** Returns the same UUID for `name` on every device. Without `key` it is indistinguishable from a random one. */
    function deriveId(key, name) {
        const bytes = deriveKey(key, `id/${name}`).slice(0, UUID_BYTES);
        // Version 4 and variant bits, RFC 9562.
        bytes[6] = (bytes[6] & 0x0f) | 0x40;
        bytes[8] = (bytes[8] & 0x3f) | 0x80;
        const hex = Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
        return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
    }

    function deriveIdentity(seed) {
        const encryptionKey = crypto.importX25519PrivateKey(deriveKey(seed, 'encryption-key'));
        const signingKey = crypto.importEd25519PrivateKey(deriveKey(seed, 'signing-key'));
        return {
            publicKey: crypto.encodeBase64(encryptionKey.publicKey),
            signingPublicKey: crypto.encodeBase64(signingKey.publicKey),
            encryptionKey,
            signingKey,
        };
    }

    function createKeyring(accountSeed) {
        const identitiesByAliasId = new Map();

        function getAliasIdentity(aliasId) {
            if (!identitiesByAliasId.has(aliasId)) {
                identitiesByAliasId.set(aliasId, deriveIdentity(deriveKey(accountSeed, `alias/${aliasId}`)));
            }
            return identitiesByAliasId.get(aliasId);
        }

        return {
            accountSeed,
            identity: deriveIdentity(accountSeed),
            metadataKey: deriveKey(accountSeed, 'metadata-key'),
            getAliasIdentity,
        };
    }

    async function hashPassword({ username, password, kdfSalt, kdfVersion }) {
        const parameters = SCRYPT_PARAMETERS_BY_VERSION.get(kdfVersion);
        if (!parameters) {
            throw new CryptoError(`Unsupported kdfVersion ${kdfVersion}`);
        }
        return crypto.deriveScrypt({
            password: crypto.encodeUtf8(password.normalize('NFKC')),
            salt: hashSha256(concat(crypto.encodeUtf8(username), NUL_SEPARATOR, crypto.decodeBase64(kdfSalt))),
            length: 2 * KEY_BYTES,
            ...parameters,
        });
    }

    async function derivePasswordKeys({ username, password, kdfSalt, kdfVersion }) {
        const output = await hashPassword({ username, password, kdfSalt, kdfVersion });
        return { authVerifier: crypto.encodeBase64(output.subarray(0, KEY_BYTES)), wrapKey: output.slice(KEY_BYTES) };
    }

    /** Includes `accountSeed`, so the server's copy of the vault key allows no offline guessing of the vault password. */
    async function deriveVaultWrapKey({ username, password, kdfSalt, kdfVersion, accountSeed }) {
        const output = await hashPassword({ username, password, kdfSalt, kdfVersion });
        return deriveKey(concat(output, accountSeed), 'vault-wrap-key');
    }

    function createRecoveryCode() {
        return entropyToMnemonic(crypto.getRandomBytes(KEY_BYTES), wordlist).split(' ');
    }

    function deriveRecoveryKeys(words) {
        const mnemonic = words.join(' ');
        if (!validateMnemonic(mnemonic, wordlist)) {
            throw new DecryptionError('words is not a BIP-39 mnemonic with a valid checksum');
        }
        const entropy = mnemonicToEntropy(mnemonic, wordlist);
        return {
            recoveryVerifier: crypto.encodeBase64(deriveKey(entropy, 'recovery-verifier')),
            wrapKey: deriveKey(entropy, 'recovery-key'),
        };
    }

    return {
        hashSha256,
        deriveKey,
        deriveId,
        createKeyring,
        derivePasswordKeys,
        deriveVaultWrapKey,
        createRecoveryCode,
        deriveRecoveryKeys,
    };
}
