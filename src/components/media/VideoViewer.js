import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '~/components/Button';
import { useDecryptedUri } from '~/components/files/useDecryptedUri';
import { useFileActions } from '~/components/files/useFileActions';
import ViewerActions from '~/components/files/ViewerActions';
import MediaOverlay, { useOverlayPadding } from '~/components/MediaOverlay';
import OverlayMessage from '~/components/OverlayMessage';
import Spinner from '~/components/Spinner';
import { getSafeFileName } from '~/global/files/fileNames';
import { getErrorText } from '~/global/i18n/errorText';
import { useServices } from '~/hooks/useServices';

/** Plays a video or audio file with the system's controls. */
export default function VideoViewer({ file, title, hasActions, onClose }) {
    const { t } = useTranslation('media');
    const { MediaPlayer } = useServices();
    const padding = useOverlayPadding();
    const isFocused = useIsFocused();
    const { openFile, isFileBusy } = useFileActions();
    const { uri, error, retry } = useDecryptedUri(file);
    const [isUndecodable, setIsUndecodable] = useState(false);

    function renderContent() {
        if (error) {
            return (
                <OverlayMessage icon="movie-open-off-outline" message={getErrorText(error, 'files')}>
                    <Button size="small" label={t('actions.retry')} onPress={retry} />
                </OverlayMessage>
            );
        }
        if (isUndecodable) {
            return (
                <OverlayMessage icon="movie-open-off-outline" message={t('playbackFailed')}>
                    {hasActions && (
                        <Button
                            size="small"
                            label={t('openElsewhere')}
                            isBusy={isFileBusy(file)}
                            onPress={() => openFile(file)}
                        />
                    )}
                </OverlayMessage>
            );
        }
        if (!uri) {
            return <Spinner color="onMedia" size="large" style={styles.fill} />;
        }
        return (
            <MediaPlayer
                hasControls
                uri={uri}
                isPaused={!isFocused}
                onError={() => setIsUndecodable(true)}
                style={styles.fill}
            />
        );
    }

    return (
        <MediaOverlay
            title={title}
            subtitle={getSafeFileName(file)}
            actions={hasActions && <ViewerActions file={file} />}
            onClose={onClose}
        >
            <View style={[styles.fill, padding]}>{renderContent()}</View>
        </MediaOverlay>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
