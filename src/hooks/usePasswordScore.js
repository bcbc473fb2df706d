import { useMemo } from 'react';

import { useDebouncedValue } from './useDebouncedValue';

const SCORE_DELAY_MS = 150;
// Estimation time grows with length, and a longer password does not change the score.
const MAX_SCORED_LENGTH = 64;

// The dictionaries take 300 ms to load on a phone, so they are required on first use instead of at start.
function createEstimator() {
    const { ZxcvbnFactory } = require('@zxcvbn-ts/core');
    const { adjacencyGraphs, dictionary } = require('@zxcvbn-ts/language-common');

    return new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, maxLength: MAX_SCORED_LENGTH });
}

/** Returns zxcvbn's score of `password` from 0 to 4, or null while it is empty. Words in `userInputs` lower the score. */
export function usePasswordScore(password, userInputs = []) {
    const debouncedPassword = useDebouncedValue(password, SCORE_DELAY_MS);
    const hasPassword = debouncedPassword !== '';
    const userInputText = userInputs.join(' ');
    const estimator = useMemo(() => (hasPassword ? createEstimator() : null), [hasPassword]);

    return useMemo(
        () =>
            estimator?.check(debouncedPassword, ['letterlock', ...userInputText.split(/[ .@]/).filter(Boolean)]).score ??
            null,
        [estimator, debouncedPassword, userInputText],
    );
}
