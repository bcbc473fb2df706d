import { useTranslation } from 'react-i18next';

import { useSaveToVault } from '~/components/vault/useSaveToVault';

/** Returns Share and the save actions as `{icon, label, exportFile(reference)}`. `fileActions` is from `useFileActions`. */
export function useExportActions(fileActions, { canSaveToVault = true } = {}) {
    const { t } = useTranslation('files');
    const saveToVault = useSaveToVault();

    return [
        { icon: 'share-variant-outline', label: t('actions.share'), exportFile: fileActions.shareFile },
        { icon: 'tray-arrow-down', label: t('saveToPhone'), exportFile: fileActions.saveFile },
        canSaveToVault && { icon: 'safe-square-outline', label: t('saveToVault'), exportFile: saveToVault },
    ].filter(Boolean);
}
