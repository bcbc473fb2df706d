import axios from 'axios';

const acceptEveryStatus = () => true;

export function createFileTransfer(fileSystem) {
    async function upload({ url, path, headers, fields, signal, onProgress }) {
        const form = { ...fields, file: await fileSystem.readBlob(path) };
        const response = await axios.postForm(url, form, {
            headers,
            signal,
            responseType: 'text',
            validateStatus: acceptEveryStatus,
            onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        });
        return { status: response.status, body: response.data };
    }

    async function download({ url, path, headers, signal, onProgress }) {
        const response = await axios.get(url, {
            headers,
            signal,
            responseType: 'blob',
            validateStatus: acceptEveryStatus,
            onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
        });
        if (response.status !== 200) {
            return { status: response.status, body: await response.data.text() };
        }
        await fileSystem.writeBlob(path, response.data);
        return { status: response.status, body: null };
    }

    return { upload, download };
}
