/** Delays the requests whose URL matches `urlPattern`, and resolves to the function that releases them. */
export async function holdRequests(page, urlPattern) {
    let releaseRequests;
    const release = new Promise(resolve => {
        releaseRequests = resolve;
    });
    await page.route(urlPattern, route => release.then(() => route.continue()));
    return releaseRequests;
}

/** Discards each later timer of exactly `delayMs`, so that a transient state lasts for every variant of a capture. */
export function discardTimers(page, delayMs) {
    return page.evaluate(discardedDelayMs => {
        const { setTimeout } = window;
        window.setTimeout = (callback, ms, ...args) => (ms === discardedDelayMs ? 0 : setTimeout(callback, ms, ...args));
    }, delayMs);
}

/** Makes the next start of the camera fail, as it does while another app uses the camera. */
export function failNextCameraStart(page) {
    return page.evaluate(() => {
        window.services.camera.requestPermission = async () => 'granted';
        navigator.mediaDevices.getUserMedia = async () => {
            delete navigator.mediaDevices.getUserMedia;
            throw new DOMException('Could not start video source', 'NotReadableError');
        };
    });
}

/** Runs in the page before the app does, and wraps `openDatabase` when the preview assigns `window.services`. */
function wrapDatabaseService() {
    let services;
    Object.defineProperty(window, 'services', {
        get: () => services,
        set(previewServices) {
            services = previewServices;
            const { openDatabase } = services;
            services.openDatabase = async options => {
                const connection = await openDatabase(options);
                async function execute(sql, parameters) {
                    if (window.statementHold?.pattern.test(sql)) {
                        await window.statementHold.promise;
                    }
                    if (window.failingStatementPattern?.test(sql)) {
                        throw new Error('database disk image is malformed');
                    }
                    return connection.execute(sql, parameters);
                }
                return { ...connection, execute };
            };
        },
    });
}

/**
 * Call it before the app opens. Resolves to `failStatements(pattern)`, after which each SQL statement that matches
 * `pattern` rejects. A null `pattern` ends the failures.
 */
export async function interceptDatabase(page) {
    await page.addInitScript(wrapDatabaseService);
    return pattern =>
        page.evaluate(statementPattern => {
            window.failingStatementPattern = statementPattern;
        }, pattern);
}

/**
 * Delays the SQL statements that match `pattern`, and resolves to the function that releases them.
 * Call `interceptDatabase` before the app opens.
 */
export async function holdStatements(page, pattern) {
    await page.evaluate(statementPattern => {
        window.statementHold = { pattern: statementPattern, ...Promise.withResolvers() };
    }, pattern);
    return () => page.evaluate(() => window.statementHold.resolve());
}

/** Moves the app to the background and back. On its return, the clock reads `elapsedMs` later. */
export function simulateBackgroundPeriod(page, elapsedMs) {
    return page.evaluate(offsetMs => {
        function setVisibilityState(value) {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
        }
        const { now } = Date;
        setVisibilityState('hidden');
        Date.now = () => now() + offsetMs;
        setVisibilityState('visible');
        Date.now = now;
    }, elapsedMs);
}
