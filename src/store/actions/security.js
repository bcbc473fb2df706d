import { fetchAvailability } from '~/global/api/accounts';
import { createPublicApi } from '~/global/session/authentication';

/** Resolves to `{ available }`. */
export function checkAvailability(username) {
    return (dispatch, getState, { services }) => fetchAvailability(createPublicApi(services), username);
}
