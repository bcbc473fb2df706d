import { existsSync } from 'node:fs';
import path from 'node:path';

import { loadSettings } from '../../../dev/environment/settings';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
    const { CHROMIUM_PATH, PATH } = loadSettings();
    const candidatePaths = EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
    );
    const executablePath = CHROMIUM_PATH || candidatePaths.find(existsSync);
    if (!executablePath) {
        throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH in .env.');
    }
    return executablePath;
}
