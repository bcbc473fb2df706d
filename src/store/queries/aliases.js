import { ALIASES_TOPIC } from '~/global/aliases/aliasCache';
import { getAliases } from '~/global/aliases/aliases';

import { defineSessionQuery, localQueries } from './baseQueries';

export const { useGetAliasesQuery } = localQueries.injectEndpoints({
    endpoints: build => ({
        getAliases: build.query(defineSessionQuery(getAliases, [ALIASES_TOPIC, 'outbox', 'connection'])),
    }),
});
