/** Returns whether `timeoutMs` has passed since `backgroundedAt`. A clock that was set back before it counts as expired. */
export function hasLockTimeoutExpired(backgroundedAt, timeoutMs) {
    const elapsedMs = Date.now() - backgroundedAt;
    return elapsedMs >= timeoutMs || elapsedMs < 0;
}
