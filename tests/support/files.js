import { existsSync, readdirSync } from 'node:fs';

import { getFileDirectories } from '~/global/files/directories';
import { encryptFile, readFileChunks } from '~/global/files/encryption';
import { createTemporaryFile } from '~/global/files/temporaryFiles';

/** Encrypts `bytes` into a kept file on the device, and returns its reference. */
export async function createEncryptedFile(
    session,
    { fileName = 'lease.pdf', contentType = 'application/pdf', bytes = Buffer.from('lease') } = {},
) {
    return encryptFile(session, await createTemporaryFile(session, { fileName, contentType, bytes }));
}

export async function readPlaintext(session, reference) {
    const chunks = [];
    await readFileChunks(session, reference, chunk => chunks.push(chunk.slice()));
    return Buffer.concat(chunks);
}

export function countTemporaryFiles(session) {
    const { temporary } = getFileDirectories(session);
    return existsSync(temporary) ? readdirSync(temporary).length : 0;
}
