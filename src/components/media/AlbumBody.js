import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getBubbleColors } from '~/components/chat/bubbleColors';
import MessageMeta from '~/components/chat/MessageMeta';
import MessageText from '~/components/chat/MessageText';
import Icon from '~/components/Icon';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { getAlbumRows } from '~/global/media/albumLayout';
import { makeStyles, radii, sizes, spacing } from '~/global/theme';

import AlbumTile from './AlbumTile';
import TransferButton from './TransferButton';
import { useMediaTransfer } from './useMediaTransfer';
import { useMediaWidth } from './useMediaWidth';

const FRAME_WIDTH = 3;
const TILE_GAP = 2;

function getInnerCornerStyle(cornerStyle) {
    return Object.fromEntries(Object.entries(cornerStyle).map(([name, radius]) => [name, radius - FRAME_WIDTH]));
}

export default function AlbumBody({ message, status, cornerStyle, pressableProps }) {
    const { t } = useTranslation('media');
    const styles = useStyles();
    const navigation = useNavigation();
    const width = useMediaWidth();
    const { transfer, download, cancel } = useMediaTransfer(message, status);
    const { files: photos } = message;
    const hasCaption = message.text !== '';

    function openPhoto(fileIndex) {
        if (status.needsDownload && !status.isLocal(photos[fileIndex])) {
            download();
        } else {
            navigation.navigate('ChatMedia', { messageId: message.id, fileIndex });
        }
    }

    const renderRow = ({ aspectRatio, photoIndexes }) => (
        <View key={photoIndexes[0]} style={[styles.row, { height: Math.round((width - 2 * FRAME_WIDTH) / aspectRatio) }]}>
            {photoIndexes.map(index => (
                <AlbumTile
                    {...pressableProps}
                    key={index}
                    photo={photos[index]}
                    status={status}
                    isLarge={photoIndexes.length === 1}
                    iconColor={getBubbleColors(message.isOutgoing).secondaryText}
                    label={t('album.photo', { position: index + 1, total: photos.length })}
                    onPress={() => openPhoto(index)}
                />
            ))}
        </View>
    );

    return (
        <View style={{ width }}>
            <View style={[styles.grid, getInnerCornerStyle(cornerStyle), hasCaption && styles.captionedGrid]}>
                {getAlbumRows(photos).map(renderRow)}
                <View style={[StyleSheet.absoluteFill, styles.controls]}>
                    {transfer && (
                        <TransferButton transfer={transfer} color="onMedia" onCancel={cancel} style={styles.scrim} />
                    )}
                    {!transfer && status.needsDownload && (
                        <Touchable
                            label={`${t('download')}, ${status.timeLeftText}`}
                            onPress={download}
                            style={styles.downloadButton}
                        >
                            <Icon name="tray-arrow-down" size={20} color="onMedia" />
                            <Text variant="secondary" weight="medium" color="onMedia">
                                {status.timeLeftText}
                            </Text>
                        </Touchable>
                    )}
                </View>
                {!hasCaption && <MessageMeta message={message} color="onMedia" style={[styles.scrim, styles.meta]} />}
            </View>
            {hasCaption && <MessageText message={message} />}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    grid: { gap: TILE_GAP, margin: FRAME_WIDTH, borderRadius: radii.bubble - FRAME_WIDTH, overflow: 'hidden' },
    captionedGrid: { marginBottom: 0, borderBottomLeftRadius: FRAME_WIDTH, borderBottomRightRadius: FRAME_WIDTH },
    row: { flexDirection: 'row', gap: TILE_GAP },
    controls: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
    scrim: { borderRadius: radii.full, backgroundColor: colors.mediaScrim },
    downloadButton: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.full,
        // Opaque, so that the gap between two tiles does not show behind the label.
        backgroundColor: colors.mediaBackground,
    },
    meta: {
        position: 'absolute',
        right: 6,
        bottom: 6,
        paddingHorizontal: spacing.sm,
        paddingVertical: 2,
        pointerEvents: 'none',
    },
}));
