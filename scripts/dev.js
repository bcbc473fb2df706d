import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';

import { writePreviewFiles } from '../dev/environment/preview';
import { runScript, waitForPort } from '../dev/environment/processes';
import { runPythonModule, SERVER_DIRECTORY } from '../dev/environment/server';
import { getApiBaseUrl, getMetroArguments, getPreviewUrl, loadSettings } from '../dev/environment/settings';
import { SEED_PASSWORD, SEED_USERNAMES } from '../dev/seed/accounts';
import { SEED_VAULT_PASSWORD } from '../dev/seed/vault';
import { runMain } from './runMain';

function defineProcesses(settings) {
    const { DEV_HOST, GATEWAY_PORT, METRO_PORT, PREVIEW_PORT, SINK_DIRECTORY, SINK_PORT } = settings;
    const expoStart = ['expo', 'start', ...getMetroArguments(settings)].join(' ');
    const metroHostType = DEV_HOST === '127.0.0.1' ? 'localhost' : 'lan';
    const defineServerProcess = (name, address) => ({
        name,
        address,
        command: `.venv/bin/python -m dev ${name}`,
        cwd: SERVER_DIRECTORY,
    });
    return [
        defineServerProcess('api', getApiBaseUrl(settings)),
        defineServerProcess('gateway', `smtp://${DEV_HOST}:${GATEWAY_PORT}`),
        defineServerProcess('sink', `smtp://${DEV_HOST}:${SINK_PORT}, saving to ${SINK_DIRECTORY}`),
        defineServerProcess('worker'),
        defineServerProcess('beat'),
        {
            name: 'phone',
            address: `http://${DEV_HOST}:${METRO_PORT}`,
            command: `${expoStart} dev/phone --dev-client --scheme letterlock --host ${metroHostType} --port ${METRO_PORT}`,
            env: { REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST },
        },
        {
            name: 'preview',
            address: getPreviewUrl(settings),
            command: `${expoStart} dev/browser --host localhost --port ${PREVIEW_PORT}`,
            // Skips downloading React Native DevTools, which a browser does not use.
            env: { EXPO_UNSTABLE_HEADLESS: '1' },
        },
    ];
}

function selectProcesses(processes, names) {
    const knownNames = processes.map(({ name }) => name);
    const unknownName = names.find(name => !knownNames.includes(name));
    if (unknownName) {
        throw new Error(`Unknown process "${unknownName}": expected any of ${knownNames.join(', ')}.`);
    }
    return names.length > 0 ? processes.filter(({ name }) => names.includes(name)) : processes;
}

function startProcesses(processes, settings) {
    const commands = processes.map(entry => ({ ...entry, env: { ...settings, ...entry.env } }));
    const { result } = concurrently(commands, {
        prefix: 'name',
        prefixColors: ['auto'],
        killOthersOn: ['failure', 'success'],
    });
    // concurrently has already printed which process failed.
    result.catch(() => process.exit(1));
}

function printSummary(processes) {
    const addressLines = processes
        .filter(({ address }) => address)
        .map(({ name, address }) => `  ${name.padEnd(9)}${address}`);
    const loginLine = `  ${'logins'.padEnd(9)}${Object.values(SEED_USERNAMES).join(', ')} (password: ${SEED_PASSWORD})`;
    const vaultLine = `  ${'vault'.padEnd(9)}${SEED_USERNAMES.robin} (password: ${SEED_VAULT_PASSWORD})`;
    console.log(['', 'Letterlock is running. Ctrl-C stops it.', ...addressLines, loginLine, vaultLine, ''].join('\n'));
}

runMain(async () => {
    const { positionals, values } = parseArgs({ allowPositionals: true, options: { reset: { type: 'boolean' } } });
    const settings = loadSettings();
    const processes = selectProcesses(defineProcesses(settings), positionals);
    const isSelected = processName => processes.some(({ name }) => name === processName);

    if (values.reset) {
        await runPythonModule(['dev', 'drop']);
    }
    await runPythonModule(['dev', 'prepare']);
    await writePreviewFiles(settings);
    startProcesses(processes, settings);

    if (isSelected('api') && isSelected('gateway')) {
        await Promise.all([settings.API_PORT, settings.GATEWAY_PORT].map(port => waitForPort(settings.DEV_HOST, port)));
        await runScript('scripts/seed.js', []);
    }
    printSummary(processes);
});
