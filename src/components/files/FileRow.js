import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Card from '~/components/Card';
import IconButton from '~/components/IconButton';
import IconTile from '~/components/IconTile';
import ProgressBar from '~/components/ProgressBar';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { getSafeFileName } from '~/global/files/fileNames';
import { formatBytes } from '~/global/i18n/formatters';
import { spacing } from '~/global/theme';
import { cancelTransfer } from '~/store/actions/files';

import { getFileIcon } from './fileIcons';
import { getTransferText } from './transferText';
import { useFileTransfer } from './useFileTransfer';

/** A card for one file. `detail` replaces its size; a running transfer replaces both and offers Cancel. */
export default function FileRow({ file, detail, isBusy = false, onPress, onRemove, onShowActions, style }) {
    const { t } = useTranslation('files');
    const dispatch = useDispatch();
    const transfer = useFileTransfer(file.storageKey);
    const fileName = getSafeFileName(file);
    const caption = transfer ? getTransferText(t, transfer) : (detail ?? formatBytes(file.sizeBytes));

    function getButtonProps() {
        if (onRemove) {
            return { icon: 'close', label: t('row.remove', { fileName }), onPress: onRemove };
        }
        if (transfer) {
            return {
                icon: 'close',
                label: t('row.cancel', { fileName }),
                onPress: () => dispatch(cancelTransfer(file.storageKey)),
            };
        }
        return (
            onShowActions && {
                icon: 'tray-arrow-down',
                label: t('row.actions', { fileName }),
                onPress: onShowActions,
                isBusy,
            }
        );
    }

    const buttonProps = getButtonProps();
    const summary = (
        <>
            <IconTile icon={getFileIcon(file)} />
            <View style={styles.texts}>
                <Text variant="secondary" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
                    {fileName}
                </Text>
                <Text variant="caption" color="onSurfaceVariant">
                    {caption}
                </Text>
                {transfer && <ProgressBar progress={transfer.progress} label={caption} style={styles.progress} />}
            </View>
        </>
    );

    return (
        <Card isPadded={false} style={[styles.card, style]}>
            {onPress ? (
                <Touchable label={fileName} onPress={onPress} onLongPress={onShowActions} style={styles.summary}>
                    {summary}
                </Touchable>
            ) : (
                <View style={styles.summary}>{summary}</View>
            )}
            {buttonProps && <IconButton color="onSurfaceVariant" size={22} style={styles.button} {...buttonProps} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
    // A press is lost if its target is the progress bar and the transfer ends.
    texts: { flex: 1, pointerEvents: 'none' },
    progress: { marginTop: 2 },
    button: { marginRight: spacing.xs },
});
