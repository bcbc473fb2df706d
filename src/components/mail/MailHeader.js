import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Header from '~/components/Header';
import OptionSheet from '~/components/OptionSheet';
import { FOLDERS } from '~/global/mail/folders';
import { useDisclosure } from '~/hooks/useDisclosure';

import { FOLDER_ICONS } from './folderIcons';

/** Also lists every folder in a sheet, because the tabs of Spam and Trash start off screen. */
export default function MailHeader({ folder, onFolderChange }) {
    const { t } = useTranslation('mail');
    const navigation = useNavigation();
    const folderSheet = useDisclosure();
    const actions = [
        { icon: 'folder-outline', label: t('allFolders'), onPress: folderSheet.open },
        { icon: 'magnify', label: t('search.placeholder'), onPress: () => navigation.navigate('MailSearch') },
    ];

    return (
        <>
            <Header leading="menu" title={t('title')} actions={actions} />
            <OptionSheet
                isVisible={folderSheet.isVisible}
                title={t('allFolders')}
                options={FOLDERS.map(value => ({ value, label: t(`folders.${value}`), icon: FOLDER_ICONS[value] }))}
                value={folder}
                onChange={onFolderChange}
                onClose={folderSheet.close}
            />
        </>
    );
}
