import { createStore, promisifyRequest } from 'idb-keyval';

const getFileRange = path => IDBKeyRange.bound([path, 0], [path, Infinity]);
const getDirectoryRange = path => IDBKeyRange.bound([`${path}/`], [`${path}/\uffff`]);

/**
 * Stores each file in IndexedDB as Blob parts keyed by `[path, offset]`, so an append never copies earlier parts.
 * Directories are implicit in the paths. `readBlob` and `writeBlob` serve the other browser stand-ins.
 */
export function createFileSystem() {
    const runTransaction = createStore('letterlock-files', 'parts');
    const objectUrls = new Map();

    const readParts = range => runTransaction('readonly', store => promisifyRequest(store.getAll(range)));
    const putPart = (store, path, offset, blob) => store.put({ path, offset, blob, modifiedAt: Date.now() }, [path, offset]);
    const updateStore = update =>
        runTransaction('readwrite', store => {
            update(store);
            return promisifyRequest(store.transaction);
        });

    async function readFileParts(path) {
        const parts = await readParts(getFileRange(path));
        if (parts.length === 0) {
            throw new Error(`No file exists at path ${path}`);
        }
        return parts;
    }

    async function readBlob(path) {
        return new Blob((await readFileParts(path)).map(part => part.blob));
    }

    function writeBlob(path, blob) {
        return updateStore(store => {
            store.delete(getFileRange(path));
            putPart(store, path, 0, blob);
        });
    }

    async function appendBytes(path, bytes) {
        const blob = new Blob([bytes]);
        const lastPart = (await readParts(getFileRange(path))).at(-1);
        await updateStore(store => putPart(store, path, lastPart ? lastPart.offset + lastPart.blob.size : 0, blob));
    }

    async function move(sourcePath, targetPath) {
        const parts = await readFileParts(sourcePath);
        await updateStore(store => {
            store.delete(getFileRange(targetPath));
            parts.forEach(part => putPart(store, targetPath, part.offset, part.blob));
            store.delete(getFileRange(sourcePath));
        });
    }

    async function importFile(objectUrl, targetPath) {
        await writeBlob(targetPath, await (await fetch(objectUrl)).blob());
        URL.revokeObjectURL(objectUrl);
    }

    async function listFiles(directory) {
        const filesByName = new Map();
        // Parts are ordered by offset, so the last part of each file determines its entry.
        for (const { path, offset, blob, modifiedAt } of await readParts(getDirectoryRange(directory))) {
            const name = path.slice(directory.length + 1);
            filesByName.set(name, { name, sizeBytes: offset + blob.size, modifiedAt });
        }
        return [...filesByName.values()].filter(file => !file.name.includes('/'));
    }

    async function remove(path) {
        for (const [filePath, objectUrl] of objectUrls) {
            if (`${filePath}/`.startsWith(`${path}/`)) {
                URL.revokeObjectURL(objectUrl);
                objectUrls.delete(filePath);
            }
        }
        await updateStore(store => {
            store.delete(getFileRange(path));
            store.delete(getDirectoryRange(path));
        });
    }

    async function exists(path) {
        const parts = await Promise.all([readParts(getFileRange(path)), readParts(getDirectoryRange(path))]);
        return parts.flat().length > 0;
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
        readBytes: async (path, offset, byteCount) =>
            new Uint8Array(await (await readBlob(path)).slice(offset, offset + byteCount).arrayBuffer()),
        appendBytes,
        makeDirectory: async () => {},
        exists,
        getSize: async path => (await readBlob(path)).size,
        touch: path => appendBytes(path, new Uint8Array(0)),
        getUri,
        importFile,
        listFiles,
        move,
        remove,
        readBlob,
        writeBlob,
    };
}
