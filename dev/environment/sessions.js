import { createCipher } from '~/global/crypto/cipher';
import { signUp } from '~/global/session/authentication';

/** Signs up with a new recovery code, as the sign-up screens do. */
export async function createAccount(services, { username, password }) {
    const recoveryWords = createCipher(services.crypto).createRecoveryCode();
    return { recoveryWords, session: await signUp(services, { username, password, recoveryWords }) };
}

/** Sends every session's outbox in argument order, then fetches every session's changes. */
export async function synchronizeSessions(...sessions) {
    for (const session of sessions) {
        await session.outbox.flush();
    }
    await Promise.all(sessions.map(session => session.sync.fetchChanges()));
}
