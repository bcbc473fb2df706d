import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, open, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import getPort from 'get-port';

import { startProcess, waitForPort, waitForSuccess } from './processes';
import { loadSettings, PROJECT_DIRECTORY } from './settings';

export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
export const LOG_PATH = path.join(PROJECT_DIRECTORY, '.data/temporary-server.log');
const PORT_NAMES = ['API_PORT', 'GATEWAY_PORT', 'SINK_PORT'];

/** Starts `python -m` with `args` in the server's virtual environment. */
function startPythonModule(args, options) {
    if (!existsSync(PYTHON_PATH)) {
        throw new Error('server/.venv is missing: run "poetry -C server install".');
    }
    return startProcess(PYTHON_PATH, ['-m', ...args], { cwd: SERVER_DIRECTORY, ...options });
}

export function runPythonModule(args, options) {
    return waitForSuccess(startPythonModule(args, options));
}

async function createIsolatedSettings(dataDirectory) {
    const settings = loadSettings();
    const namespace = `letterlock_test_${randomBytes(4).toString('hex')}`;
    const databaseUrl = new URL(settings.DATABASE_URL);
    databaseUrl.pathname = namespace;
    for (const portName of [...PORT_NAMES, 'PREVIEW_PORT']) {
        settings[portName] = String(await getPort({ host: '127.0.0.1' }));
    }
    return {
        ...settings,
        DATABASE_URL: databaseUrl.href,
        DEV_HOST: '127.0.0.1',
        REDIS_NAMESPACE: namespace,
        SINK_DIRECTORY: path.join(dataDirectory, 'sink'),
        STORAGE_URL: `file://${path.join(dataDirectory, 'objects')}`,
    };
}

/**
 * Starts API, gateway, sink and worker on a new database, Redis namespace and free ports, and copies their
 * settings into `process.env`. Returns a function that stops them and deletes their data.
 */
export async function startTemporaryServer() {
    const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'letterlock-server-'));
    const settings = await createIsolatedSettings(dataDirectory);
    await runPythonModule(['dev', 'prepare'], { env: settings });
    await mkdir(path.dirname(LOG_PATH), { recursive: true });
    const logFile = await open(LOG_PATH, 'w');
    const processes = [];

    async function stopServer() {
        processes.forEach(({ child }) => child.kill('SIGINT'));
        await Promise.all(processes.map(({ exit }) => exit));
        await logFile.close();
        await runPythonModule(['dev', 'drop'], { env: settings });
        await rm(dataDirectory, { recursive: true });
    }

    async function failOnExit({ command, exit }) {
        await exit;
        throw new Error(`Server process "${command}" exited during start-up: see ${LOG_PATH}`);
    }

    try {
        for (const command of ['api', 'gateway', 'sink', 'worker']) {
            const child = startPythonModule(['dev', command], { env: settings, stdio: ['ignore', logFile.fd, logFile.fd] });
            processes.push({ command, child, exit: once(child, 'exit') });
        }
        const listening = Promise.all(PORT_NAMES.map(portName => waitForPort(settings.DEV_HOST, settings[portName])));
        await Promise.race([listening, ...processes.map(failOnExit)]);
    } catch (error) {
        await stopServer();
        throw error;
    }
    Object.assign(process.env, settings);
    return stopServer;
}
