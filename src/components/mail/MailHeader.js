import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Header from '~/components/Header';
import OptionSheet from '~/components/OptionSheet';
import { FOLDERS } from '~/global/mail/folders';
import { useDisclosure } from '~/hooks/useDisclosure';
import { useCountUnreadMailQuery } from '~/store/queries/mail';

import { FOLDER_ICONS } from './folderIcons';

// A search filter, which the sheet lists beside the folders.
const STARRED_FILTER = 'starred';

/** Also lists every folder in a sheet, because the tabs of Spam and Trash start off screen. */
export default function MailHeader({ folder, aliasId, onFolderChange }) {
    const { t } = useTranslation('mail');
    const navigation = useNavigation();
    const folderSheet = useDisclosure();
    const { data: unreadCounts = {} } = useCountUnreadMailQuery(aliasId);
    const options = [
        ...FOLDERS.map(value => ({
            value,
            label: t(`folders.${value}`),
            description: unreadCounts[value] ? t('unreadCount', { count: unreadCounts[value] }) : undefined,
            icon: FOLDER_ICONS[value],
        })),
        { value: STARRED_FILTER, label: t('search.filters.starred'), icon: 'star-outline' },
    ];
    const actions = [
        { icon: 'folder-outline', label: t('allFolders'), onPress: folderSheet.open },
        { icon: 'magnify', label: t('search.placeholder'), onPress: () => navigation.navigate('MailSearch') },
    ];

    function selectOption(value) {
        if (value === STARRED_FILTER) {
            navigation.navigate('MailSearch', { filter: STARRED_FILTER });
        } else {
            onFolderChange(value);
        }
    }

    return (
        <>
            <Header leading="menu" title={t('title')} actions={actions} />
            <OptionSheet
                isVisible={folderSheet.isVisible}
                title={t('allFolders')}
                options={options}
                value={folder}
                onChange={selectOption}
                onClose={folderSheet.close}
            />
        </>
    );
}
