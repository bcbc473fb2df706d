import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import TransferButton from '~/components/media/TransferButton';
import OverlayMessage from '~/components/OverlayMessage';
import Spinner from '~/components/Spinner';
import Text from '~/components/Text';
import { getSafeFileName } from '~/global/files/fileNames';
import { getErrorText } from '~/global/i18n/errorText';
import { spacing } from '~/global/theme';
import { cancelTransfer } from '~/store/actions/files';

import { getTransferText } from './transferText';
import { useDecryptedUri } from './useDecryptedUri';
import { useFileTransfer } from './useFileTransfer';

function ImageFailure({ message, onRetry }) {
    const { t } = useTranslation('files');

    return (
        <OverlayMessage icon="image-off-outline" message={message}>
            {onRetry && <Button size="small" label={t('actions.retry')} onPress={onRetry} />}
        </OverlayMessage>
    );
}

function ImageProgress({ storageKey }) {
    const { t } = useTranslation('files');
    const dispatch = useDispatch();
    const transfer = useFileTransfer(storageKey);

    if (transfer?.direction !== 'download') {
        return (
            <View style={styles.status}>
                <Spinner color="onMedia" />
            </View>
        );
    }
    return (
        <View style={styles.status}>
            <TransferButton transfer={transfer} color="onMedia" onCancel={() => dispatch(cancelTransfer(storageKey))} />
            <Text color="onMedia">{getTransferText(t, transfer)}</Text>
        </View>
    );
}

export default function ImageViewerPage({ file }) {
    const { t } = useTranslation('files');
    const { uri, error, retry } = useDecryptedUri(file);
    const [isUndecodable, setIsUndecodable] = useState(false);

    if (error) {
        return (
            <ImageFailure message={getErrorText(error, 'files')} onRetry={error.code === 'media_expired' ? null : retry} />
        );
    }
    if (isUndecodable) {
        return <ImageFailure message={t('viewer.undecodable')} />;
    }
    if (!uri) {
        return <ImageProgress storageKey={file.storageKey} />;
    }
    return (
        <Zoomable isDoubleTapEnabled>
            <Image
                accessible
                accessibilityLabel={getSafeFileName(file)}
                source={{ uri }}
                // The image cache would keep a plaintext copy on disk.
                cachePolicy="none"
                contentFit="contain"
                allowDownscaling={false}
                onError={() => setIsUndecodable(true)}
                style={styles.image}
            />
        </Zoomable>
    );
}

const styles = StyleSheet.create({
    status: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
    image: { flex: 1 },
});
