import { entropyToMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

import { createCipher } from '~/global/crypto/cipher';
import { DecryptionError } from '~/global/crypto/errors';
import { migrations } from '~/global/database/migrations';
import { runWithHandle } from '~/global/files/handles';
import { renderMailDocument } from '~/global/html/document';
import { inspectLink } from '~/global/html/links';

import vectors from '../../../tests/fixtures/protocol-vectors.json';
import { listRemoteContent } from '../../../tests/fixtures/remoteContent';

const STORAGE_NAME = 'self-test';
const LARGE_FILE_BYTES = 100 * 2 ** 20;
// A mail's sort key. op-sqlite binds a number above 2^31 as a float, unlike the stand-ins.
const LARGE_ROW_ID = 1_800_000_000_000_001;
const { account } = vectors;

function assertEqual(name, actual, expected) {
    if (actual !== expected) {
        throw new Error(`${name} is ${actual}, expected ${expected}`);
    }
}

function createVectorKeyring(cipher) {
    return cipher.createKeyring(cipher.decodeBase64(account.accountSeed));
}

async function checkPassword(cipher) {
    const { authVerifier, wrapKey } = await cipher.derivePasswordKeys({ ...account, kdfVersion: 1 });
    assertEqual('authVerifier', authVerifier, account.authVerifier);
    const seed = cipher.openRecord({
        key: wrapKey,
        purpose: 'account-seed',
        id: account.username,
        record: account.encPrivKeyPwd,
    });
    assertEqual('accountSeed', cipher.encodeBase64(seed), account.accountSeed);
}

function checkKeyDerivation(cipher) {
    const keyring = createVectorKeyring(cipher);
    const words = entropyToMnemonic(cipher.decodeBase64(account.recoveryEntropy), wordlist).split(' ');
    assertEqual('publicKey', keyring.identity.publicKey, account.publicKey);
    assertEqual('signingPublicKey', keyring.identity.signingPublicKey, account.signingPublicKey);
    assertEqual('metadataKey', cipher.encodeBase64(keyring.metadataKey), account.metadataKey);
    assertEqual('alias publicKey', keyring.getAliasIdentity(vectors.alias.aliasId).publicKey, vectors.alias.publicKey);
    assertEqual('recoveryVerifier', cipher.deriveRecoveryKeys(words).recoveryVerifier, account.recoveryVerifier);
}

async function checkEnvelopeVectors(cipher) {
    const { identity } = createVectorKeyring(cipher);
    for (const envelope of vectors.envelopes) {
        const { content } = await cipher.openEnvelope({ ...envelope, identity, signingPublicKey: account.signingPublicKey });
        assertEqual(`${envelope.purpose} content`, JSON.stringify(content), envelope.content);
    }
}

async function checkEnvelopeRoundTrip(cipher) {
    const { identity } = cipher.createKeyring(cipher.createKey());
    const options = { purpose: 'mail', identity, signingPublicKey: identity.signingPublicKey };
    const envelope = cipher.sealEnvelope({ ...options, content: 'Grüße 🔒' });
    const encSessionKey = await cipher.wrapKey({
        purpose: 'mail',
        publicKey: identity.publicKey,
        id: envelope.envelopeId,
        key: envelope.sessionKey,
    });
    const { content } = await cipher.openEnvelope({ ...options, ...envelope, encSessionKey });
    assertEqual('content', content, 'Grüße 🔒');
}

async function checkWrongContext(cipher) {
    const { identity } = createVectorKeyring(cipher);
    const result = await cipher
        .openEnvelope({ ...vectors.envelopes[1], identity, envelopeId: cipher.createId() })
        .catch(error => error);
    assertEqual('isRejected', result instanceof DecryptionError, true);
}

async function checkFileVectors(cipher) {
    const readBytes = async (offset, length) => new Uint8Array(length).fill(0x61);
    for (const { fileKey, sizeBytes, ciphertextSha256 } of vectors.files) {
        const result = await cipher.encryptFile({ fileKey, sizeBytes, readBytes, writeBytes: async () => {} });
        assertEqual(`ciphertextSha256 of ${sizeBytes} bytes`, result.ciphertextSha256, ciphertextSha256);
    }
}

async function checkSecureStore(cipher, { secureStore }) {
    const value = cipher.createSalt();
    await secureStore.setItem(STORAGE_NAME, value);
    const storedValue = await secureStore.getItem(STORAGE_NAME);
    await secureStore.removeItem(STORAGE_NAME);
    assertEqual('stored value', storedValue, value);
    assertEqual('removed value', await secureStore.getItem(STORAGE_NAME), null);
}

/** Opens the scratch database with a new key and resolves to the result of `operation(database)`. */
async function runWithDatabase(cipher, { openDatabase }, operation) {
    const database = await openDatabase({ name: STORAGE_NAME, encryptionKey: cipher.encodeBase64(cipher.createKey()) });
    try {
        return await operation(database);
    } finally {
        await database.close();
    }
}

async function checkFullTextSearch(cipher, services) {
    const rows = await runWithDatabase(cipher, services, async ({ execute }) => {
        for (const statement of migrations.flat()) {
            await execute(statement);
        }
        await execute('INSERT INTO mailSearch (rowid, body) VALUES (?, ?)', [LARGE_ROW_ID, 'Café by the canal']);
        return execute("SELECT rowid FROM mailSearch WHERE mailSearch MATCH 'cafe'");
    }).finally(() => services.deleteDatabase(STORAGE_NAME));
    assertEqual('matched rowid', rows[0]?.rowid, LARGE_ROW_ID);
}

async function checkDatabaseEncryption(cipher, services) {
    const executeWithNewKey = sql => runWithDatabase(cipher, services, ({ execute }) => execute(sql));
    await executeWithNewKey('CREATE TABLE notes (body)');
    const [read] = await Promise.allSettled([executeWithNewKey('SELECT * FROM notes')]);
    await services.deleteDatabase(STORAGE_NAME);
    assertEqual('status of a read with the wrong key', read.status, 'rejected');
}

function checkMailSanitizer() {
    const html = Object.values(listRemoteContent('https://sender.example')).join('');
    const { documentHtml } = renderMailDocument(html, { appearance: { themeColors: {}, lightColors: {}, fontScale: 1 } });
    assertEqual('hasRemoteUrl', documentHtml.includes('sender.example'), false);
    assertEqual('cleaned link', inspectLink('https://a@shop.example/?utm_id=1&id=7').url, 'https://shop.example/?id=7');
}

async function checkLargeFile(cipher, { fileSystem, crypto }) {
    const path = `${fileSystem.cacheDirectory}/${STORAGE_NAME}`;
    const [inputHash, outputHash] = [crypto.createSha256(), crypto.createSha256()];

    async function generateBytes(offset, length) {
        const bytes = crypto.getRandomBytes(length);
        inputHash.update(bytes);
        return bytes;
    }

    await fileSystem.makeDirectory(fileSystem.cacheDirectory);
    await fileSystem.remove(path);
    try {
        const file = await runWithHandle(fileSystem.openWriter(path), ({ writeBytes }) =>
            cipher.encryptFile({ sizeBytes: LARGE_FILE_BYTES, readBytes: generateBytes, writeBytes }),
        );
        await runWithHandle(fileSystem.openReader(path), ({ sizeBytes, readBytes }) =>
            cipher.decryptFile({
                ...file,
                ciphertextSizeBytes: sizeBytes,
                readBytes,
                writeBytes: async bytes => outputHash.update(bytes),
            }),
        );
    } finally {
        await fileSystem.remove(path);
    }
    assertEqual('plaintext SHA-256', cipher.encodeBase64(outputHash.digest()), cipher.encodeBase64(inputHash.digest()));
}

export const CHECKS = [
    { name: 'Password vector (scrypt)', run: checkPassword },
    { name: 'Key vectors', run: checkKeyDerivation },
    { name: 'Envelope vectors', run: checkEnvelopeVectors },
    { name: 'Envelope round trip', run: checkEnvelopeRoundTrip },
    { name: 'Wrong context is rejected', run: checkWrongContext },
    { name: 'File vectors', run: checkFileVectors },
    { name: 'Secure storage', run: checkSecureStore },
    { name: 'Migrations and FTS5 search', run: checkFullTextSearch },
    { name: 'SQLCipher rejects a wrong key', run: checkDatabaseEncryption },
    { name: 'Mail sanitizer', run: checkMailSanitizer },
    { name: '100 MB file round trip', run: checkLargeFile },
];

/** Resolves to `{durationMs, errorMessage}`, where `errorMessage` is null if `check` passed. It touches no account data. */
export async function runCheck(check, services) {
    const startTime = performance.now();
    try {
        await check.run(createCipher(services.crypto), services);
        return { durationMs: performance.now() - startTime, errorMessage: null };
    } catch (error) {
        return { durationMs: performance.now() - startTime, errorMessage: String(error.cause ?? error) };
    }
}
