import { useCallback, useState } from 'react';

import { useBackHandler } from '~/hooks/useBackHandler';
import { useServices } from '~/hooks/useServices';

/** Multi-select over `rows`. A row that leaves the list leaves the selection, and Android Back clears it. */
export function useRowSelection(rows) {
    const { haptics } = useServices();
    const [selectedIds, setSelectedIds] = useState(() => new Set());
    const selectedRows = rows.filter(row => selectedIds.has(row.id));
    const isActive = selectedRows.length > 0;

    const clear = useCallback(() => setSelectedIds(new Set()), []);
    const toggleRow = useCallback(
        ({ id }) => {
            haptics.playSelection();
            setSelectedIds(ids => new Set(ids.has(id) ? [...ids].filter(selectedId => selectedId !== id) : [...ids, id]));
        },
        [haptics],
    );
    const selectAll = () => setSelectedIds(new Set(rows.map(row => row.id)));
    useBackHandler(isActive, clear);

    return { isActive, selectedIds, selectedRows, toggleRow, selectAll, clear };
}
