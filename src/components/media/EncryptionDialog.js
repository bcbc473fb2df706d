import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import Button from '~/components/Button';
import Dialog from '~/components/Dialog';
import ProgressBar from '~/components/ProgressBar';

export default function EncryptionDialog({ fileName, progress, onCancel }) {
    const { t } = useTranslation('media');

    return (
        <Portal>
            <Dialog
                isVisible
                onClose={onCancel}
                title={t('encryptingFile')}
                message={fileName}
                buttons={<Button variant="text" label={t('cancelTransfer.upload')} onPress={onCancel} />}
            >
                <ProgressBar progress={progress} label={t('encryptingFile')} />
            </Dialog>
        </Portal>
    );
}
