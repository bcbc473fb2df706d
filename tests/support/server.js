import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';

import { loadSettings } from '../../dev/environment/settings';
import { waitUntil } from './waitUntil';

export { sendExternalMail } from '../../dev/environment/smtp';

// For a URL without a host or user, use the defaults of libpq, which the server connects with.
pg.defaults.host = existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp';
pg.defaults.user = os.userInfo().username;

/** Runs `sql`, with `$1`-style `params`, on the server's database and returns the rows. */
export async function queryServerDatabase(sql, params) {
    const client = new pg.Client({ connectionString: loadSettings().DATABASE_URL });
    await client.connect();
    try {
        return (await client.query(sql, params)).rows;
    } finally {
        await client.end();
    }
}

/** Returns the source of every message that the server has relayed to the SMTP sink. */
export async function readSinkMessages() {
    const { SINK_DIRECTORY } = loadSettings();
    const fileNames = existsSync(SINK_DIRECTORY) ? await readdir(SINK_DIRECTORY) : [];
    const messageNames = fileNames.filter(fileName => fileName.endsWith('.eml'));
    return Promise.all(messageNames.map(fileName => readFile(path.join(SINK_DIRECTORY, fileName), 'utf8')));
}

/** Returns the source of the relayed message that contains `text`, which must be unique among all tests. */
export function waitForSinkMessage(text) {
    return waitUntil(async () => (await readSinkMessages()).find(source => source.includes(text)));
}
