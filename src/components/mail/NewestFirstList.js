import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import { sizes } from '~/global/theme';

import MailRefreshControl from './MailRefreshControl';

// FlashList keeps its first visible item in position. At the top that is this constant item, so new rows appear below it.
const TOP_ANCHOR = { id: 'top-anchor' };
// With FlashList's default of 250 ms, a fast scroll reports no row.
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

/**
 * A list that shows a new first row while it is at its top, and keeps its visible rows in position otherwise. A pull
 * syncs, and a press on the active tab scrolls to the top. `onFirstVisibleRowChange` receives an index into `rows`.
 */
export default function NewestFirstList({ rows, header, renderRow, onFirstVisibleRowChange }) {
    const listRef = useRef(null);
    const items = useMemo(() => [TOP_ANCHOR, ...rows], [rows]);
    useScrollToTop(listRef);

    function handleViewableItemsChange({ viewableItems }) {
        const firstRowToken = viewableItems.find(({ item }) => item !== TOP_ANCHOR);
        if (firstRowToken) {
            onFirstVisibleRowChange?.(firstRowToken.index - 1);
        }
    }

    return (
        <FlashList
            ref={listRef}
            data={items}
            keyExtractor={(item, index) => item.id ?? String(index)}
            getItemType={item => (item === TOP_ANCHOR ? 'anchor' : 'row')}
            renderItem={({ item }) => (item === TOP_ANCHOR ? <View style={styles.anchor} /> : renderRow(item))}
            ListHeaderComponent={header}
            refreshControl={<MailRefreshControl />}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={handleViewableItemsChange}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    anchor: { height: 1 },
    content: { paddingBottom: sizes.fabClearance },
});
