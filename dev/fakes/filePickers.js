import { readFile } from 'node:fs/promises';

/** Each picker returns the next queued selection, or behaves as cancelled when the queue is empty. */
export function createFilePickers(fileSystem) {
    const selections = [];
    const savedFiles = [];

    async function describeFile({ fileName, contentType, bytes }) {
        return { uri: await fileSystem.createExternalFile(bytes), fileName, contentType, sizeBytes: bytes.length };
    }

    async function saveFile({ path, fileName, contentType }) {
        savedFiles.push({ fileName, contentType, bytes: await readFile(path) });
        return true;
    }

    const takeSelection = () => Promise.all((selections.shift() ?? []).map(describeFile));

    return {
        pickDocuments: takeSelection,
        pickPhotos: takeSelection,
        pickVideos: takeSelection,
        takePhoto: takeSelection,
        saveFile,
        queueSelection: files => selections.push(files),
        savedFiles,
    };
}
