import { createApiClient } from '~/global/api/client';
import { fetchDevices } from '~/global/api/security';
import { eraseAccountData, loadRevokedToken } from '~/global/session/accountStorage';
import { getEndReason } from '~/global/session/session';

/** Erases an expired session's data if another device has signed it out since. Resolves to the session's end reason. */
export async function checkRevokedSession(services) {
    const token = await loadRevokedToken(services);
    const api = createApiClient({ baseUrl: services.apiBaseUrl, token });
    const endReason = await fetchDevices(api).then(() => 'expired', getEndReason);
    const hasSignedInMeanwhile = token !== (await loadRevokedToken(services));
    if (endReason === 'expired' || hasSignedInMeanwhile) {
        return 'expired';
    }
    await eraseAccountData(services);
    return endReason;
}
