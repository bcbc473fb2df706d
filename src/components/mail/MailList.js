import { useCallback } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDispatch } from 'react-redux';

import { sizes, useTheme } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { refreshConnection } from '~/store/actions/session';

import SwipeableMailRow from './SwipeableMailRow';

// New mail keeps the scroll position, unless the list is at its top.
const VISIBLE_CONTENT_POSITION = { autoscrollToTopThreshold: 1 };

/** `getMailIds(rowIds)` resolves to the messages that the rows stand for; `getTagLabel(row)` names a row's alias or folder. */
export default function MailList({ rows, selection, searchText, getMailIds, getTagLabel, ...listProps }) {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { colors } = useTheme();
    const refresh = useAsyncAction(() => dispatch(refreshConnection()));
    const openMail = useCallback(row => navigation.navigate('Message', { mailId: row.id }), [navigation]);

    return (
        <FlashList
            data={rows}
            keyExtractor={row => row.id}
            renderItem={({ item: row }) => (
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
            )}
            refreshControl={
                <RefreshControl
                    refreshing={refresh.isBusy}
                    onRefresh={refresh.run}
                    tintColor={colors.primary}
                    colors={[colors.primary]}
                    progressBackgroundColor={colors.surface}
                />
            }
            maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onEndReachedThreshold={2}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: sizes.fabClearance },
});
