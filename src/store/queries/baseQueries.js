import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { serializeError } from '~/global/errors';

/** Reads from the device. A result stays in the store only while a component uses it. */
export const localQueries = createApi({
    reducerPath: 'localQueries',
    baseQuery: fakeBaseQuery(),
    tagTypes: ['topic'],
    keepUnusedDataFor: 0,
    endpoints: () => ({}),
});

/** Reads from the server. They are separate because a pending query delays every invalidation of its API. */
export const serverQueries = createApi({
    reducerPath: 'serverQueries',
    baseQuery: fakeBaseQuery(),
    keepUnusedDataFor: 0,
    endpoints: () => ({}),
});

export function createTopicTags(topics) {
    return topics.map(id => ({ type: 'topic', id }));
}

async function runQuery(loadData) {
    try {
        return { data: await loadData() };
    } catch (error) {
        return { error: serializeError(error) };
    }
}

/**
 * Defines an endpoint that returns `loadData(session, argument)`. On `localQueries` it runs again when one of `topics`
 * (a list, or a function of the argument) is notified.
 */
export function defineSessionQuery(loadData, topics = []) {
    return {
        queryFn: (argument, { extra }) => runQuery(() => loadData(extra.sessionHolder.getSession(), argument)),
        providesTags: (result, error, argument) => createTopicTags(Array.isArray(topics) ? topics : topics(argument)),
    };
}

/** Defines an endpoint that returns `loadData(services, argument)` and needs no session. */
export function definePublicQuery(loadData) {
    return { queryFn: (argument, { extra }) => runQuery(() => loadData(extra.services, argument)) };
}
