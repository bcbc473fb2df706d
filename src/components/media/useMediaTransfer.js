import { useState } from 'react';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useDispatch } from 'react-redux';

import { useFileErrorSnackbar } from '~/components/files/useFileErrorSnackbar';
import { isTransientError } from '~/global/errors';
import { deleteMessage } from '~/store/actions/chat';
import { cancelMessageDownload, requestMessageMedia } from '~/store/actions/media';
import { useGetMessageTransferQuery } from '~/store/queries/media';

/** No transfer runs between two of `files`, so the last progress is kept while `isActive`. */
function useTransferProgress(files, isActive) {
    const { currentData } = useGetMessageTransferQuery(isActive ? files : skipToken);
    const [lastProgress, setLastProgress] = useState(0);
    const progress = isActive ? (currentData?.progress ?? lastProgress) : 0;
    if (progress !== lastProgress) {
        setLastProgress(progress);
    }
    return progress;
}

/**
 * Returns the running or queued `transfer` of `message` with its controls. `status` comes from `useMediaStatus`, and
 * `download` resolves to whether it succeeded.
 */
export function useMediaTransfer(message, status) {
    const dispatch = useDispatch();
    const showError = useFileErrorSnackbar();
    const isUploading = message.deliveryState === 'sending';
    const isActive = isUploading || status.isDownloading;
    const progress = useTransferProgress(message.files, isActive);

    async function download() {
        try {
            await dispatch(requestMessageMedia(message.id));
            return true;
        } catch (error) {
            // The bubble itself reports an expiry, and a download that is queued for a retry.
            if (error.code !== 'media_expired' && !isTransientError(error)) {
                showError(error);
            }
            return false;
        }
    }

    function cancel() {
        if (isUploading) {
            // The scope applies if the send completes just before the press.
            dispatch(deleteMessage(message.id, 'everyone')).catch(showError);
        } else {
            dispatch(cancelMessageDownload(message.id)).catch(showError);
        }
    }

    const { isQueued } = status;
    const transfer = isActive || isQueued ? { direction: isUploading ? 'upload' : 'download', progress, isQueued } : null;
    return { transfer, download, cancel };
}
