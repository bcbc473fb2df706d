import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import path from 'node:path';

import { exportCategory } from '~/global/export/exportCategory';

import { PROJECT_DIRECTORY } from '../../dev/environment/settings';

const READER_PATH = path.join(PROJECT_DIRECTORY, 'tests/support/read_export.py');

/** Exports `category` and returns what Python's standard library reads from the file. */
export async function exportAndParse(session, category) {
    const { files } = await exportCategory(session, category);
    return JSON.parse(execFileSync('python3', [READER_PATH, files[0].path]));
}

export function computeSha256(content) {
    return createHash('sha256').update(content).digest('hex');
}
