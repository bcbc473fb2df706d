import { useTranslation } from 'react-i18next';

import ActionSheet from '~/components/ActionSheet';
import { useSaveToVault } from '~/components/vault/useSaveToVault';
import { getSafeFileName } from '~/global/files/fileNames';
import { formatBytes } from '~/global/i18n/formatters';

/** The actions for a received file. `fileActions` is the result of `useFileActions`. */
export default function FileActionSheet({ file, fileActions, isVisible, onClose, onOpen }) {
    const { t } = useTranslation('files');
    const saveToVault = useSaveToVault();

    return (
        <ActionSheet
            isVisible={isVisible}
            onClose={onClose}
            title={getSafeFileName(file)}
            description={formatBytes(file.sizeBytes)}
            actions={[
                { icon: 'eye-outline', label: t('open'), onPress: onOpen },
                { icon: 'share-variant-outline', label: t('actions.share'), onPress: () => fileActions.shareFile(file) },
                { icon: 'tray-arrow-down', label: t('saveToPhone'), onPress: () => fileActions.saveFile(file) },
                { icon: 'safe-square-outline', label: t('saveToVault'), onPress: () => saveToVault(file) },
            ]}
        />
    );
}
