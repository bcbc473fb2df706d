import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { promisify } from 'node:util';

import { loadSettings, PROJECT_DIRECTORY } from '../../dev/environment/settings';

/** Runs the Expo CLI as a release build would, whatever `.env` holds. */
export function runExpo(args, { cwd = PROJECT_DIRECTORY, apiBaseUrl = 'https://mail.example.com' } = {}) {
    const env = { ...loadSettings(), API_BASE_URL: apiBaseUrl, APP_VARIANT: 'release', EXPO_NO_DOTENV: '1' };
    return promisify(execFile)('npx', ['expo', ...args], { cwd, env });
}

/** Returns a directory that is removed after the file's tests. */
export function createTemporaryDirectory() {
    const directory = mkdtempSync(path.join(os.tmpdir(), 'letterlock-native-'));
    after(() => rmSync(directory, { recursive: true, force: true }));
    return directory;
}
