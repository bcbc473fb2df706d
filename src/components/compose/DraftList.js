import NewestFirstList from '~/components/mail/NewestFirstList';

import DraftRow from './DraftRow';

export default function DraftList({ rows, selection }) {
    function renderRow(row) {
        return (
            <DraftRow
                row={row}
                isSelected={selection.selectedIds.has(row.id)}
                isSwipeEnabled={!selection.isActive}
                onPress={selection.isActive ? selection.toggleRow : undefined}
                onLongPress={selection.toggleRow}
            />
        );
    }

    return <NewestFirstList rows={rows} renderRow={renderRow} />;
}
