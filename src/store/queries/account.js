import { fetchAvailability, fetchConfig } from '~/global/api/accounts';
import { createPublicApi } from '~/global/session/authentication';

import { definePublicQuery, defineSessionQuery, localQueries, serverQueries } from './baseQueries';

export const { useGetAccountQuery, useGetConnectionStatusQuery, useGetSyncProgressQuery } = localQueries.injectEndpoints({
    endpoints: build => ({
        getAccount: build.query(defineSessionQuery(session => session.cache.get('account'), ['account'])),
        getConnectionStatus: build.query(defineSessionQuery(session => session.connection.getStatus(), ['connection'])),
        getSyncProgress: build.query(defineSessionQuery(session => session.sync.getProgress(), ['syncProgress'])),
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
