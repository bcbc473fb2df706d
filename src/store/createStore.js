import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { getSessionHolder } from '~/global/session/sessionHolder';

import { localQueries, serverQueries } from './queries/baseQueries';
import { sessionSlice } from './reducers/session';

export function createStore(services) {
    const extraArgument = { services, sessionHolder: getSessionHolder(services) };
    return configureStore({
        reducer: combineSlices(sessionSlice, localQueries, serverQueries),
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({
                thunk: { extraArgument },
                // These development checks traverse every row on screen after each action.
                immutableCheck: false,
                serializableCheck: false,
            }).concat(localQueries.middleware, serverQueries.middleware),
    });
}
