import { getFileKind } from '~/global/files/fileKinds';

const ICONS_BY_KIND = {
    image: 'image-outline',
    video: 'movie-open-outline',
    audio: 'music-note-outline',
    archive: 'folder-zip-outline',
    spreadsheet: 'file-table-outline',
    calendar: 'calendar-outline',
    document: 'file-document-outline',
};

export function getFileIcon(file) {
    return ICONS_BY_KIND[getFileKind(file)];
}
