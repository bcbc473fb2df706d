import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { reportBackgroundError } from '~/global/logger';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { exportCategory } from '~/store/actions/export';
import { removeTemporaryFile } from '~/store/actions/files';

/** Runs the export of `category`. Unmounting cancels it and removes its plaintext files. */
export function useExport(category) {
    const { t } = useTranslation('export');
    const dispatch = useDispatch();
    const controllerRef = useRef(null);
    const [percent, setPercent] = useState(0);
    const [result, setResult] = useState(null);
    const cancel = () => controllerRef.current?.abort();

    async function runExport() {
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        const onProgress = fraction => setPercent(Math.min(100, Math.floor(fraction * 100)));
        const promptTexts = { promptMessage: t('unlockChats'), cancelLabel: t('actions.cancel') };
        setPercent(0);
        const nextResult = await dispatch(exportCategory(category, { signal, onProgress, promptTexts }));
        const removeFiles = () =>
            nextResult.files.forEach(file => dispatch(removeTemporaryFile(file)).catch(reportBackgroundError));
        if (signal.aborted) {
            removeFiles();
        } else {
            signal.addEventListener('abort', removeFiles);
            setResult(nextResult);
        }
    }

    const { run, isBusy, error, errorText } = useAsyncAction(runExport, { area: 'export' });
    useEffect(() => cancel, []);

    return {
        start: run,
        cancel,
        isRunning: isBusy,
        percent,
        result,
        errorText: error?.code === 'transfer_cancelled' ? null : errorText,
    };
}
