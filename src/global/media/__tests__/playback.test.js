import { getPositionMs, INITIAL_PLAYBACK, reducePlayback } from '../playback';

const firstFile = { storageKey: 'first' };
const secondFile = { storageKey: 'second' };

const applyActions = (...actions) => actions.reduce(reducePlayback, INITIAL_PLAYBACK);
const toggle = file => ({ type: 'toggled', file });
const seek = (file, positionMs) => ({ type: 'positionChanged', file, positionMs });

test('toggling the playing file pauses it', () => {
    expect(applyActions(toggle(firstFile), toggle(firstFile))).toMatchObject({ file: firstFile, isPaused: true });
});

test('playing another file replaces the first', () => {
    expect(applyActions(toggle(firstFile), toggle(secondFile))).toMatchObject({ file: secondFile, isPaused: false });
});

test('a replaced file keeps its position', () => {
    const playback = applyActions(toggle(firstFile), seek(firstFile, 4000), toggle(secondFile));

    expect(getPositionMs(playback, firstFile)).toBe(4000);
});

test('the end of a file rewinds and unloads it', () => {
    const playback = applyActions(toggle(firstFile), seek(firstFile, 4000), { type: 'ended', file: firstFile });

    expect(playback.file).toBeNull();
    expect(getPositionMs(playback, firstFile)).toBe(0);
});

test('a late end of a replaced file does not stop the current one', () => {
    const playback = applyActions(toggle(firstFile), toggle(secondFile), { type: 'ended', file: firstFile });

    expect(playback).toMatchObject({ file: secondFile, isPaused: false });
});

test.each([
    [1, 1.5],
    [2, 2],
    [3, 1],
])('%d speed changes give the rate %d', (changeCount, expectedRate) => {
    expect(applyActions(...Array(changeCount).fill({ type: 'rateChanged' })).rate).toBe(expectedRate);
});
