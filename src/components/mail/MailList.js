import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import SkeletonRows from '~/components/SkeletonRows';

import { MIN_ROW_HEIGHT } from './MailRow';
import NewestFirstList from './NewestFirstList';
import SwipeableMailRow from './SwipeableMailRow';

const UNLOADED_ROW = {};

/**
 * Shows `rows` from index `offset`. Earlier indexes stay in the list as skeletons, so unloading rows never moves the
 * scroll position. `getMailIds(rowIds)` resolves to the messages that the rows represent; `getTagLabel(row)` names a
 * row's alias or folder.
 */
export default function MailList({ rows, offset, header, selection, searchText, getMailIds, getTagLabel, loadRowsAround }) {
    const navigation = useNavigation();
    const openMail = useCallback(row => navigation.navigate('Message', { mailId: row.id }), [navigation]);
    const items = useMemo(() => [...Array(offset).fill(UNLOADED_ROW), ...rows], [offset, rows]);

    function loadVisibleRows(firstRowIndex) {
        // An unloaded row would leave the selection.
        loadRowsAround(firstRowIndex, { keepsLoadedRows: selection.isActive });
    }

    function renderRow(row) {
        if (row === UNLOADED_ROW) {
            return <SkeletonRows rowCount={1} lineCount={3} style={styles.unloadedRow} />;
        }
        return (
            <SwipeableMailRow
                row={row}
                tagLabel={getTagLabel(row)}
                searchText={searchText}
                isSelected={selection.selectedIds.has(row.id)}
                isSwipeEnabled={!selection.isActive}
                getMailIds={getMailIds}
                onPress={selection.isActive ? selection.toggleRow : openMail}
                onLongPress={selection.toggleRow}
            />
        );
    }

    return <NewestFirstList rows={items} header={header} renderRow={renderRow} onFirstVisibleRowChange={loadVisibleRows} />;
}

const styles = StyleSheet.create({
    unloadedRow: { height: MIN_ROW_HEIGHT },
});
