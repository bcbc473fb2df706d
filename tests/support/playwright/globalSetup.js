import { serveStaticPreview } from '../../../dev/environment/preview';
import { runScript } from '../../../dev/environment/processes';
import { startTemporaryServer } from '../../../dev/environment/server';
import { loadSettings } from '../../../dev/environment/settings';
import { addCleanup, runCleanups } from '../cleanup';

export default async function startServerAndPreview() {
    if (process.env.USE_DEV_SERVER) {
        return undefined;
    }
    try {
        addCleanup(await startTemporaryServer());
        await runScript('scripts/seed.js', []);
        addCleanup(await serveStaticPreview(loadSettings()));
    } catch (error) {
        await runCleanups();
        throw error;
    }
    return runCleanups;
}
