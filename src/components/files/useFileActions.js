import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { reportBackgroundError } from '~/global/logger';
import { useServices } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';
import { decryptFile, removeTemporaryFile } from '~/store/actions/files';

import { useFileErrorSnackbar } from './useFileErrorSnackbar';

/** Returns actions that download and decrypt a file reference, and hand the plaintext to the system. They never reject. */
export function useFileActions() {
    const { t } = useTranslation('files');
    const { filePickers, sharing } = useServices();
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const showError = useFileErrorSnackbar();
    const [busyStorageKeys, setBusyStorageKeys] = useState([]);
    const unmountSignalRef = useRef(null);

    useEffect(() => {
        const controller = new AbortController();
        unmountSignalRef.current = controller.signal;
        return () => controller.abort();
    }, []);

    async function decryptAndRun(reference, action) {
        const signal = unmountSignalRef.current;
        const file = await dispatch(decryptFile(reference));
        const removeFile = () => dispatch(removeTemporaryFile(file)).catch(reportBackgroundError);
        if (signal.aborted) {
            return removeFile();
        }
        // Another app reads the file after `action` resolves, so it stays until the screen closes.
        signal.addEventListener('abort', removeFile);
        return action(file);
    }

    async function runAction(reference, action) {
        const { storageKey } = reference;
        if (!busyStorageKeys.includes(storageKey)) {
            setBusyStorageKeys(keys => [...keys, storageKey]);
            await decryptAndRun(reference, action).catch(showError);
            setBusyStorageKeys(keys => keys.filter(key => key !== storageKey));
        }
    }

    async function openOrShareFile(file) {
        const wasOpened = await sharing.openFile(file);
        if (!wasOpened) {
            await sharing.shareFile(file);
        }
    }

    async function saveAndReport(file) {
        if (await filePickers.saveFile(file)) {
            showSnackbar({ message: t('saved') });
        }
    }

    return {
        openFile: reference => runAction(reference, openOrShareFile),
        shareFile: reference => runAction(reference, sharing.shareFile),
        saveFile: reference => runAction(reference, saveAndReport),
        isFileBusy: reference => busyStorageKeys.includes(reference.storageKey),
    };
}
