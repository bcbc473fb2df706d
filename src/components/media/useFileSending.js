import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFileErrorSnackbar } from '~/components/files/useFileErrorSnackbar';
import { hasInAppViewer } from '~/global/files/fileKinds';
import { formatBytes } from '~/global/i18n/formatters';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { removeTemporaryFile } from '~/store/actions/files';
import { createFileAttachment, pickChatFile } from '~/store/actions/media';

// A smaller file is encrypted before a dialog could be read.
const MIN_PROGRESS_BYTES = 5 * 2 ** 20;

function getConfirmationTexts(t, file, omitsTimer) {
    const textKey = omitsTimer ? 'sendFileWithoutTimer' : 'sendFile';
    const summary = t(`${textKey}.message`, { fileName: file.fileName, size: formatBytes(file.sizeBytes) });
    return {
        title: t(`${textKey}.title`),
        message: file.locationTag ? `${summary} ${t(`locationTag.${file.locationTag}`)}` : summary,
        confirmLabel: t(`${textKey}.confirm`),
    };
}

/**
 * `run(source)` picks a file from a source of `pickFiles`, asks for confirmation and calls `onSend`. While a large file is
 * being encrypted, `encryption` is `{fileName, progress, onCancel}`.
 */
export function useFileSending(expiresAfterSec, onSend) {
    const { t } = useTranslation('media');
    const dispatch = useDispatch();
    const confirm = useConfirm();
    const showError = useFileErrorSnackbar();
    const [encryption, setEncryption] = useState(null);

    function encryptFile(file) {
        const controller = new AbortController();

        function onProgress(progress) {
            if (file.sizeBytes >= MIN_PROGRESS_BYTES) {
                setEncryption({ fileName: file.fileName, progress, onCancel: () => controller.abort() });
            }
        }

        const options = { signal: controller.signal, onProgress };
        return dispatch(createFileAttachment(file, options)).finally(() => setEncryption(null));
    }

    async function sendFile(source) {
        const file = await dispatch(pickChatFile(source));
        if (!file) {
            return;
        }
        // A timed file is never passed to another app, so with a timer the recipient could not open this one.
        const omitsTimer = Boolean(expiresAfterSec) && !hasInAppViewer(file);
        if (await confirm({ ...getConfirmationTexts(t, file, omitsTimer), isDestructive: false })) {
            const attachment = await encryptFile(file);
            await onSend({ kind: 'file', files: [attachment], expiresAfterSec: omitsTimer ? null : expiresAfterSec });
        } else {
            await dispatch(removeTemporaryFile(file));
        }
    }

    const { run, isBusy } = useAsyncAction(source => sendFile(source).catch(showError));
    return { run, isBusy, encryption };
}
