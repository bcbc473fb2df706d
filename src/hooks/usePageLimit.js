import { useState } from 'react';

const PAGE_SIZE = 50;

/** Tracks how many rows a list has requested. The count returns to one page when `listKey` changes. */
export function usePageLimit(listKey) {
    const [state, setState] = useState({ listKey, pageCount: 1 });
    const pageCount = state.listKey === listKey ? state.pageCount : 1;
    if (state.listKey !== listKey) {
        setState({ listKey, pageCount });
    }
    const limit = pageCount * PAGE_SIZE;

    /** Ignored until the rows already requested have arrived. */
    function loadNextPage(loadedRowCount) {
        if (loadedRowCount === limit) {
            setState({ listKey, pageCount: pageCount + 1 });
        }
    }

    return { limit, isFirstPage: pageCount === 1, loadNextPage };
}
