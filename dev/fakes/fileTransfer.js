import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

function createMultipartFrame(fields) {
    const boundary = randomUUID();
    const formatPartHeader = parameters => `--${boundary}\r\nContent-Disposition: form-data; ${parameters}\r\n\r\n`;
    const fieldParts = Object.entries(fields).map(([name, value]) => `${formatPartHeader(`name="${name}"`)}${value}\r\n`);
    return {
        contentType: `multipart/form-data; boundary=${boundary}`,
        prefix: fieldParts.join('') + formatPartHeader('name="file"; filename="file"'),
        suffix: `\r\n--${boundary}--\r\n`,
    };
}

// Node's `fetch` retains a whole request body in memory, so this streams through `node:http`.
async function upload({ url, path, headers, fields, signal, onProgress }) {
    const { contentType, prefix, suffix } = createMultipartFrame(fields);
    const { size } = await stat(path);
    const request = http.request(url, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': contentType, 'Content-Length': Buffer.byteLength(prefix + suffix) + size },
        agent: false,
        signal,
    });
    const source = createReadStream(path);
    request.write(prefix);
    source.pipe(request, { end: false });
    source.on('data', () => onProgress(source.bytesRead / size));
    source.on('end', () => request.end(suffix));
    source.on('error', error => request.destroy(error));
    request.on('error', () => source.destroy());

    const [response] = await once(request, 'response');
    return { status: response.statusCode, body: await text(response) };
}

async function download({ url, path, headers, signal, onProgress }) {
    const request = http.get(url, { headers, agent: false, signal });
    const [response] = await once(request, 'response');
    request.on('error', error => response.destroy(error));
    if (response.statusCode !== 200) {
        return { status: response.statusCode, body: await text(response) };
    }
    const target = createWriteStream(path);
    const completion = pipeline(response, target);
    response.on('data', () => onProgress(target.bytesWritten / Number(response.headers['content-length'])));
    await completion;
    return { status: response.statusCode, body: null };
}

export function createFileTransfer() {
    return { upload, download };
}
