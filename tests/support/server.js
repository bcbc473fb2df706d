import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { loadSettings } from '../../dev/environment/settings';
import { waitUntil } from './waitUntil';

export { queryServerDatabase } from '../../dev/environment/database';
export { sendExternalMail } from '../../dev/environment/smtp';

/** Returns the source of every message that the server has relayed to the SMTP sink. */
async function readSinkMessages() {
    const { SINK_DIRECTORY } = loadSettings();
    const fileNames = existsSync(SINK_DIRECTORY) ? await readdir(SINK_DIRECTORY) : [];
    const messageNames = fileNames.filter(fileName => fileName.endsWith('.eml'));
    return Promise.all(messageNames.map(fileName => readFile(path.join(SINK_DIRECTORY, fileName), 'utf8')));
}

/** Returns the source of the relayed message that contains `text`, which must be unique among all tests. */
export function waitForSinkMessage(text) {
    return waitUntil(async () => (await readSinkMessages()).find(source => source.includes(text)));
}
