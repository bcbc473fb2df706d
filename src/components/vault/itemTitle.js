import { MAX_TITLE_LENGTH } from '~/global/vault/noteEditor';

/** A note without a title is named after its first line. */
export function getItemTitle(t, { type, title, text = '' }) {
    if (type === 'unreadable') {
        return t('item.unreadableTitle');
    }
    return title.trim() || text.trim().slice(0, MAX_TITLE_LENGTH).split('\n')[0] || t('item.untitled');
}
