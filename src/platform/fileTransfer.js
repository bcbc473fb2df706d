import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { File, UploadType } from 'expo-file-system';

import { convertPathToUri } from './fileUri';

const PROGRESS_INTERVAL_MS = 100;
const TIMEOUT_MS = 30_000;

// react-native-fs buffers a multipart body in memory on iOS and ignores `stopUpload` on Android.
function upload({ url, path, headers, fields, signal, onProgress }) {
    return new File(convertPathToUri(path)).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'application/octet-stream',
        parameters: fields,
        // An iOS background session waits for connectivity instead of failing, which would bypass the outbox's retries.
        sessionType: 'foreground',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
}

function download({ url, path, headers, signal, onProgress }) {
    return new Promise((resolve, reject) => {
        const { jobId, promise } = downloadFile({
            fromUrl: url,
            toFile: path,
            headers,
            cacheable: false,
            connectionTimeout: TIMEOUT_MS,
            readTimeout: TIMEOUT_MS,
            progressInterval: PROGRESS_INTERVAL_MS,
            progress: ({ bytesWritten, contentLength }) => onProgress(bytesWritten / contentLength),
            // iOS never settles `promise` after an interruption that produced resume data.
            resumable: () => reject(new Error(`Download job ${jobId} was interrupted`)),
        });
        signal.addEventListener('abort', () => stopDownload(jobId));
        promise.then(({ statusCode, body }) => resolve({ status: statusCode, body }), reject);
    });
}

/** Both functions resolve with `{status, body}` for every HTTP response, and reject on a network failure or an abort. */
export function createFileTransfer() {
    return { upload, download };
}
