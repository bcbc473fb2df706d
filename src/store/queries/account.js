import { fetchAvailability, fetchConfig } from '~/global/api/accounts';
import { createPublicApi } from '~/global/session/authentication';
import { getKeyChange, getKeyPin, KEY_PIN_TOPIC } from '~/global/trust/keyPins';

import { definePublicQuery, defineSessionQuery, localQueries, serverQueries } from './baseQueries';

async function getTrust(session, address) {
    return { pin: await getKeyPin(session, address), keyChange: await getKeyChange(session, address) };
}

export const { useGetAccountQuery, useGetConnectionStatusQuery, useGetSyncProgressQuery, useGetTrustQuery } =
    localQueries.injectEndpoints({
        endpoints: build => ({
            getAccount: build.query(defineSessionQuery(session => session.cache.get('account'), ['account'])),
            getConnectionStatus: build.query(defineSessionQuery(session => session.connection.getStatus(), ['connection'])),
            getSyncProgress: build.query(defineSessionQuery(session => session.sync.getProgress(), ['syncProgress'])),
            getTrust: build.query(defineSessionQuery(getTrust, [KEY_PIN_TOPIC])),
        }),
    });

export const { useGetConfigQuery, useGetAvailabilityQuery } = serverQueries.injectEndpoints({
    endpoints: build => ({
        getConfig: build.query(definePublicQuery(services => fetchConfig(createPublicApi(services)))),
        getAvailability: build.query(
            definePublicQuery((services, username) => fetchAvailability(createPublicApi(services), username)),
        ),
    }),
});
