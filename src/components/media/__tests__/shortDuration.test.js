import { i18n } from '~/global/i18n';

import { formatShortDuration } from '../shortDuration';

test.each([
    [-1, '0s'],
    [29.2, '30s'],
    [59.5, '1m'],
    [299, '5m'],
    [3599, '1h'],
    [86399, '1d'],
])('%d seconds are formatted as %s', (durationSec, expectedText) => {
    expect(formatShortDuration(i18n.t, durationSec)).toBe(expectedText);
});
