import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import MediaOverlay from '~/components/MediaOverlay';
import { getSafeFileName } from '~/global/files/fileNames';

import ImageViewerPage from './ImageViewerPage';
import ViewerActions from './ViewerActions';

/** Shows image references full screen, with paging and zoom, for as long as it is mounted. `title` replaces the file name. */
export default function ImageViewer({ files, initialIndex = 0, title, hasActions = true, canSaveToVault = true, onClose }) {
    const { t } = useTranslation('files');
    const { width, height } = useWindowDimensions();
    const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
    const index = Math.max(0, Math.min(scrolledIndex, files.length - 1));

    const renderPage = ({ item }) => (
        <View style={[styles.page, { width, height }]}>
            <ImageViewerPage file={item} />
        </View>
    );

    return (
        <MediaOverlay
            title={title ?? getSafeFileName(files[index])}
            subtitle={files.length > 1 && t('viewer.position', { position: index + 1, total: files.length })}
            actions={hasActions && <ViewerActions file={files[index]} canSaveToVault={canSaveToVault} />}
            onClose={onClose}
        >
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
        </MediaOverlay>
    );
}

const styles = StyleSheet.create({
    page: { overflow: 'hidden' },
});
