import { UNSUBSCRIPTION_PURPOSE } from '~/global/message/feature';
import { getUnsubscribeState } from '~/global/message/unsubscribe';

import { defineSessionQuery, localQueries } from './baseQueries';

export const { useGetUnsubscribeStateQuery } = localQueries.injectEndpoints({
    endpoints: build => ({
        getUnsubscribeState: build.query(defineSessionQuery(getUnsubscribeState, [UNSUBSCRIPTION_PURPOSE, 'outbox'])),
    }),
});
