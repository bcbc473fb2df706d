import { useState } from 'react';

const PAGE_SIZE = 50;
const INITIAL_RANGE = { start: 0, end: PAGE_SIZE };

function getRangeAround(rowIndex) {
    const nearestPageStart = Math.round(rowIndex / PAGE_SIZE) * PAGE_SIZE;
    return { start: Math.max(nearestPageStart - PAGE_SIZE, 0), end: nearestPageStart + PAGE_SIZE };
}

function mergeRanges(first, second) {
    return { start: Math.min(first.start, second.start), end: Math.max(first.end, second.end) };
}

/**
 * Tracks the `offset` and `limit` of the two pages around the visible rows, so the store does not grow with the scroll
 * distance. The range returns to the first page when `listKey` changes.
 */
export function useRowRange(listKey) {
    const [state, setState] = useState({ listKey, range: INITIAL_RANGE });
    const range = state.listKey === listKey ? state.range : INITIAL_RANGE;
    if (state.listKey !== listKey) {
        setState({ listKey, range });
    }

    function loadRowsAround(rowIndex, { keepsLoadedRows }) {
        const nextRange = keepsLoadedRows ? mergeRanges(range, getRangeAround(rowIndex)) : getRangeAround(rowIndex);
        if (nextRange.start !== range.start || nextRange.end !== range.end) {
            setState({ listKey, range: nextRange });
        }
    }

    return { offset: range.start, limit: range.end - range.start, isInitialRange: range === INITIAL_RANGE, loadRowsAround };
}
