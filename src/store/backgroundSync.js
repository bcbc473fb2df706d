import { reportBackgroundError } from '~/global/logger';
import { getSessionHolder } from '~/global/session/sessionHolder';

/**
 * Sends the outbox and fetches changes for the system's background task, which runs without React.
 * The system suspends the app once this resolves, so it also awaits the work that new changes start.
 */
export async function runBackgroundSync(services) {
    const session = await getSessionHolder(services).loadSession();
    if (!session) {
        return;
    }
    session.outbox.resume();
    // Messages must expire and the outbox must be awaited even if the fetch fails.
    await session.sync.fetchChanges().catch(reportBackgroundError);
    await session.media.expiryTask.run();
    await session.notifications.updateTask.run();
    // Chat messages and receipts are sent on the socket, which can still be connecting.
    await session.socket.waitForConnection();
    await Promise.all([session.outbox.flush(), session.media.downloadTask.run()]);
}
