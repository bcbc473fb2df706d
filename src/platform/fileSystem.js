import * as NativeFileSystem from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { convertPathToUri, convertUriToPath } from './fileUri';

async function remove(path) {
    // `unlink` is recursive, and rejects when `path` is missing.
    if (await NativeFileSystem.exists(path)) {
        await NativeFileSystem.unlink(path);
    }
}

async function move(sourcePath, targetPath) {
    // iOS refuses to replace an existing `targetPath`.
    await remove(targetPath);
    await NativeFileSystem.moveFile(sourcePath, targetPath);
}

/** A `content://` URI belongs to another app and is copied. A `file://` URI is a picker's private copy and is moved. */
function importFile(uri, targetPath) {
    return uri.startsWith('content://')
        ? NativeFileSystem.copyFile(uri, targetPath)
        : move(convertUriToPath(uri), targetPath);
}

async function readBytes(path, offset, byteCount) {
    // The library reads to the end of the file on iOS when `byteCount` is 0.
    return byteCount === 0 ? new Uint8Array(0) : toByteArray(await NativeFileSystem.read(path, byteCount, offset, 'base64'));
}

async function listFiles(directory) {
    const entries = (await NativeFileSystem.exists(directory)) ? await NativeFileSystem.readDir(directory) : [];
    return entries
        .filter(entry => entry.isFile())
        .map(entry => ({ name: entry.name, sizeBytes: entry.size, modifiedAt: Number(entry.mtime) }));
}

export function createFileSystem() {
    return {
        documentDirectory: NativeFileSystem.DocumentDirectoryPath,
        cacheDirectory: NativeFileSystem.CachesDirectoryPath,
        readText: path => NativeFileSystem.readFile(path, 'utf8'),
        writeText: (path, text) => NativeFileSystem.writeFile(path, text, 'utf8'),
        readBytes,
        appendBytes: (path, bytes) => NativeFileSystem.appendFile(path, fromByteArray(bytes), 'base64'),
        makeDirectory: path => NativeFileSystem.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
        exists: NativeFileSystem.exists,
        getSize: async path => (await NativeFileSystem.stat(path)).size,
        touch: path => NativeFileSystem.touch(path, new Date()),
        getUri: async path => convertPathToUri(path),
        importFile,
        listFiles,
        move,
        remove,
    };
}
