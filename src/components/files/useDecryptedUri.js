import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';

import { reportBackgroundError } from '~/global/logger';
import { decryptFile, removeTemporaryFile } from '~/store/actions/files';

/** Decrypts `reference` into a temporary file that lives until unmount. A null `reference` loads nothing. */
export function useDecryptedUri(reference) {
    const dispatch = useDispatch();
    const [attemptCount, setAttemptCount] = useState(0);
    const [result, setResult] = useState({});
    const storageKey = reference?.storageKey;

    const loadResult = useEffectEvent(async () => {
        try {
            return { storageKey, file: await dispatch(decryptFile(reference)) };
        } catch (error) {
            return { storageKey, error };
        }
    });

    useEffect(() => {
        if (!storageKey) {
            return undefined;
        }
        let isCurrent = true;
        const loading = loadResult();
        loading.then(loadedResult => isCurrent && setResult(loadedResult));
        return () => {
            isCurrent = false;
            setResult({});
            loading.then(({ file }) => file && dispatch(removeTemporaryFile(file))).catch(reportBackgroundError);
        };
    }, [storageKey, attemptCount, dispatch]);

    // A recycled list row renders once with the previous row's result.
    const { file, error = null } = result.storageKey === storageKey ? result : {};
    return { uri: file?.uri ?? null, error, retry: () => setAttemptCount(attemptCount + 1) };
}
