import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import MediaOverlay, { useOverlayPadding } from '~/components/MediaOverlay';
import OverlayMessage from '~/components/OverlayMessage';
import Spinner from '~/components/Spinner';
import Text from '~/components/Text';
import { isTransientError } from '~/global/errors';
import { getErrorText } from '~/global/i18n/errorText';
import { spacing } from '~/global/theme';
import { useServices } from '~/hooks/useServices';
import { openViewOncePhoto } from '~/store/actions/media';

/** Claims and shows a view-once photo. Mount it only while capture is blocked. */
export default function ViewOnceViewer({ messageId, title, onClose }) {
    const { t } = useTranslation('media');
    const { appState } = useServices();
    const dispatch = useDispatch();
    const padding = useOverlayPadding();
    const [{ attemptCount, photo, error }, setResult] = useState({ attemptCount: 0 });
    const handleAppState = useEffectEvent(state => state === 'background' && onClose());

    useEffect(() => appState.subscribe(state => handleAppState(state)), [appState]);
    useEffect(() => {
        const controller = new AbortController();
        dispatch(openViewOncePhoto(messageId, { signal: controller.signal })).then(
            openedPhoto => setResult({ attemptCount, photo: openedPhoto }),
            openError => setResult({ attemptCount, error: openError }),
        );
        return () => controller.abort();
    }, [messageId, attemptCount, dispatch]);

    function renderContent() {
        if (error) {
            return (
                <OverlayMessage icon="image-off-outline" message={getErrorText(error, 'media')}>
                    {isTransientError(error) && (
                        <Button
                            size="small"
                            label={t('actions.retry')}
                            onPress={() => setResult({ attemptCount: attemptCount + 1 })}
                        />
                    )}
                </OverlayMessage>
            );
        }
        if (!photo) {
            return <Spinner color="onMedia" size="large" style={styles.fill} />;
        }
        return (
            <View style={[styles.fill, padding]}>
                <Zoomable isDoubleTapEnabled>
                    <Image
                        accessible
                        accessibilityLabel={t('viewOnce.sent')}
                        source={{ uri: photo.uri }}
                        cachePolicy="none"
                        contentFit="contain"
                        style={styles.fill}
                    />
                </Zoomable>
                {photo.caption !== '' && (
                    <Text color="onMedia" align="center" numberOfLines={8} style={styles.caption}>
                        {photo.caption}
                    </Text>
                )}
            </View>
        );
    }

    return (
        <MediaOverlay title={title} subtitle={photo && t('viewOnce.hint')} onClose={onClose}>
            {renderContent()}
        </MediaOverlay>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    caption: { padding: spacing.xl },
});
