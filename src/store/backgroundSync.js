import { getSessionHolder } from '~/global/session/sessionHolder';

/** Sends the outbox and fetches changes for the system's background task, which runs without React. */
export async function runBackgroundSync(services) {
    const session = await getSessionHolder(services).loadSession();
    if (session) {
        session.outbox.resume();
        await session.outbox.flush();
        await session.sync.fetchChanges();
        // Sync enqueues delivery receipts.
        await session.outbox.flush();
    }
}
