import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { queryServerDatabase } from '../../dev/environment/database';
import { LOG_PATH, PYTHON_PATH } from '../../dev/environment/server';
import { loadSettings, PROJECT_DIRECTORY } from '../../dev/environment/settings';

// Each `read…` function returns an object that maps a location (a key, path or table) to its content as a string.

/** Omits a file that a concurrent test has deleted. */
async function readFiles(paths) {
    const contents = {};
    for (const filePath of paths) {
        try {
            contents[filePath] = await readFile(filePath, 'latin1');
        } catch (error) {
            if (error.code !== 'ENOENT') {
                throw error;
            }
        }
    }
    return contents;
}

async function readDirectory(directory) {
    const entries = await readdir(directory, { recursive: true, withFileTypes: true });
    return readFiles(entries.filter(entry => entry.isFile()).map(entry => path.join(entry.parentPath, entry.name)));
}

/** Reads the key-value store and the files. The database is left out: only the phone's build encrypts it. */
export async function readDeviceStorage({ services: { keyValueStore, fileSystem } }) {
    const contents = await readDirectory(fileSystem.rootDirectory);
    for (const key of await keyValueStore.getAllKeys()) {
        contents[key] = await keyValueStore.getItem(key);
    }
    return contents;
}

export async function readServerDatabase() {
    const contents = {};
    for (const { tablename } of await queryServerDatabase("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")) {
        const rows = await queryServerDatabase(`SELECT source::text AS text FROM "${tablename}" AS source`);
        contents[tablename] = rows.map(row => row.text).join('\n');
    }
    return contents;
}

export async function readRedis() {
    const { REDIS_URL, REDIS_NAMESPACE = 'letterlock_dev' } = loadSettings();
    const scriptPath = path.join(PROJECT_DIRECTORY, 'tests/support/dump_redis.py');
    const { stdout } = await promisify(execFile)(PYTHON_PATH, [scriptPath, REDIS_URL, REDIS_NAMESPACE], {
        maxBuffer: Infinity,
    });
    return JSON.parse(stdout);
}

export function readObjectStore() {
    const { STORAGE_URL } = loadSettings();
    return readDirectory(STORAGE_URL ? fileURLToPath(STORAGE_URL) : path.join(PROJECT_DIRECTORY, '.data/objects'));
}

export function readServerLog() {
    return readFiles([LOG_PATH]);
}

/** Returns `marker` as text, in hexadecimal as PostgreSQL prints `bytea`, and in base64 at each of its three alignments. */
function listEncodings(marker) {
    const base64Forms = [0, 1, 2].map(offset => btoa(marker.slice(offset)).slice(0, -4));
    return [marker, ...base64Forms].flatMap(text => [text, Buffer.from(text).toString('hex')]);
}

/** Returns the locations whose name or content holds `marker`. */
export function findMarkerLocations(contents, marker) {
    const encodings = listEncodings(marker);
    return Object.keys(contents).filter(location =>
        encodings.some(encoding => location.includes(encoding) || contents[location]?.includes(encoding)),
    );
}
