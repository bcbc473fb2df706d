import { useDispatch } from 'react-redux';

import { useFileErrorSnackbar } from '~/components/files/useFileErrorSnackbar';
import { deleteMessage } from '~/store/actions/chat';
import { cancelTransfer } from '~/store/actions/files';
import { downloadMessageMedia } from '~/store/actions/media';
import { useGetMessageTransferQuery } from '~/store/queries/media';

/** Returns the running `transfer` of `message` with its controls. `download` resolves to whether it succeeded. */
export function useMediaTransfer(message) {
    const dispatch = useDispatch();
    const showError = useFileErrorSnackbar();
    const transfer = useGetMessageTransferQuery(message.files).currentData ?? null;

    async function download() {
        try {
            await dispatch(downloadMessageMedia(message.id));
            return true;
        } catch (error) {
            // The bubble itself reports an expiry.
            if (error.code !== 'media_expired') {
                showError(error);
            }
            return false;
        }
    }

    function cancel() {
        if (transfer.direction === 'upload') {
            dispatch(deleteMessage(message.id, 'me')).catch(showError);
        } else {
            dispatch(cancelTransfer(transfer.storageKey));
        }
    }

    return { transfer, download, cancel };
}
