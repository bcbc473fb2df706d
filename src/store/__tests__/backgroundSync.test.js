import { ApiError } from '~/global/errors';
import { getSessionHolder } from '~/global/session/sessionHolder';

import { closeOfflineSessions, openOfflineSession } from '../../../tests/support/offlineSession';
import { runBackgroundSync } from '../backgroundSync';

afterEach(closeOfflineSessions);

test('the background task runs message expiry although the fetch fails', async () => {
    const session = await openOfflineSession();
    getSessionHolder(session.services).setSession(session);
    jest.spyOn(session.api, 'get').mockRejectedValue(new ApiError({ code: 'timeout', message: 'No response' }));
    const runExpiry = jest.spyOn(session.media.expiryTask, 'run');

    await runBackgroundSync(session.services);

    expect(runExpiry).toHaveBeenCalledTimes(1);
});
