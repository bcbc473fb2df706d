import { createStore, delMany, get, keys, set } from 'idb-keyval';

/** Returns whether `path` is `parentPath` or lies below it. */
const isWithin = (path, parentPath) => `${path}/`.startsWith(`${parentPath}/`);

/**
 * Stores each file in IndexedDB as a Blob under its path. Directories are implicit in the paths.
 * `readBlob` and `writeBlob` serve the other browser stand-ins.
 */
export function createFileSystem() {
    const store = createStore('letterlock-file-system', 'files');
    const objectUrls = new Map();

    const writeBlob = (path, blob) => set(path, { blob, modifiedAt: Date.now() }, store);
    const listPaths = async parentPath => (await keys(store)).filter(path => isWithin(path, parentPath));

    async function readBlob(path) {
        const file = await get(path, store);
        if (!file) {
            throw new Error(`No file exists at path ${path}`);
        }
        return file.blob;
    }

    async function openReader(path) {
        const blob = await readBlob(path);
        const readBytes = async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
        return { sizeBytes: blob.size, readBytes, close() {} };
    }

    async function openWriter(path) {
        const parts = [];
        return { writeBytes: async bytes => parts.push(bytes.slice()), close: () => writeBlob(path, new Blob(parts)) };
    }

    async function importFile(objectUrl, targetPath) {
        await writeBlob(targetPath, await (await fetch(objectUrl)).blob());
        URL.revokeObjectURL(objectUrl);
    }

    async function listFiles(directory) {
        const files = [];
        for (const path of await listPaths(directory)) {
            const { blob, modifiedAt } = await get(path, store);
            files.push({ name: path.slice(directory.length + 1), sizeBytes: blob.size, modifiedAt });
        }
        return files.filter(file => !file.name.includes('/'));
    }

    async function remove(parentPath) {
        const paths = await listPaths(parentPath);
        for (const path of paths) {
            URL.revokeObjectURL(objectUrls.get(path));
            objectUrls.delete(path);
        }
        await delMany(paths, store);
    }

    async function move(sourcePath, targetPath) {
        await writeBlob(targetPath, await readBlob(sourcePath));
        await remove(sourcePath);
    }

    async function getUri(path) {
        if (!objectUrls.has(path)) {
            objectUrls.set(path, URL.createObjectURL(await readBlob(path)));
        }
        return objectUrls.get(path);
    }

    return {
        documentDirectory: '/documents',
        cacheDirectory: '/cache',
        readText: async path => (await readBlob(path)).text(),
        writeText: (path, text) => writeBlob(path, new Blob([text])),
        openReader,
        openWriter,
        makeDirectory: async () => {},
        exists: async path => (await listPaths(path)).length > 0,
        getSize: async path => (await readBlob(path)).size,
        touch: async path => writeBlob(path, await readBlob(path)),
        getUri,
        importFile,
        discardPickedFile: async objectUrl => URL.revokeObjectURL(objectUrl),
        listFiles,
        move,
        remove,
        readBlob,
        writeBlob,
    };
}
