import { startTemporaryServer } from '../../../dev/environment/server';

export default async function startServer() {
    if (!process.env.USE_DEV_SERVER) {
        globalThis.stopTemporaryServer = await startTemporaryServer();
    }
}
