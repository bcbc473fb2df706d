/** Turns `operation(session, ...args)` into a thunk creator that takes `args`. Dispatching it returns the operation's result. */
export function createSessionThunk(operation) {
    return (...args) =>
        (dispatch, getState, { sessionHolder }) =>
            operation(sessionHolder.getSession(), ...args);
}
