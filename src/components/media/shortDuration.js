const UNITS = [
    { name: 'second', unitSec: 1, maxCount: 59 },
    { name: 'minute', unitSec: 60, maxCount: 59 },
    { name: 'hour', unitSec: 3600, maxCount: 23 },
    { name: 'day', unitSec: 86400, maxCount: Infinity },
];

/** "30s", "5m", "1h" or "1d", rounded up. */
export function formatShortDuration(t, durationSec) {
    const unit = UNITS.find(({ unitSec, maxCount }) => durationSec <= unitSec * maxCount);
    return t(`media:timer.short.${unit.name}`, { count: Math.max(0, Math.ceil(durationSec / unit.unitSec)) });
}
