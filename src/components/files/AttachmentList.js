import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFileKind } from '~/global/files/fileKinds';
import { spacing } from '~/global/theme';
import { useDisclosure } from '~/hooks/useDisclosure';

import FileActionSheet from './FileActionSheet';
import FileRow from './FileRow';
import ImageViewer from './ImageViewer';
import { useFileActions } from './useFileActions';

function Attachment({ file, onViewImage }) {
    const fileActions = useFileActions();
    const sheet = useDisclosure();
    const openFile = () => (getFileKind(file) === 'image' ? onViewImage() : fileActions.openFile(file));

    return (
        <>
            <FileRow file={file} isBusy={fileActions.isFileBusy(file)} onPress={openFile} onShowActions={sheet.open} />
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

export default function AttachmentList({ files, style }) {
    const [viewedImageIndex, setViewedImageIndex] = useState(null);
    const images = files.filter(file => getFileKind(file) === 'image');

    if (files.length === 0) {
        return null;
    }
    return (
        <View style={[styles.list, style]}>
            {files.map((file, index) => (
                <Attachment key={index} file={file} onViewImage={() => setViewedImageIndex(images.indexOf(file))} />
            ))}
            {viewedImageIndex !== null && (
                <ImageViewer files={images} initialIndex={viewedImageIndex} onClose={() => setViewedImageIndex(null)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
});
