import * as NativeFileSystem from '@dr.pogodin/react-native-fs';
import { File, FileMode } from 'expo-file-system';

import { convertPathToUri, convertUriToPath } from './fileUri';

// File content goes through expo-file-system, because react-native-fs passes it to and from native code as base64.
const getFile = path => new File(convertPathToUri(path));
const isContentUri = uri => uri.startsWith('content://');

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
    return isContentUri(uri) ? NativeFileSystem.copyFile(uri, targetPath) : move(convertUriToPath(uri), targetPath);
}

async function discardPickedFile(uri) {
    if (!isContentUri(uri)) {
        await remove(convertUriToPath(uri));
    }
}

async function openReader(path) {
    const handle = getFile(path).open(FileMode.ReadOnly);

    function readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
    }

    return { sizeBytes: handle.size, readBytes, close: () => handle.close() };
}

async function openWriter(path) {
    const file = getFile(path);
    // iOS opens only a file that exists.
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return { writeBytes: bytes => handle.writeBytes(bytes), close: () => handle.close() };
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
        readText: path => getFile(path).text(),
        writeText: (path, text) => getFile(path).write(text),
        openReader,
        openWriter,
        makeDirectory: path => NativeFileSystem.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
        exists: NativeFileSystem.exists,
        getSize: async path => (await NativeFileSystem.stat(path)).size,
        touch: path => NativeFileSystem.touch(path, new Date()),
        getUri: async path => convertPathToUri(path),
        importFile,
        discardPickedFile,
        listFiles,
        move,
        remove,
    };
}
