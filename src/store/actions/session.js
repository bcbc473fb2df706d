import { getOutboxItems } from '~/global/compose/outboxItems';
import { reportBackgroundError } from '~/global/logger';
import * as preferences from '~/global/records/preferences';
import { eraseAccountData, loadCredentials } from '~/global/session/accountStorage';
import * as authentication from '~/global/session/authentication';
import { createSessionThunk } from '~/store/createSessionThunk';
import { createTopicTags, localQueries, serverQueries } from '~/store/queries/baseQueries';
import { preferencesChanged, sessionAbsent, sessionFailed, sessionLoading, sessionOpened } from '~/store/reducers/session';

/** Makes `session` the current one, and keeps the store in step with its events. */
export function attachSession(session) {
    return async (dispatch, getState, { services, sessionHolder }) => {
        async function reloadPreferences() {
            dispatch(preferencesChanged(await preferences.getPreferences(session)));
        }

        sessionHolder.setSession(session);
        session.events.on('data:changed', topics => {
            if (session.signal.aborted) {
                return;
            }
            dispatch(localQueries.util.invalidateTags(createTopicTags(topics)));
            if (topics.includes(preferences.PREFERENCE_TOPIC)) {
                reloadPreferences().catch(reportBackgroundError);
            }
        });
        session.events.on('session:ending', () => dispatch(sessionLoading()));
        session.events.on('session:ended', endReason => {
            dispatch(localQueries.util.resetApiState());
            dispatch(serverQueries.util.resetApiState());
            dispatch(restoreSession(endReason));
            services.backgroundTasks.unregister().catch(reportBackgroundError);
        });
        const { username, address } = session;
        dispatch(sessionOpened({ username, address, preferences: await preferences.getPreferences(session) }));
        services.backgroundTasks.register().catch(reportBackgroundError);
    };
}

/** Sets the session status from what the device stores. */
export function restoreSession(endReason = null) {
    return async (dispatch, getState, { services, sessionHolder }) => {
        try {
            const session = await sessionHolder.loadSession();
            if (session) {
                await dispatch(attachSession(session));
            } else {
                const credentials = await loadCredentials(services);
                dispatch(sessionAbsent({ expiredUsername: credentials?.username ?? null, endReason }));
            }
        } catch (error) {
            reportBackgroundError(error);
            dispatch(sessionFailed());
        }
    };
}

/** Turns `openSession(services, fields)`, which resolves to a session, into a thunk creator that attaches it. */
export function createSignInThunk(openSession) {
    return fields =>
        async (dispatch, getState, { services }) =>
            dispatch(attachSession(await openSession(services, fields)));
}

/** Erases the data of an account that has no open session. */
export function eraseDeviceData() {
    return async (dispatch, getState, { services }) => {
        await eraseAccountData(services);
        await dispatch(restoreSession());
    };
}

export const signUp = createSignInThunk(authentication.signUp);
export const signIn = createSignInThunk(authentication.signIn);
export const signOut = createSessionThunk(authentication.signOut);
export const setPreference = createSessionThunk(preferences.setPreference);
export const refreshConnection = createSessionThunk(session => session.connection.refresh());
export const getOutboxCount = createSessionThunk(session => {
    const { items, pendingChangeCount } = getOutboxItems(session);
    return items.length + pendingChangeCount;
});
