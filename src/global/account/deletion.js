import { requestAccountDeletion } from '~/global/api/billing';
import { AppError } from '~/global/errors';

/** Requests the deletion and erases this device. `prompt` holds the texts of the biometric or passcode check. */
export async function deleteAccount(session, { username, prompt }) {
    const { biometrics } = session.services;
    if ((await biometrics.isAvailable()) && !(await biometrics.authenticate(prompt))) {
        throw new AppError('deletion_not_confirmed', 'Device authentication failed or was cancelled');
    }
    await requestAccountDeletion(session.api, username);
    await session.end('accountDeleted');
}
