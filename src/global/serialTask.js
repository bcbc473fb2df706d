import { Mutex } from 'async-mutex';

import { reportBackgroundError } from './logger';

/** Wraps `operation` so that its runs never overlap, and callers share a run that has not started yet. */
export function createSerialTask(session, operation) {
    const mutex = new Mutex();
    let queuedRun = null;

    function run() {
        queuedRun ??= mutex.runExclusive(() => {
            queuedRun = null;
            return session.signal.aborted ? undefined : operation();
        });
        return queuedRun;
    }

    function schedule() {
        run().catch(reportBackgroundError);
    }

    function scheduleOnChange(watchedTopics) {
        session.events.on('data:changed', topics => topics.some(topic => watchedTopics.includes(topic)) && schedule());
    }

    session.onClose(() => mutex.waitForUnlock());
    return { run, schedule, scheduleOnChange };
}
