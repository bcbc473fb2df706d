import { once } from 'node:events';
import { cp, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import { runProcess } from './processes';
import { getApiBaseUrl, getMetroArguments, PROJECT_DIRECTORY } from './settings';

const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/browser');
const PUBLIC_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'public');
const SQLITE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/@sqlite.org/sqlite-wasm/dist');

/** Writes the files that the preview loads at run time. */
export async function writePreviewFiles(settings, directory = PUBLIC_DIRECTORY) {
    await cp(SQLITE_DIRECTORY, path.join(directory, 'sqlite'), { recursive: true });
    await writeFile(path.join(directory, 'settings.json'), JSON.stringify({ apiBaseUrl: getApiBaseUrl(settings) }));
}

export function exportPreview(outputDirectory) {
    const exportOptions = ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory, ...getMetroArguments()];
    return runProcess('npx', ['expo', 'export', ...exportOptions], {
        cwd: PREVIEW_DIRECTORY,
        stdio: ['ignore', 'ignore', 'inherit'],
    });
}

/** Serves the result of `exportPreview` on `PREVIEW_PORT`. Returns a function that stops serving. */
export async function servePreview(exportDirectory, settings) {
    await writePreviewFiles(settings, exportDirectory);
    const server = http.createServer(sirv(exportDirectory, { single: true }));
    await once(server.listen(settings.PREVIEW_PORT, '127.0.0.1'), 'listening');
    return () => server.close();
}
