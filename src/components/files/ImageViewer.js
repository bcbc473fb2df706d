import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '~/components/IconButton';
import Text from '~/components/Text';
import { useSaveToVault } from '~/components/vault/useSaveToVault';
import { getSafeFileName } from '~/global/files/fileNames';
import { makeStyles, sizes, spacing } from '~/global/theme';
import { useBackHandler } from '~/hooks/useBackHandler';

import ImageViewerPage from './ImageViewerPage';
import { useFileActions } from './useFileActions';

function ImageActions({ file, canSaveToVault }) {
    const { t } = useTranslation('files');
    const { shareFile, saveFile } = useFileActions();
    const saveToVault = useSaveToVault();

    return (
        <>
            <IconButton
                icon="share-variant-outline"
                color="onMedia"
                label={t('actions.share')}
                onPress={() => shareFile(file)}
            />
            <IconButton icon="tray-arrow-down" color="onMedia" label={t('saveToPhone')} onPress={() => saveFile(file)} />
            {canSaveToVault && (
                <IconButton
                    icon="safe-square-outline"
                    color="onMedia"
                    label={t('saveToVault')}
                    onPress={() => saveToVault(file)}
                />
            )}
        </>
    );
}

/** Shows image references full screen, with paging and zoom, for as long as it is mounted. `title` replaces the file name. */
export default function ImageViewer({ files, initialIndex = 0, title, hasActions = true, canSaveToVault = true, onClose }) {
    const { t } = useTranslation('files');
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
    const index = Math.max(0, Math.min(scrolledIndex, files.length - 1));
    useBackHandler(true, onClose);

    const renderPage = ({ item }) => (
        <View style={[styles.page, { width, height }]}>
            <ImageViewerPage file={item} />
        </View>
    );

    return (
        <Portal>
            <View aria-modal onAccessibilityEscape={onClose} style={[StyleSheet.absoluteFill, styles.viewer]}>
                <StatusBar style="light" />
                <FlatList
                    horizontal
                    pagingEnabled
                    showsHorizontalScrollIndicator={false}
                    data={files}
                    renderItem={renderPage}
                    keyExtractor={(file, fileIndex) => `${fileIndex}/${file.storageKey}`}
                    getItemLayout={(_, itemIndex) => ({ index: itemIndex, length: width, offset: width * itemIndex })}
                    initialScrollIndex={initialIndex}
                    initialNumToRender={1}
                    windowSize={3}
                    onScroll={event => setScrolledIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
                />
                <View style={[styles.toolbar, { paddingTop: insets.top }]}>
                    <IconButton icon="close" color="onMedia" label={t('actions.close')} onPress={() => onClose()} />
                    <View style={styles.titles}>
                        <Text weight="semibold" color="onMedia" numberOfLines={1} ellipsizeMode="middle">
                            {title ?? getSafeFileName(files[index])}
                        </Text>
                        {files.length > 1 && (
                            <Text variant="caption" color="onMedia">
                                {t('viewer.position', { position: index + 1, total: files.length })}
                            </Text>
                        )}
                    </View>
                    {hasActions && <ImageActions file={files[index]} canSaveToVault={canSaveToVault} />}
                </View>
            </View>
        </Portal>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    viewer: { backgroundColor: colors.mediaBackground },
    page: { overflow: 'hidden' },
    toolbar: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.xs,
        backgroundColor: colors.mediaScrim,
    },
    titles: { flex: 1, justifyContent: 'center', minHeight: sizes.header, paddingHorizontal: spacing.sm },
}));
