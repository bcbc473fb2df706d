import { getContentType } from './fileNames';

const CONTENT_TYPE_PATTERNS = {
    // SVG is excluded because a renderer can fetch the remote resources that it refers to.
    image: /^image\/(jpe?g|png|gif|webp|heic|heif|avif|bmp)\b/i,
    video: /^video\//i,
    audio: /^audio\//i,
    archive: /zip|x-tar|x-7z|rar\b/i,
    spreadsheet: /spreadsheet|ms-excel|\/csv/i,
    calendar: /^text\/calendar/i,
};

/** @returns {'image' | 'video' | 'audio' | 'archive' | 'spreadsheet' | 'calendar' | 'document'} */
export function getFileKind(file) {
    const contentType = getContentType(file);
    return Object.keys(CONTENT_TYPE_PATTERNS).find(kind => CONTENT_TYPE_PATTERNS[kind].test(contentType)) ?? 'document';
}

/** Returns false for a file that only another app can open. */
export function hasInAppViewer(file) {
    return ['image', 'video', 'audio'].includes(getFileKind(file));
}
