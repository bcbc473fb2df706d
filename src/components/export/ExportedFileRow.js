import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '~/components/Button';
import IconButton from '~/components/IconButton';
import Text from '~/components/Text';
import { formatBytes } from '~/global/i18n/formatters';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useServices } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';

export default function ExportedFileRow({ file, onSaved }) {
    const { t } = useTranslation('export');
    const { filePickers, sharing } = useServices();
    const showSnackbar = useSnackbar();
    const { fileName } = file;

    async function saveFile() {
        if (await filePickers.saveFile(file)) {
            onSaved();
            showSnackbar({ message: t('files:saved') });
        }
    }

    const saving = useAsyncAction(saveFile, { showsSnackbar: true });
    // The share sheet does not report a cancellation, so sharing does not count as saving.
    const sharingAction = useAsyncAction(() => sharing.shareFile(file), { showsSnackbar: true });

    return (
        <View style={styles.row}>
            <View style={styles.texts}>
                <Text variant="secondary" weight="semibold" numberOfLines={1} ellipsizeMode="head">
                    {fileName}
                </Text>
                <Text variant="caption" color="onSurfaceVariant">
                    {formatBytes(file.sizeBytes)}
                </Text>
            </View>
            <IconButton
                icon="share-variant-outline"
                size={22}
                color="onSurfaceVariant"
                label={t('shareFile', { fileName })}
                onPress={sharingAction.run}
            />
            <Button
                size="small"
                label={t('actions.save')}
                aria-label={t('saveFile', { fileName })}
                isBusy={saving.isBusy}
                onPress={saving.run}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    texts: { flex: 1 },
});
