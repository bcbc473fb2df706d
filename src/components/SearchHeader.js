import { StyleSheet } from 'react-native';

import { spacing } from '~/global/theme';
import { useBackHandler } from '~/hooks/useBackHandler';

import Header from './Header';
import SearchField from './SearchField';

export default function SearchHeader({ onClose, ...fieldProps }) {
    useBackHandler(true, onClose);

    return (
        <Header onLeadingPress={onClose}>
            <SearchField autoFocus hasIcon={false} style={styles.field} {...fieldProps} />
        </Header>
    );
}

const styles = StyleSheet.create({
    field: { marginRight: spacing.md },
});
