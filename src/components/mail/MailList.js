import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import SkeletonRows from '~/components/SkeletonRows';
import { sizes } from '~/global/theme';

import MailRefreshControl from './MailRefreshControl';
import { MIN_ROW_HEIGHT } from './MailRow';
import SwipeableMailRow from './SwipeableMailRow';
import { useStayAtTop } from './useStayAtTop';

// With FlashList's default of 250 ms, a fast scroll reports no row.
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };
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
    const scrollProps = useStayAtTop(items[0]?.id);

    function handleViewableItemsChange({ viewableItems }) {
        if (viewableItems.length > 0) {
            // An unloaded row would leave the selection.
            loadRowsAround(viewableItems[0].index, { keepsLoadedRows: selection.isActive });
        }
    }

    function renderRow({ item: row }) {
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

    return (
        <FlashList
            data={items}
            keyExtractor={(row, index) => row.id ?? String(index)}
            renderItem={renderRow}
            ListHeaderComponent={header}
            refreshControl={<MailRefreshControl />}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={handleViewableItemsChange}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...scrollProps}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: sizes.fabClearance },
    unloadedRow: { height: MIN_ROW_HEIGHT },
});
