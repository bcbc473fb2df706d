/** Records the blocking state only. The browser preview uses it too, since a web page cannot block capture. */
export function createScreenCapture() {
    const activeKeys = new Set();
    const listeners = new Set();

    return {
        async block(key) {
            activeKeys.add(key);
        },
        async unblock(key) {
            activeKeys.delete(key);
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        isBlocked: () => activeKeys.size > 0,
        emitScreenshot: () => listeners.forEach(listener => listener()),
    };
}
