import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

async function openReader(path) {
    const handle = await fs.open(path);

    async function readBytes(offset, length) {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
    }

    return { sizeBytes: (await handle.stat()).size, readBytes, close: () => handle.close() };
}

async function openWriter(path) {
    const handle = await fs.open(path, 'wx');
    return { writeBytes: bytes => handle.appendFile(bytes), close: () => handle.close() };
}

async function listFiles(directory) {
    const entries = existsSync(directory) ? await fs.readdir(directory, { withFileTypes: true }) : [];
    const describeFile = async ({ name }) => {
        const { size, mtimeMs } = await fs.stat(join(directory, name));
        return { name, sizeBytes: size, modifiedAt: mtimeMs };
    };
    return Promise.all(entries.filter(entry => entry.isFile()).map(describeFile));
}

/** Stores files in a new temporary directory. Like the native adapter, it creates no parent directory on write. */
export function createFileSystem() {
    const rootDirectory = mkdtempSync(join(tmpdir(), 'letterlock-device-'));
    const documentDirectory = join(rootDirectory, 'documents');
    const cacheDirectory = join(rootDirectory, 'cache');
    mkdirSync(documentDirectory);
    mkdirSync(cacheDirectory);

    /** Writes `bytes` outside the app's directories, as a system picker does, and returns the URI. */
    async function createExternalFile(bytes) {
        const path = join(rootDirectory, randomUUID());
        await fs.writeFile(path, bytes);
        return pathToFileURL(path).href;
    }

    return {
        rootDirectory,
        createExternalFile,
        documentDirectory,
        cacheDirectory,
        readText: path => fs.readFile(path, 'utf8'),
        writeText: (path, text) => fs.writeFile(path, text),
        openReader,
        openWriter,
        makeDirectory: path => fs.mkdir(path, { recursive: true }),
        exists: async path => existsSync(path),
        getSize: async path => (await fs.stat(path)).size,
        touch: path => fs.utimes(path, Date.now() / 1000, Date.now() / 1000),
        getUri: async path => pathToFileURL(path).href,
        importFile: (uri, targetPath) => fs.rename(fileURLToPath(uri), targetPath),
        discardPickedFile: uri => fs.rm(fileURLToPath(uri), { force: true }),
        listFiles,
        move: fs.rename,
        remove: path => fs.rm(path, { recursive: true, force: true }),
    };
}
