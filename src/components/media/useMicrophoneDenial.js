import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reportBackgroundError } from '~/global/logger';
import { useConfirm } from '~/hooks/useConfirm';
import { useServices } from '~/hooks/useServices';

/** Returns whether the microphone permission is denied, and a function that explains the denial. */
export function useMicrophoneDenial() {
    const { t } = useTranslation('media');
    const { appState, audioRecorder, linking } = useServices();
    const confirm = useConfirm();
    const [isDenied, setIsDenied] = useState(false);

    useEffect(() => {
        function readPermission() {
            audioRecorder.getPermission().then(permission => setIsDenied(permission === 'denied'), reportBackgroundError);
        }
        readPermission();
        // The user can grant the permission in the system settings and return.
        return appState.subscribe(readPermission);
    }, [appState, audioRecorder]);

    async function handlePermissionDenial() {
        setIsDenied(true);
        const texts = { title: t('voice.denied.title'), message: t('voice.denied.message') };
        if (await confirm({ ...texts, confirmLabel: t('actions.openSettings'), isDestructive: false })) {
            await linking.openSettings();
        }
    }

    return { isDenied, handlePermissionDenial };
}
