import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ENV_FILE_PATH = path.join(PROJECT_DIRECTORY, '.env');

const DEFAULT_SETTINGS = {
    DATABASE_URL: 'postgresql:///letterlock_dev',
    REDIS_URL: 'redis://127.0.0.1:6379/0',
    DEV_HOST: '127.0.0.1',
    API_PORT: '8000',
    GATEWAY_PORT: '2525',
    SINK_PORT: '2526',
    METRO_PORT: '8081',
    PREVIEW_PORT: '8082',
    SINK_DIRECTORY: path.join(PROJECT_DIRECTORY, '.data/sink'),
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_OFFLINE: '1',
    // Otherwise Metro announces itself on the local network, even when it listens on loopback.
    EXPO_UNSTABLE_BONJOUR: '0',
};

/** Returns the environment for child processes. `process.env` overrides `.env`, which overrides the defaults. */
export function loadSettings() {
    const fileSettings = existsSync(ENV_FILE_PATH) ? parseEnv(readFileSync(ENV_FILE_PATH, 'utf8')) : {};
    // Container images often disable Python's bytecode cache, which adds seconds to the start of every server process.
    return { ...DEFAULT_SETTINGS, ...fileSettings, ...process.env, PYTHONDONTWRITEBYTECODE: '' };
}

export function getApiBaseUrl(settings = loadSettings()) {
    return `http://${settings.DEV_HOST}:${settings.API_PORT}`;
}

// Browsers expose WebCrypto over plain HTTP on localhost only, so the preview ignores `DEV_HOST`.
export function getPreviewUrl(settings = loadSettings()) {
    return `http://localhost:${settings.PREVIEW_PORT}`;
}

export function getMetroArguments({ METRO_MAX_WORKERS } = loadSettings()) {
    return METRO_MAX_WORKERS ? ['--max-workers', METRO_MAX_WORKERS] : [];
}
