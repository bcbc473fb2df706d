import { useTranslation } from 'react-i18next';

import ActionSheet from '~/components/ActionSheet';
import { getSafeFileName } from '~/global/files/fileNames';
import { formatBytes } from '~/global/i18n/formatters';

import { useExportActions } from './useExportActions';

/** The actions for a received file. `fileActions` is the result of `useFileActions`. */
export default function FileActionSheet({ file, fileActions, isVisible, onClose, onOpen }) {
    const { t } = useTranslation('files');
    const exportActions = useExportActions(fileActions);

    return (
        <ActionSheet
            isVisible={isVisible}
            onClose={onClose}
            title={getSafeFileName(file)}
            description={formatBytes(file.sizeBytes)}
            actions={[
                { icon: 'eye-outline', label: t('open'), onPress: onOpen },
                ...exportActions.map(({ icon, label, exportFile }) => ({ icon, label, onPress: () => exportFile(file) })),
            ]}
        />
    );
}
