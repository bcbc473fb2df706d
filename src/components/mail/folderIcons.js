export const FOLDER_ICONS = {
    inbox: 'inbox-outline',
    sent: 'send-outline',
    drafts: 'file-edit-outline',
    archive: 'archive-outline',
    spam: 'alert-octagon-outline',
    trash: 'trash-can-outline',
};
