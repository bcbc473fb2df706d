import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY } from '../../dev/environment/server';
import { loadSettings } from '../../dev/environment/settings';
import { queryServerDatabase } from './server';

export function fillStorage({ accountId }) {
    return queryServerDatabase('UPDATE accounts SET used_bytes = quota_bytes WHERE id = $1', [accountId]);
}

export function expireTrial({ accountId }) {
    return queryServerDatabase("UPDATE accounts SET trial_ends_at = now() - interval '1 hour' WHERE id = $1", [accountId]);
}

/** Issues a code with the operator's command. */
export async function issuePrepaidCode(productId) {
    const options = { cwd: SERVER_DIRECTORY, env: loadSettings() };
    const { stdout } = await promisify(execFile)('.venv/bin/python', ['-m', 'dev', 'issue-codes', productId], options);
    return stdout.trim();
}
