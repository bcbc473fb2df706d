import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ActionSheet from '~/components/ActionSheet';
import { useFileErrorSnackbar } from '~/components/files/useFileErrorSnackbar';
import IconButton from '~/components/IconButton';
import { MAX_FILE_BYTES } from '~/global/files/limits';
import { formatBytes } from '~/global/i18n/formatters';
import { EMPTY_ALBUM } from '~/global/media/albumDraft';
import { MAX_ALBUM_PHOTO_COUNT } from '~/global/media/attachments';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useDisclosure } from '~/hooks/useDisclosure';
import { pickFiles } from '~/store/actions/files';
import { createAlbumDraft } from '~/store/actions/media';

import CameraOverlay from './CameraOverlay';
import EncryptionDialog from './EncryptionDialog';
import PhotoReview from './PhotoReview';
import { useFileSending } from './useFileSending';
import { useStateMachine } from './useStateMachine';

/**
 * The composer's plus button with all that follows from it: pickers, camera and photo review. `camera` is the disclosure
 * of the camera, which the composer can also open. `onSend` receives the fields of a message.
 */
export default function AttachButton({ camera, expiresAfterSec, initialCaption, onSend }) {
    const { t } = useTranslation('media');
    const dispatch = useDispatch();
    const showError = useFileErrorSnackbar();
    const sheet = useDisclosure();
    const fileSending = useFileSending(expiresAfterSec, onSend);
    const [album, getDraft] = useStateMachine(createAlbumDraft, EMPTY_ALBUM, { onError: showError });
    const photoCount = album.photos.length + album.pendingCount;

    function addPhotos(temporaryFiles) {
        if (temporaryFiles.length > 0) {
            getDraft().add(temporaryFiles);
            camera.close();
        }
    }

    const photoPicking = useAsyncAction(
        async () => addPhotos(await dispatch(pickFiles('photos', { limit: MAX_ALBUM_PHOTO_COUNT - photoCount }))),
        { area: 'files', showsSnackbar: true },
    );
    const size = formatBytes(MAX_FILE_BYTES);
    const actions = [
        {
            icon: 'image-multiple-outline',
            label: t('attach.photos'),
            description: t('attach.photosHint', { count: MAX_ALBUM_PHOTO_COUNT }),
            onPress: photoPicking.run,
        },
        { icon: 'camera-outline', label: t('attach.camera'), description: t('attach.cameraHint'), onPress: camera.open },
        {
            icon: 'movie-open-outline',
            label: t('attach.video'),
            description: t('attach.videoHint', { size }),
            onPress: () => fileSending.run('videos'),
        },
        {
            icon: 'file-outline',
            label: t('attach.file'),
            description: t('attach.fileHint', { size }),
            onPress: () => fileSending.run('documents'),
        },
    ];

    return (
        <>
            <IconButton
                icon="plus"
                variant="surface"
                label={t('attach.label')}
                isBusy={fileSending.isBusy || photoPicking.isBusy}
                onPress={sheet.open}
            />
            <ActionSheet isVisible={sheet.isVisible} onClose={sheet.close} actions={actions} />
            {fileSending.encryption && <EncryptionDialog {...fileSending.encryption} />}
            {photoCount > 0 && (
                <PhotoReview
                    album={album}
                    initialCaption={initialCaption}
                    onOpenLibrary={photoPicking.run}
                    onOpenCamera={camera.open}
                    onRemove={photo => getDraft().remove([photo])}
                    onDiscard={() => getDraft().discard()}
                    onSend={fields => getDraft().send(files => onSend({ ...fields, kind: 'album', files }))}
                />
            )}
            {camera.isVisible && (
                <CameraOverlay
                    onCapture={file => addPhotos([file])}
                    onOpenLibrary={photoPicking.run}
                    onClose={camera.close}
                />
            )}
        </>
    );
}
