import { useTranslation } from 'react-i18next';

import ActionSheet from '~/components/ActionSheet';

import { FOLDER_ICONS } from './folderIcons';

const RECEIVED_MAIL_FOLDERS = ['inbox', 'archive', 'spam', 'trash'];
const SENT_MAIL_FOLDERS = ['sent', 'archive', 'trash'];

export default function MoveSheet({ isVisible, currentFolder, isOutgoing, onSelect, onClose }) {
    const { t } = useTranslation('mail');
    const actions = (isOutgoing ? SENT_MAIL_FOLDERS : RECEIVED_MAIL_FOLDERS)
        .filter(folder => folder !== currentFolder)
        .map(folder => ({ icon: FOLDER_ICONS[folder], label: t(`folders.${folder}`), onPress: () => onSelect(folder) }));

    return <ActionSheet isVisible={isVisible} title={t('moveSheet.title')} actions={actions} onClose={onClose} />;
}
