import { FOLDER_ICONS } from './folderIcons';

/** Returns the `{icon, label, folder}` of the move that a header offers for mail in `folders`. */
export function getPrimaryMove(t, { folders, isOutgoing }) {
    if (folders.includes('inbox') || folders.includes('sent')) {
        return { icon: FOLDER_ICONS.archive, label: t('mail:mailActions.archive'), folder: 'archive' };
    }
    if (isOutgoing) {
        return { icon: 'inbox-arrow-up-outline', label: t('mail:mailActions.moveToSent'), folder: 'sent' };
    }
    const isSpam = folders.every(folder => folder === 'spam');
    return {
        icon: 'inbox-arrow-down-outline',
        label: isSpam ? t('mail:mailActions.notSpam') : t('mail:mailActions.moveToInbox'),
        folder: 'inbox',
    };
}
