/** Delays the next call of the async `object[methodName]` until the returned function is called. */
export function pauseNextCall(object, methodName) {
    const { promise, resolve } = Promise.withResolvers();
    const method = object[methodName];
    jest.spyOn(object, methodName).mockImplementationOnce((...args) => promise.then(() => method(...args)));
    return resolve;
}
