import { StyleSheet } from 'react-native';

import { sizes, spacing } from '~/global/theme';

import ListRow from './ListRow';

/** A list row with the gutter of a bottom sheet. */
export default function SheetRow(rowProps) {
    return <ListRow hasChevron={false} style={styles.row} {...rowProps} />;
}

const styles = StyleSheet.create({
    row: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
});
