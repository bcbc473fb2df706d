import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { hasInAppViewer } from '~/global/files/fileKinds';
import { formatBytes } from '~/global/i18n/formatters';
import { getLocationTagHandling } from '~/global/media/fileAttachments';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { removeTemporaryFile } from '~/store/actions/files';
import { createFileAttachment, pickChatFile } from '~/store/actions/media';

function getConfirmationTexts(t, file, omitsTimer) {
    const textKey = omitsTimer ? 'sendFileWithoutTimer' : 'sendFile';
    const summary = t(`${textKey}.message`, { fileName: file.fileName, size: formatBytes(file.sizeBytes) });
    const locationTagHandling = getLocationTagHandling(file);
    return {
        title: t(`${textKey}.title`),
        message: locationTagHandling ? `${summary} ${t(`locationTag.${locationTagHandling}`)}` : summary,
        confirmLabel: t(`${textKey}.confirm`),
    };
}

/** Returns the async action that picks a file from a source of `pickFiles`, asks for confirmation and calls `onSend`. */
export function useFileSending(expiresAfterSec, onSend) {
    const { t } = useTranslation('media');
    const dispatch = useDispatch();
    const confirm = useConfirm();

    async function sendFile(source) {
        const file = await dispatch(pickChatFile(source));
        if (!file) {
            return;
        }
        // A timed file is never passed to another app, so with a timer the recipient could not open this one.
        const omitsTimer = Boolean(expiresAfterSec) && !hasInAppViewer(file);
        if (await confirm({ ...getConfirmationTexts(t, file, omitsTimer), isDestructive: false })) {
            const attachment = await dispatch(createFileAttachment(file));
            await onSend({ kind: 'file', files: [attachment], expiresAfterSec: omitsTimer ? null : expiresAfterSec });
        } else {
            await dispatch(removeTemporaryFile(file));
        }
    }

    return useAsyncAction(sendFile, { area: 'files', showsSnackbar: true });
}
