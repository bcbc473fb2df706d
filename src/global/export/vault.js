import { Zip, ZipPassThrough } from 'fflate';
import { concat } from 'hpke';

import { downloadFile } from '~/global/files/download';
import { readFileChunks } from '~/global/files/encryption';
import { isPermanentFileError, throwIfCancelled } from '~/global/files/errors';
import { sanitizeFileName, splitFileName } from '~/global/files/fileNames';
import { removeTemporaryFile, writeTemporaryFile } from '~/global/files/temporaryFiles';
import { listVaultItems } from '~/global/vault/items';
import { requireOpenKey } from '~/global/vault/state';

// fflate writes no ZIP64 records, which an archive needs from 4 GiB or 65,535 entries.
const MAX_ARCHIVE_BYTES = 2 * 2 ** 30;
const MAX_ARCHIVE_ENTRY_COUNT = 60_000;

/** Numbers a name that `usedNames` already holds in any letter case, and adds the result to it. */
function reserveName(fileName, usedNames) {
    const { stem, extension } = splitFileName(fileName);
    let name = fileName;
    for (let copyNumber = 2; usedNames.has(name.toLowerCase()); copyNumber += 1) {
        name = `${stem} (${copyNumber})${extension}`;
    }
    usedNames.add(name.toLowerCase());
    return name;
}

function describeEntries(cipher, items) {
    const usedNames = new Set();
    return items.map(({ title, text, file, updatedAt }) => {
        const bytes = file ? null : cipher.encodeUtf8(text);
        const name = file ? `files/${sanitizeFileName(title)}` : `notes/${sanitizeFileName(`${title || 'note'}.txt`)}`;
        return { name: reserveName(name, usedNames), file, bytes, sizeBytes: file?.sizeBytes ?? bytes.length, updatedAt };
    });
}

export function splitIntoArchives(entries) {
    const archives = [];
    let archiveBytes = Infinity;
    for (const entry of entries) {
        if (archiveBytes + entry.sizeBytes > MAX_ARCHIVE_BYTES || archives.at(-1).length === MAX_ARCHIVE_ENTRY_COUNT) {
            archives.push([]);
            archiveBytes = 0;
        }
        archives.at(-1).push(entry);
        archiveBytes += entry.sizeBytes;
    }
    return archives;
}

/** Resolves to false if the server's copy of `file` is damaged or missing. */
async function tryDownloadFile(session, file, signal) {
    try {
        await downloadFile(session, file, { signal });
        return true;
    } catch (error) {
        if (isPermanentFileError(error)) {
            return false;
        }
        throw error;
    }
}

async function writeArchive(session, writeBytes, entries, { signal, onChunk, onSkip }) {
    const outputChunks = [];
    const flushOutput = () => writeBytes(concat(...outputChunks.splice(0)));
    const archive = new Zip((error, chunk) => {
        if (error) {
            throw error;
        }
        outputChunks.push(chunk);
    });

    for (const { name, file, bytes, updatedAt } of entries) {
        if (file && !(await tryDownloadFile(session, file, signal))) {
            onSkip();
            continue;
        }
        const stream = new ZipPassThrough(name);
        stream.mtime = updatedAt;
        archive.add(stream);
        const writeChunk = chunk => {
            onChunk(chunk);
            stream.push(chunk);
            return flushOutput();
        };
        await (file ? readFileChunks(session, file, writeChunk, { signal }) : writeChunk(bytes));
        stream.push(new Uint8Array(0), true);
    }
    archive.end();
    await flushOutput();
}

/** Writes the unlocked vault as uncompressed ZIP archives. Locking the vault stops it. */
export async function exportVault(session, { signal, onProgress }) {
    requireOpenKey(session);
    const items = await listVaultItems(session);
    const entries = describeEntries(
        session.cipher,
        items.filter(item => item.type !== 'unreadable'),
    );
    const totalBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
    const files = [];
    let writtenBytes = 0;
    let skippedCount = items.length - entries.length;

    function onSkip() {
        skippedCount += 1;
    }

    function onChunk(chunk) {
        throwIfCancelled(signal);
        requireOpenKey(session);
        writtenBytes += chunk.length;
        onProgress(writtenBytes / Math.max(totalBytes, 1));
    }

    try {
        for (const [index, archiveEntries] of splitIntoArchives(entries).entries()) {
            const description = {
                fileName: `letterlock-vault${index === 0 ? '' : `-${index + 1}`}.zip`,
                contentType: 'application/zip',
            };
            files.push(
                await writeTemporaryFile(session, description, writeBytes =>
                    writeArchive(session, writeBytes, archiveEntries, { signal, onChunk, onSkip }),
                ),
            );
        }
    } catch (error) {
        await Promise.all(files.map(file => removeTemporaryFile(session, file)));
        throw error;
    }
    return { files, skippedCount };
}
