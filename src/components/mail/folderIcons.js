export const FOLDER_ICONS = {
    inbox: 'inbox-outline',
    sent: 'send-outline',
    archive: 'archive-outline',
    spam: 'alert-octagon-outline',
    trash: 'trash-can-outline',
};
