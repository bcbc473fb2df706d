import { formatBytes, formatCount, formatDay, formatDuration, formatInitials, formatListTime } from '../formatters';

const NOW = new Date(2027, 0, 16, 12, 0);

test.each([
    [new Date(2027, 0, 16, 9, 24), '9:24'],
    [new Date(2027, 0, 15, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 14, 8, 0), 'Thu'],
    [new Date(2027, 0, 9, 8, 0), '9 Jan'],
    [new Date(2026, 11, 12, 8, 0), '12 Dec 2026'],
    [new Date(2027, 0, 18, 8, 0), '18 Jan'],
])('formatListTime formats %s as %s', (date, expected) => {
    expect(formatListTime(date.toISOString(), NOW)).toBe(expected);
});

test.each([
    [new Date(2027, 0, 16), 'Today'],
    [new Date(2027, 0, 8), 'Friday 8 January'],
    [new Date(2026, 5, 1), '1 June 2026'],
])('formatDay formats %s as %s', (date, expected) => {
    expect(formatDay(date, NOW)).toBe(expected);
});

test.each([
    [0, '0 B'],
    [188_416, '184 KB'],
    [2_516_582, '2.4 MB'],
    [2 ** 20 - 1, '1 MB'],
    [2 ** 30, '1 GB'],
])('formatBytes formats %d as %s', (byteCount, expected) => {
    expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
    [42, '0:42'],
    [59.6, '1:00'],
    [3723, '1:02:03'],
    [-1, '0:00'],
])('formatDuration formats %d seconds as %s', (durationSeconds, expected) => {
    expect(formatDuration(durationSeconds)).toBe(expected);
});

test('formatCount caps a count above 99', () => {
    expect([99, 100].map(formatCount)).toEqual(['99', '99+']);
});

test.each([
    ['Mara Okafor', 'MO'],
    ['robin.vale@letterlock.test', 'RV'],
    ["O'Brien", 'O'],
    ['🎉 émile', 'É'],
    ['王芳', '王'],
    ['ليلى حداد', 'ل\u200Cح'],
    ['', '?'],
])('formatInitials formats "%s" as %s', (nameOrAddress, expected) => {
    expect(formatInitials(nameOrAddress)).toBe(expected);
});
