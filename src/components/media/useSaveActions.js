import { useTranslation } from 'react-i18next';

import { useFileActions } from '~/components/files/useFileActions';
import { useSaveToVault } from '~/components/vault/useSaveToVault';
import { canSaveFiles } from '~/global/chat/permissions';

import { useMediaStatus } from './useMediaStatus';
import { useMediaTransfer } from './useMediaTransfer';

/** Returns the menu actions that share or save the file of `message`. An album's photos have them in the viewer. */
export function useSaveActions(message) {
    const { t } = useTranslation('files');
    const { shareFile, saveFile } = useFileActions();
    const saveToVault = useSaveToVault();
    const status = useMediaStatus(message);
    const { download } = useMediaTransfer(message, status);

    function createAction(icon, label, exportFile) {
        return { icon, label, onPress: async () => (await download()) && exportFile(message.files[0]) };
    }

    if (message.files.length !== 1 || status.isUnavailable || !canSaveFiles(message)) {
        return [];
    }
    return [
        createAction('share-variant-outline', t('actions.share'), shareFile),
        createAction('tray-arrow-down', t('saveToPhone'), saveFile),
        createAction('safe-square-outline', t('saveToVault'), saveToVault),
    ];
}
