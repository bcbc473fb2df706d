import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import TransferProgress from '~/components/TransferProgress';
import { spacing } from '~/global/theme';
import { useGetSyncProgressQuery } from '~/store/queries/account';

/** Shown while a new device fetches a history of more than one page. */
export default function SyncProgress() {
    const { t } = useTranslation('mail');
    const { data: progress } = useGetSyncProgressQuery();

    if (!progress?.isInitialSync || progress.fraction === 0) {
        return null;
    }
    return (
        <View style={styles.container}>
            <TransferProgress
                progress={progress.fraction}
                label={t('syncing', { percent: Math.floor(progress.fraction * 100) })}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
