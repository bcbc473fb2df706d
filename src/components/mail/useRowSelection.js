import { useCallback, useState } from 'react';

import { useBackHandler } from '~/hooks/useBackHandler';
import { useServices } from '~/hooks/useServices';

/** Multi-select over `rows`. A row that leaves the list leaves the selection. Another `listKey` or Android Back clears it. */
export function useRowSelection(rows, listKey) {
    const { haptics } = useServices();
    const [selectedIds, setSelectedIds] = useState(() => new Set());
    const [previousListKey, setPreviousListKey] = useState(listKey);
    const selectedRows = rows.filter(row => selectedIds.has(row.id));
    const isActive = selectedRows.length > 0;

    const selectRows = nextRows => setSelectedIds(new Set(nextRows.map(row => row.id)));
    const selectAll = () => selectRows(rows);
    const clear = () => selectRows([]);
    const toggleRow = useCallback(
        ({ id }) => {
            haptics.playSelection();
            setSelectedIds(ids => new Set(ids.has(id) ? [...ids].filter(selectedId => selectedId !== id) : [...ids, id]));
        },
        [haptics],
    );
    useBackHandler(isActive, clear);

    if (listKey !== previousListKey) {
        setPreviousListKey(listKey);
        clear();
    }

    return { isActive, selectedIds, selectedRows, toggleRow, selectRows, selectAll, clear };
}
