import { useEffect, useState } from 'react';

/** Counts down by the clock from `start(durationSeconds)`, so time in the background counts too. */
export function useCountdown() {
    const [{ endsAt, secondsLeft }, setCountdown] = useState({ endsAt: 0, secondsLeft: 0 });
    const isRunning = secondsLeft > 0;

    useEffect(() => {
        if (!isRunning) {
            return undefined;
        }
        const intervalId = setInterval(
            () => setCountdown({ endsAt, secondsLeft: Math.max(0, Math.round((endsAt - Date.now()) / 1000)) }),
            1000,
        );
        return () => clearInterval(intervalId);
    }, [endsAt, isRunning]);

    const start = durationSeconds =>
        setCountdown({ endsAt: Date.now() + durationSeconds * 1000, secondsLeft: durationSeconds });

    return { secondsLeft, start };
}
