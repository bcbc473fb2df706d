import { isTransientError } from './errors';

/** Reports a failure of background work that no caller awaits. Logs no `message`, which can hold user data. */
export function reportBackgroundError(error) {
    if (!isTransientError(error) && error.code !== 'session_closed') {
        const frames = error.stack?.replace(error.message, '').split('\n').slice(1);
        console.warn(`Background operation failed: name=${error.name} code=${error.code}`, frames);
    }
}
