import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_PREFERENCES } from '~/global/records/preferences';

const initialState = {
    /** `loading`, `signedOut`, `expired` (the data is kept, the token is not), `signedIn` or `failed` (storage is unreadable). */
    status: 'loading',
    username: null,
    address: null,
    /** Why the previous session ended, such as `signedOutRemotely`. */
    endReason: null,
    preferences: DEFAULT_PREFERENCES,
};

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        sessionLoading: () => initialState,
        sessionFailed: () => ({ ...initialState, status: 'failed' }),
        sessionOpened: (state, { payload: { username, address, preferences } }) => ({
            ...initialState,
            status: 'signedIn',
            username,
            address,
            preferences,
        }),
        sessionAbsent: (state, { payload: { expiredUsername, endReason } }) => ({
            ...initialState,
            status: expiredUsername ? 'expired' : 'signedOut',
            username: expiredUsername,
            endReason,
        }),
        preferencesChanged(state, { payload }) {
            Object.assign(state.preferences, payload);
        },
    },
    selectors: {
        selectSessionStatus: state => state.status,
        selectUsername: state => state.username,
        selectAddress: state => state.address,
        selectEndReason: state => state.endReason,
        selectPreferences: state => state.preferences,
    },
});

export const { sessionLoading, sessionFailed, sessionOpened, sessionAbsent, preferencesChanged } = sessionSlice.actions;
export const { selectSessionStatus, selectUsername, selectAddress, selectEndReason, selectPreferences } =
    sessionSlice.selectors;
