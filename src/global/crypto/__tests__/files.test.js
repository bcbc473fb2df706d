import { Buffer } from 'node:buffer';

import { crypto as browserCrypto } from '../../../../dev/browser/crypto';
import { crypto } from '../../../../dev/fakes/crypto';
import { createCipher } from '../cipher';
import { DecryptionError } from '../errors';
import { FILE_CHUNK_BYTES, FILE_SLICE_BYTES, getCiphertextSize } from '../files';
import { TAG_BYTES } from '../format';

const cipher = createCipher(crypto);
// Node lacks the browser's base64 methods.
const browserCipher = createCipher({
    ...browserCrypto,
    encodeBase64: crypto.encodeBase64,
    decodeBase64: crypto.decodeBase64,
});

function createMemoryStreams(input) {
    const outputParts = [];
    return {
        readBytes: async (offset, length) => input.subarray(offset, offset + length),
        writeBytes: async bytes => outputParts.push(bytes.slice()),
        outputParts,
    };
}

function splitCiphertext(ciphertext) {
    const parts = [ciphertext.subarray(0, 1)];
    for (let offset = 1; offset < ciphertext.length; offset += FILE_CHUNK_BYTES + TAG_BYTES) {
        parts.push(ciphertext.subarray(offset, offset + FILE_CHUNK_BYTES + TAG_BYTES));
    }
    return parts;
}

/** Resolves to the file's key, its digest and its `parts`: the header, then each chunk. */
async function encryptBytes(plaintext, { encryptFile } = cipher) {
    const streams = createMemoryStreams(plaintext);
    const file = await encryptFile({ ...streams, sizeBytes: plaintext.length });
    return { ...file, parts: splitCiphertext(Buffer.concat(streams.outputParts)) };
}

async function decryptParts({ parts, ...options }, { decryptFile } = cipher) {
    const ciphertext = Buffer.concat(parts);
    const streams = createMemoryStreams(ciphertext);
    await decryptFile({ ...streams, ciphertextSizeBytes: ciphertext.length, ...options });
    return Buffer.concat(streams.outputParts);
}

describe.each([0, 1, FILE_SLICE_BYTES + 1, FILE_CHUNK_BYTES, FILE_CHUNK_BYTES + 1])('a file of %i bytes', sizeBytes => {
    const plaintext = crypto.getRandomBytes(sizeBytes);

    test('decrypts to its plaintext', async () => {
        const decryptedBytes = await decryptParts(await encryptBytes(plaintext));

        expect(decryptedBytes.equals(plaintext)).toBe(true);
    });

    test('has the predicted ciphertext size', async () => {
        const { parts } = await encryptBytes(plaintext);

        expect(Buffer.concat(parts).length).toBe(getCiphertextSize(sizeBytes));
    });
});

test.each([
    ['a changed byte', ([header, first, ...rest]) => [header, Uint8Array.of(first[0] ^ 1), first.subarray(1), ...rest]],
    ['an unknown version', parts => [Uint8Array.of(2), ...parts.slice(1)]],
    ['reordered chunks', ([header, first, second, last]) => [header, second, first, last]],
    ['a missing final chunk', parts => parts.slice(0, -1)],
    ['a truncated final chunk', parts => [...parts.slice(0, -1), parts.at(-1).subarray(0, 4)]],
    ['only its header', parts => parts.slice(0, 1)],
    ['appended bytes', parts => [...parts, Uint8Array.of(0)]],
])('a file with %s is rejected even with a matching digest', async (_, changeParts) => {
    const file = await encryptBytes(new Uint8Array(2 * FILE_CHUNK_BYTES + 100));
    const parts = changeParts(file.parts);
    const ciphertextSha256 = cipher.encodeBase64(cipher.hashSha256(Buffer.concat(parts)));

    await expect(decryptParts({ ...file, parts, ciphertextSha256 })).rejects.toThrow(DecryptionError);
});

test('a valid file with another digest is rejected', async () => {
    const file = await encryptBytes(Uint8Array.of(1));
    const { ciphertextSha256 } = await encryptBytes(Uint8Array.of(2));

    await expect(decryptParts({ ...file, ciphertextSha256 })).rejects.toThrow('does not match ciphertextSha256');
});

test('a file that is shorter than sizeBytes is not encrypted', async () => {
    const streams = createMemoryStreams(new Uint8Array(5));

    await expect(cipher.encryptFile({ ...streams, sizeBytes: 6 })).rejects.toThrow('returned 5 bytes');
});

test('no byte of a chunk with a wrong tag is written', async () => {
    const file = await encryptBytes(new Uint8Array(3 * FILE_SLICE_BYTES));
    file.parts[1][3 * FILE_SLICE_BYTES] ^= 1;
    const writeBytes = jest.fn();

    await expect(decryptParts({ ...file, writeBytes })).rejects.toThrow(DecryptionError);

    expect(writeBytes).not.toHaveBeenCalled();
});

test('a malformed file key is rejected', async () => {
    const file = await encryptBytes(Uint8Array.of(1));

    await expect(decryptParts({ ...file, fileKey: 'AAAA' })).rejects.toThrow(DecryptionError);
});

test('encryption reads at most one slice at a time', async () => {
    const readBytes = jest.fn(async (offset, length) => new Uint8Array(length));

    await cipher.encryptFile({ sizeBytes: FILE_CHUNK_BYTES, readBytes, writeBytes: async () => {} });

    expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBe(FILE_SLICE_BYTES);
});

test.each([
    ['browser', 'phone', browserCipher, cipher],
    ['phone', 'browser', cipher, browserCipher],
])('a file from the %s cipher decrypts with the %s cipher', async (_, __, senderCipher, recipientCipher) => {
    const plaintext = crypto.getRandomBytes(2 * FILE_SLICE_BYTES + 5);

    const decryptedBytes = await decryptParts(await encryptBytes(plaintext, senderCipher), recipientCipher);

    expect(decryptedBytes.equals(plaintext)).toBe(true);
});
