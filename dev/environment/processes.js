import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { loadSettings, PROJECT_DIRECTORY } from './settings';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export function startProcess(command, args, options) {
    return spawn(command, args, { cwd: PROJECT_DIRECTORY, env: loadSettings(), stdio: 'inherit', ...options });
}

export async function waitForSuccess(child) {
    const [exitCode, signal] = await once(child, 'exit');
    if (exitCode !== 0) {
        throw new Error(`"${child.spawnargs.join(' ')}" exited with ${exitCode ?? signal}`);
    }
}

export function runProcess(command, args, options) {
    return waitForSuccess(startProcess(command, args, options));
}

/** Runs a project script on Node, with the `~/` alias. */
export function runScript(scriptPath, args, options) {
    return runProcess('npx', ['tsx', '--tsconfig', 'jsconfig.json', scriptPath, ...args], options);
}

function isPortOpen(host, port) {
    return new Promise(resolve => {
        const socket = net.connect({ host, port: Number(port) }, () => {
            socket.destroy();
            resolve(true);
        });
        socket.on('error', () => resolve(false));
    });
}

export async function waitForPort(host, port) {
    const timeout = AbortSignal.timeout(START_TIMEOUT_MS);
    while (!(await isPortOpen(host, port))) {
        if (timeout.aborted) {
            throw new Error(`Nothing listens on ${host}:${port} after ${START_TIMEOUT_MS} ms`);
        }
        // Unreferenced, so that waiting does not keep Node alive once the awaited process has exited.
        await delay(POLL_INTERVAL_MS, undefined, { ref: false });
    }
}
