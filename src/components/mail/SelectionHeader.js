import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Header from '~/components/Header';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';

/** Replaces the screen's header while `selection`, a result of `useRowSelection`, is active. */
export default function SelectionHeader({ selection, actions }) {
    const { t } = useTranslation('mail');
    const count = selection.selectedRows.length;

    return (
        <Header leading="close" onLeadingPress={selection.clear} actions={actions}>
            <Text
                variant="heading"
                role="heading"
                aria-label={t('mailActions.selectedCount', { count })}
                aria-live="polite"
                numberOfLines={1}
                style={styles.count}
            >
                {count}
            </Text>
        </Header>
    );
}

const styles = StyleSheet.create({
    count: { paddingLeft: spacing.sm },
});
