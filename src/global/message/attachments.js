import { getFileKind } from '~/global/files/fileKinds';
import { MAX_DATA_URI_BYTES } from '~/global/files/limits';
import { findReferencedContentIds } from '~/global/html/images';

// Smaller inline images are mostly logos and signatures.
const MIN_LISTED_IMAGE_BYTES = 64 * 2 ** 10;

/**
 * Returns the `inlineImages` that the HTML body refers to, and the `files` to list below it. A large inline image is in
 * both, because phones send photos inline and only a listed file can be saved or shared.
 */
export function splitAttachments({ html, attachments = [] }) {
    const referencedIds = findReferencedContentIds(html ?? '');
    const isInline = file => referencedIds.has(file.contentId);
    const isListed = file => !isInline(file) || getFileKind(file) !== 'image' || file.sizeBytes >= MIN_LISTED_IMAGE_BYTES;
    return {
        inlineImages: attachments.filter(file => isInline(file) && file.sizeBytes <= MAX_DATA_URI_BYTES),
        files: attachments.filter(isListed),
    };
}
