import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';

import MailRefreshControl from '~/components/mail/MailRefreshControl';
import { useStayAtTop } from '~/components/mail/useStayAtTop';
import { sizes } from '~/global/theme';

import DraftRow from './DraftRow';

export default function DraftList({ rows, selection }) {
    const scrollProps = useStayAtTop(rows[0]?.id);

    function renderRow({ item: row }) {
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

    return (
        <FlashList
            data={rows}
            keyExtractor={row => row.id}
            renderItem={renderRow}
            refreshControl={<MailRefreshControl />}
            contentContainerStyle={styles.content}
            {...scrollProps}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: sizes.fabClearance },
});
