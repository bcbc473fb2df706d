import { FILE_CHUNK_BYTES } from '~/global/crypto/files';

/** Calls `onChunk(bytes)` for each consecutive chunk of the file at `path`. */
export async function readPathChunks(fileSystem, path, onChunk) {
    const sizeBytes = await fileSystem.getSize(path);
    for (let offset = 0; offset < sizeBytes; offset += FILE_CHUNK_BYTES) {
        await onChunk(await fileSystem.readBytes(path, offset, Math.min(FILE_CHUNK_BYTES, sizeBytes - offset)));
    }
}
