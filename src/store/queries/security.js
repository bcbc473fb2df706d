import { getDevices } from '~/global/security/accountSecurity';

import { defineSessionQuery, serverQueries } from './baseQueries';

export const { useGetDevicesQuery } = serverQueries.injectEndpoints({
    endpoints: build => ({ getDevices: build.query(defineSessionQuery(getDevices)) }),
});
