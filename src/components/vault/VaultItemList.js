import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import ImageViewer from '~/components/files/ImageViewer';
import { useFileActions } from '~/components/files/useFileActions';
import { getFileKind } from '~/global/files/fileKinds';
import { sizes } from '~/global/theme';
import { useDisclosure } from '~/hooks/useDisclosure';

import VaultItemRow from './VaultItemRow';
import VaultItemSheet from './VaultItemSheet';

const isImage = item => item.type === 'file' && getFileKind(item.file) === 'image';

export default function VaultItemList({ items, searchText }) {
    const navigation = useNavigation();
    const fileActions = useFileActions();
    const sheet = useDisclosure();
    const [sheetItem, setSheetItem] = useState(null);
    const [viewerProps, setViewerProps] = useState(null);

    function showActions(item) {
        setSheetItem(item);
        sheet.open();
    }

    function openItem(item) {
        if (item.type === 'note') {
            navigation.navigate('VaultNote', { itemId: item.id });
        } else if (isImage(item)) {
            const images = items.filter(isImage);
            setViewerProps({ files: images.map(image => image.file), initialIndex: images.indexOf(item) });
        } else if (item.type === 'file') {
            fileActions.openFile(item.file);
        } else {
            showActions(item);
        }
    }

    const renderItem = ({ item }) => (
        <VaultItemRow
            item={item}
            searchText={searchText}
            isBusy={item.type === 'file' && fileActions.isFileBusy(item.file)}
            onPress={openItem}
            onShowActions={showActions}
        />
    );

    return (
        <>
            <FlashList
                data={items}
                renderItem={renderItem}
                keyExtractor={item => item.id}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                // A new item is inserted at the top, and must push the others down instead of appearing off screen.
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
            />
            {sheetItem && (
                <VaultItemSheet
                    item={sheetItem}
                    fileActions={fileActions}
                    isVisible={sheet.isVisible}
                    onClose={sheet.close}
                />
            )}
            {viewerProps && <ImageViewer {...viewerProps} canSaveToVault={false} onClose={() => setViewerProps(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: sizes.fabClearance },
});
