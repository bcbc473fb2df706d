import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import ProgressBar from '~/components/ProgressBar';
import Text from '~/components/Text';
import { getAliasLimit } from '~/global/aliases/aliases';
import { spacing } from '~/global/theme';
import { useGetAccountQuery } from '~/store/queries/account';

export default function AliasUsage({ aliasCount }) {
    const { t } = useTranslation('aliases');
    const { data: account } = useGetAccountQuery();

    // An expired plan allows no new alias, so it has no limit to show.
    if (!account || account.plan === 'expired') {
        return null;
    }
    const limit = getAliasLimit(account.plan);
    const label = t('usage', { aliasCount, limit });

    return (
        <View style={styles.row}>
            <Text variant="secondary" color="onSurfaceVariant">
                {label}
            </Text>
            <View style={styles.bar}>
                <ProgressBar
                    progress={Math.min(aliasCount / limit, 1)}
                    label={label}
                    color={aliasCount < limit ? 'primary' : 'warning'}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xs, paddingBottom: 14 },
    bar: { flex: 1 },
});
