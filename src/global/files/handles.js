/**
 * Runs `operation(handle)` and closes the handle. `opening` is the result of one of:
 *
 * - `fileSystem.openReader(path)`, whose handle has `sizeBytes` and `readBytes(offset, length)`. It stays readable when
 *   the file is moved or removed.
 * - `fileSystem.openWriter(path)`, which creates the file. Its handle has an appending `writeBytes(bytes)`.
 */
export async function runWithHandle(opening, operation) {
    const handle = await opening;
    try {
        return await operation(handle);
    } finally {
        await handle.close();
    }
}
