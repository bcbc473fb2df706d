import { useEffect } from 'react';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useLazyListRowStatesQuery } from '~/store/queries/mail';

import { useRowSelection } from './useRowSelection';

/**
 * `useRowSelection` for a `list` (`{folder, aliasId}` or `{searchText, filter}`) of which only `loadedRows` are in the
 * store. `selectAll` loads the state of every row, and keeps it until the selection ends.
 */
export function usePagedSelection(loadedRows, list) {
    const [loadAllRows, { currentData: allRows, reset: unloadAllRows }] = useLazyListRowStatesQuery();
    const selection = useRowSelection(allRows ?? loadedRows, JSON.stringify(list));

    async function selectAllRows() {
        // The result is undefined if the selection ends first.
        selection.selectRows((await loadAllRows(list).unwrap()) ?? []);
    }
    const { run: selectAll } = useAsyncAction(selectAllRows, { showsSnackbar: true });

    useEffect(() => {
        if (!selection.isActive) {
            unloadAllRows();
        }
    }, [selection.isActive, unloadAllRows]);

    return { ...selection, selectAll };
}
