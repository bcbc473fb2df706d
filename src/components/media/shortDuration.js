const SECONDS_BY_UNIT = { day: 86400, hour: 3600, minute: 60, second: 1 };

/** "30s", "5m", "1h" or "1d", rounded up. */
export function formatShortDuration(t, durationSec) {
    const [unit, unitSec] = Object.entries(SECONDS_BY_UNIT).find(([, seconds]) => Math.max(durationSec, 1) >= seconds);
    return t(`media:timer.short.${unit}`, { count: Math.max(0, Math.ceil(durationSec / unitSec)) });
}
