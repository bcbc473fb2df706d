import { useEffect, useState } from 'react';

/** Returns the current time in milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs) {
    const [now, setNow] = useState(Date.now);

    useEffect(() => {
        const intervalId = setInterval(() => setNow(Date.now()), intervalMs);
        return () => clearInterval(intervalId);
    }, [intervalMs]);

    return now;
}
