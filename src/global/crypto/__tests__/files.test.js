import { Buffer } from 'node:buffer';

import { crypto } from '../../../../dev/fakes/crypto';
import { createCipher } from '../cipher';
import { DecryptionError } from '../errors';
import { FILE_CHUNK_BYTES, getCiphertextSize } from '../files';

const cipher = createCipher(crypto);

function createMemoryStreams(input) {
    const outputParts = [];
    return {
        readBytes: async (offset, length) => input.subarray(offset, offset + length),
        writeBytes: async bytes => outputParts.push(bytes),
        outputParts,
    };
}

/** Resolves to the file's key, its digest and its `parts`: the header, then each chunk. */
async function encryptBytes(plaintext) {
    const streams = createMemoryStreams(plaintext);
    return { ...(await cipher.encryptFile({ ...streams, sizeBytes: plaintext.length })), parts: streams.outputParts };
}

async function decryptParts({ parts, ...file }) {
    const ciphertext = Buffer.concat(parts);
    const streams = createMemoryStreams(ciphertext);
    await cipher.decryptFile({ ...file, ...streams, ciphertextSizeBytes: ciphertext.length });
    return Buffer.concat(streams.outputParts);
}

describe.each([0, 1, FILE_CHUNK_BYTES, FILE_CHUNK_BYTES + 1])('a file of %i bytes', sizeBytes => {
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
