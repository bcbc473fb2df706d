export const FOLDERS = ['inbox', 'sent', 'drafts', 'archive', 'spam', 'trash'];

/** Returns whether the server purges `folder` after 30 days. Deleting from such a folder is permanent. */
export function isPurgedFolder(folder) {
    return folder === 'trash' || folder === 'spam';
}

/** SQL condition: the row `other` is shown in the thread of the row `mail`. Trash and Spam join no other folder. */
export const SHOWN_IN_THREAD = `other.threadId = mail.threadId AND (
    other.folder = mail.folder OR (other.folder NOT IN ('trash', 'spam') AND mail.folder NOT IN ('trash', 'spam'))
)`;
