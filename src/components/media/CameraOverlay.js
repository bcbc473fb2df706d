import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import { useCameraPermission } from '~/components/contacts/useCameraPermission';
import IconButton from '~/components/IconButton';
import MediaOverlay, { useOverlayPadding } from '~/components/MediaOverlay';
import OverlayMessage from '~/components/OverlayMessage';
import Touchable from '~/components/Touchable';
import { makeStyles, radii, spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useServices } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';
import { adoptTemporaryFile } from '~/store/actions/files';

/** `onCapture(temporaryFile)` takes ownership of the photo. */
export default function CameraOverlay({ onCapture, onOpenLibrary, onClose }) {
    const { t } = useTranslation('media');
    const styles = useStyles();
    const padding = useOverlayPadding();
    const { CameraPreview, haptics, linking } = useServices();
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const isFocused = useIsFocused();
    const permission = useCameraPermission();
    const cameraRef = useRef(null);
    const [facing, setFacing] = useState('back');
    const [hasCameraFailed, setHasCameraFailed] = useState(false);

    async function takePhoto() {
        haptics.playImpact();
        onCapture(await dispatch(adoptTemporaryFile(await cameraRef.current.takePhoto())));
    }

    function switchCamera() {
        setFacing(facing === 'back' ? 'front' : 'back');
        setHasCameraFailed(false);
    }

    const capture = useAsyncAction(() => takePhoto().catch(() => showSnackbar({ message: t('camera.failed') })));
    const isSwitchDisabled = permission !== 'granted' || capture.isBusy;
    const isShutterDisabled = isSwitchDisabled || hasCameraFailed;

    return (
        <MediaOverlay title={t('attach.camera')} onClose={onClose}>
            <View style={[styles.fill, padding]}>
                <View style={styles.viewfinder}>
                    {permission === 'granted' && !hasCameraFailed && (
                        <CameraPreview
                            ref={cameraRef}
                            facing={facing}
                            isActive={isFocused}
                            onError={() => setHasCameraFailed(true)}
                            style={styles.fill}
                        />
                    )}
                    {hasCameraFailed && (
                        <OverlayMessage icon="camera-off-outline" message={t('camera.unavailable')}>
                            <Button size="small" label={t('actions.retry')} onPress={() => setHasCameraFailed(false)} />
                        </OverlayMessage>
                    )}
                    {permission === 'denied' && (
                        <OverlayMessage icon="camera-off-outline" message={t('camera.denied')}>
                            <Button size="small" label={t('actions.openSettings')} onPress={() => linking.openSettings()} />
                        </OverlayMessage>
                    )}
                </View>
                <View style={styles.controls}>
                    <IconButton
                        icon="image-multiple-outline"
                        color="onMedia"
                        label={t('camera.library')}
                        onPress={onOpenLibrary}
                    />
                    <Touchable
                        label={t('camera.takePhoto')}
                        disabled={isShutterDisabled}
                        onPress={capture.run}
                        style={[styles.shutter, isShutterDisabled && styles.disabledShutter]}
                    >
                        <View style={styles.shutterCenter} />
                    </Touchable>
                    <IconButton
                        icon="camera-flip-outline"
                        color="onMedia"
                        label={t('camera.switch')}
                        disabled={isSwitchDisabled}
                        onPress={switchCamera}
                    />
                </View>
            </View>
        </MediaOverlay>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    fill: { flex: 1 },
    viewfinder: { flex: 1, borderRadius: radii.sheet, overflow: 'hidden' },
    controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around', padding: spacing.xl },
    shutter: {
        width: 76,
        height: 76,
        padding: spacing.xs,
        borderWidth: 4,
        borderColor: colors.onMedia,
        borderRadius: radii.full,
    },
    disabledShutter: { opacity: 0.4 },
    shutterCenter: { flex: 1, borderRadius: radii.full, backgroundColor: colors.onMedia },
}));
