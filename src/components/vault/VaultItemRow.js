import { StyleSheet, View } from 'react-native';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getFileIcon } from '~/components/files/fileIcons';
import FileTransferProgress from '~/components/files/FileTransferProgress';
import { useFileErrorSnackbar } from '~/components/files/useFileErrorSnackbar';
import { useFileTransfer } from '~/components/files/useFileTransfer';
import HighlightedText from '~/components/HighlightedText';
import IconButton from '~/components/IconButton';
import IconTile from '~/components/IconTile';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { getErrorText } from '~/global/i18n/errorText';
import { formatBytes, formatDate } from '~/global/i18n/formatters';
import { radii, spacing } from '~/global/theme';
import { cancelTransfer } from '~/store/actions/files';
import { removeVaultItem } from '~/store/actions/vault';

import { getItemTitle } from './itemTitle';

function getTileProps(item) {
    if (item.type === 'unreadable') {
        return { icon: 'file-alert-outline', tone: 'error' };
    }
    if (item.type === 'note') {
        return { icon: 'note-text-outline', tone: 'warning' };
    }
    return { icon: item.pendingChange?.isImport ? 'file-upload-outline' : getFileIcon(item.file) };
}

function formatChangeDate(t, date) {
    if (isToday(date)) {
        return t('item.today');
    }
    return isYesterday(date) ? t('item.yesterday') : formatDate(date);
}

function getItemDetail(t, item) {
    if (item.type === 'unreadable') {
        return t('item.unreadableDetail');
    }
    if (item.pendingChange?.error) {
        return t('item.failed', { reason: getErrorText(item.pendingChange.error, 'vault') });
    }
    const kind = item.file ? formatBytes(item.file.sizeBytes) : t(item.isConflictCopy ? 'item.conflictCopy' : 'item.note');
    const status = item.pendingChange?.state === 'queued' ? t('states.queued') : formatChangeDate(t, item.updatedAt);
    return `${kind} · ${status}`;
}

export default function VaultItemRow({ item, searchText, isBusy, onPress, onShowActions }) {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const showError = useFileErrorSnackbar();
    const transfer = useFileTransfer(item.file?.storageKey);
    const title = getItemTitle(t, item);
    const detail = getItemDetail(t, item);

    const stopTransfer = () =>
        transfer.direction === 'upload'
            ? dispatch(removeVaultItem(item.id)).catch(showError)
            : dispatch(cancelTransfer(item.file.storageKey));
    const buttonProps = transfer
        ? { icon: 'close', label: t('item.cancel', { title }), onPress: stopTransfer }
        : { icon: 'dots-vertical', label: t('item.options', { title }), onPress: () => onShowActions(item), isBusy };

    return (
        <View style={styles.row}>
            <Touchable
                label={title}
                accessibilityHint={detail}
                onPress={() => onPress(item)}
                onLongPress={() => onShowActions(item)}
                style={styles.summary}
            >
                <IconTile {...getTileProps(item)} />
                <View style={styles.texts}>
                    <HighlightedText
                        text={title}
                        searchText={searchText}
                        weight="medium"
                        align="left"
                        numberOfLines={1}
                        ellipsizeMode={item.file ? 'middle' : 'tail'}
                    />
                    {transfer ? (
                        <FileTransferProgress transfer={transfer} style={styles.progress} />
                    ) : (
                        <Text
                            variant="secondary"
                            color={item.pendingChange?.error ? 'error' : 'onSurfaceVariant'}
                            numberOfLines={2}
                        >
                            {detail}
                        </Text>
                    )}
                </View>
            </Touchable>
            <IconButton color="onSurfaceVariant" size={22} {...buttonProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
    summary: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
        paddingLeft: spacing.lg,
        paddingVertical: spacing.md,
        borderTopRightRadius: radii.card,
        borderBottomRightRadius: radii.card,
    },
    texts: { flex: 1 },
    progress: { minHeight: 20 },
});
