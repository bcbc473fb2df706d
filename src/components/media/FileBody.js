import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getBubbleColors } from '~/components/chat/bubbleColors';
import MessageMeta from '~/components/chat/MessageMeta';
import MessageText from '~/components/chat/MessageText';
import { getFileIcon } from '~/components/files/fileIcons';
import { getTransferText } from '~/components/files/transferText';
import { useFileActions } from '~/components/files/useFileActions';
import Icon from '~/components/Icon';
import Spinner from '~/components/Spinner';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { canSaveFiles } from '~/global/chat/permissions';
import { hasInAppViewer } from '~/global/files/fileKinds';
import { getSafeFileName, splitFileName } from '~/global/files/fileNames';
import { formatBytes } from '~/global/i18n/formatters';
import { maxFontScales, radii, sizes, spacing, useTheme } from '~/global/theme';
import { useSnackbar } from '~/hooks/useSnackbar';

import TransferButton from './TransferButton';
import { useMediaTransfer } from './useMediaTransfer';
import { useMediaWidth } from './useMediaWidth';

export default function FileBody({ message, status, pressableProps }) {
    const { t } = useTranslation('files');
    const { colors } = useTheme();
    const navigation = useNavigation();
    const width = useMediaWidth();
    const fileActions = useFileActions();
    const showSnackbar = useSnackbar();
    const { transfer, download, cancel } = useMediaTransfer(message, status);
    const { accent, inset, text, secondaryText } = getBubbleColors(message.isOutgoing);
    const [file] = message.files;
    const fileName = getSafeFileName(file);
    const { extension } = splitFileName(fileName);
    const progressText = transfer && getTransferText(t, transfer);
    const detail = [formatBytes(file.sizeBytes), progressText ?? status.timeLeftText].filter(Boolean).join(' · ');

    function openFile() {
        if (hasInAppViewer(file)) {
            navigation.navigate('ChatMedia', { messageId: message.id, fileIndex: 0 });
        } else if (canSaveFiles(message)) {
            fileActions.openFile(file);
        } else {
            showSnackbar({ message: t('media:timer.cannotOpenFile') });
        }
    }

    async function handlePress() {
        // A second press during the download must not open the file twice.
        const isLocal = status.isLocal(file) || (!status.isDownloading && (await download()));
        if (isLocal && navigation.isFocused()) {
            openFile();
        }
    }

    const icon = fileActions.isFileBusy(file) ? (
        <Spinner color={accent} />
    ) : (
        <>
            <Icon name={status.needsDownload ? 'tray-arrow-down' : getFileIcon(file)} size={22} color={accent} />
            {extension !== '' && (
                <Text
                    variant="caption"
                    weight="semibold"
                    color={accent}
                    numberOfLines={1}
                    maxFontSizeMultiplier={maxFontScales.bar}
                >
                    {extension.slice(1).toUpperCase()}
                </Text>
            )}
        </>
    );

    return (
        <View style={{ width }}>
            <Touchable {...pressableProps} label={`${fileName}, ${detail}`} onPress={handlePress} style={styles.row}>
                <View style={[styles.iconTile, !transfer && { backgroundColor: colors[inset] }]}>{!transfer && icon}</View>
                <View style={styles.texts}>
                    <Text
                        variant="secondary"
                        weight="semibold"
                        color={text}
                        numberOfLines={1}
                        ellipsizeMode="middle"
                        style={styles.fileName}
                    >
                        {fileName}
                    </Text>
                    <Text variant="caption" color={secondaryText}>
                        {detail}
                    </Text>
                    {message.text === '' && <MessageMeta message={message} />}
                </View>
            </Touchable>
            {transfer && (
                <TransferButton transfer={transfer} color={accent} onCancel={cancel} style={styles.transferButton} />
            )}
            {message.text !== '' && <MessageText message={message} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 10, padding: spacing.sm, paddingRight: spacing.md },
    iconTile: {
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.touchTarget,
        minHeight: 52,
        alignSelf: 'flex-start',
        borderRadius: radii.tile,
    },
    texts: { flex: 1 },
    // A right-to-left name would otherwise align to the right edge.
    fileName: { textAlign: 'left' },
    transferButton: { position: 'absolute', top: 10, left: spacing.sm },
});
