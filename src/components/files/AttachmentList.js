import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getFileKind } from '~/global/files/fileKinds';
import { spacing } from '~/global/theme';
import { useDisclosure } from '~/hooks/useDisclosure';

import FileActionSheet from './FileActionSheet';
import FileRow from './FileRow';
import ImageViewer from './ImageViewer';
import { useFileActions } from './useFileActions';

function Attachment({ file, onViewImage, style }) {
    const fileActions = useFileActions();
    const sheet = useDisclosure();
    const openFile = () => (getFileKind(file) === 'image' ? onViewImage() : fileActions.openFile(file));

    return (
        <>
            <FileRow
                file={file}
                isBusy={fileActions.isFileBusy(file)}
                onPress={openFile}
                onShowActions={sheet.open}
                style={style}
            />
            <FileActionSheet
                file={file}
                fileActions={fileActions}
                isVisible={sheet.isVisible}
                onClose={sheet.close}
                onOpen={openFile}
            />
        </>
    );
}

/** `isHorizontal` keeps the list one row high. It then scrolls, and extends over a screen gutter on each side. */
export default function AttachmentList({ files, isHorizontal = false }) {
    const [viewedImageIndex, setViewedImageIndex] = useState(null);
    const images = files.filter(file => getFileKind(file) === 'image');
    const isScrollable = isHorizontal && files.length > 1;

    if (files.length === 0) {
        return null;
    }
    const rows = files.map((file, index) => (
        <Attachment
            key={index}
            file={file}
            onViewImage={() => setViewedImageIndex(images.indexOf(file))}
            style={isScrollable && styles.scrolledRow}
        />
    ));

    return (
        <View>
            {isScrollable ? (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    style={styles.scrollView}
                    contentContainerStyle={styles.scrollContent}
                >
                    {rows}
                </ScrollView>
            ) : (
                <View style={styles.list}>{rows}</View>
            )}
            {viewedImageIndex !== null && (
                <ImageViewer files={images} initialIndex={viewedImageIndex} onClose={() => setViewedImageIndex(null)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
    scrollView: { marginHorizontal: -spacing.lg },
    scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    scrolledRow: { width: 264 },
});
