export const MAX_WAVEFORM_LEVEL = 100;

/** Reduces or stretches `levels` to `barCount` integers from 0 to MAX_WAVEFORM_LEVEL, scaled to the loudest. */
export function resampleWaveform(levels, barCount) {
    const peaks = Array.from({ length: barCount }, (_, barIndex) => {
        const startIndex = Math.floor((barIndex * levels.length) / barCount);
        const endIndex = Math.max(startIndex + 1, Math.floor(((barIndex + 1) * levels.length) / barCount));
        return Math.max(0, ...levels.slice(startIndex, endIndex));
    });
    const maxPeak = Math.max(...peaks) || 1;
    return peaks.map(peak => Math.round((peak / maxPeak) * MAX_WAVEFORM_LEVEL));
}
