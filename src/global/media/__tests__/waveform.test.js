import { resampleWaveform } from '../waveform';

test.each([
    ['keeps the peak of each interval', [0.1, 0.2, 0.4, 0.3], 2, [50, 100]],
    ['repeats levels when there are too few', [1, 2], 4, [50, 50, 100, 100]],
    ['is flat without levels', [], 2, [0, 0]],
    ['bounds the levels that a sender chose', [-5, 1e9], 2, [0, 100]],
])('a waveform %s', (description, levels, barCount, expectedBars) => {
    expect(resampleWaveform(levels, barCount)).toEqual(expectedBars);
});
