import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { exportPreview, servePreview } from '../../../dev/environment/preview';
import { runScript } from '../../../dev/environment/processes';
import { startTemporaryServer } from '../../../dev/environment/server';
import { loadSettings } from '../../../dev/environment/settings';
import { addCleanup, runCleanups } from '../cleanup';

async function startSeededServer() {
    addCleanup(await startTemporaryServer());
    await runScript('scripts/seed.js', []);
}

export default async function startServerAndPreview() {
    if (process.env.USE_DEV_SERVER) {
        return undefined;
    }
    const exportDirectory = await mkdtemp(path.join(os.tmpdir(), 'letterlock-preview-'));
    addCleanup(() => rm(exportDirectory, { recursive: true, force: true }));
    const tasks = [startSeededServer(), exportPreview(exportDirectory)];
    try {
        await Promise.all(tasks);
        addCleanup(await servePreview(exportDirectory, loadSettings()));
    } catch (error) {
        // The server registers its cleanup only once it has started.
        await Promise.allSettled(tasks);
        await runCleanups();
        throw error;
    }
    return runCleanups;
}
