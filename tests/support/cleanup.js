const cleanups = [];

export function addCleanup(cleanup) {
    cleanups.push(cleanup);
}

/** Runs the registered functions, newest first. */
export async function runCleanups() {
    while (cleanups.length > 0) {
        await cleanups.pop()();
    }
}
