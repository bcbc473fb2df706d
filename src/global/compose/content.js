import { convertHtmlToText } from '~/global/html/plainText';

import { listAttachments } from './draft';
import { convertEditorHtmlToMailHtml, convertTextToEditorHtml } from './editorHtml';
import { deduplicateRecipients } from './recipients';

/** Returns the signature that `draft` is sent with. Mail from an alias never has one. */
export function getDraftSignature({ alias, includesSignature }, preferences) {
    return !alias && includesSignature ? preferences.signature.trim() : '';
}

function buildAttachment({ fileName, contentType, contentId = null, sizeBytes, storageKey, fileKey, ciphertextSha256 }) {
    return { fileName, contentType, contentId, sizeBytes, storageKey, fileKey, ciphertextSha256 };
}

/** Builds the content JSON that the sender signs. It holds no Bcc recipient and, from an alias, nothing of the account. */
export function buildMailContent(draft, { mainAddress, preferences, messageId, sentAt, plaintextCopySent }) {
    const bodyHtml = convertEditorHtmlToMailHtml(draft.bodyHtml);
    const signature = getDraftSignature(draft, preferences);
    const htmlParts = [bodyHtml, convertEditorHtmlToMailHtml(convertTextToEditorHtml(signature)), draft.quote?.html];
    const textParts = [convertHtmlToText(bodyHtml, { includeLinkUrls: true }), signature, draft.quote?.text];

    return {
        from: draft.alias
            ? { name: '', address: draft.alias.address }
            : { name: preferences.displayName, address: mainAddress },
        to: deduplicateRecipients(draft.to),
        cc: deduplicateRecipients(draft.cc),
        replyTo: [],
        subject: draft.subject.replace(/\s+/g, ' ').trim(),
        sentAt: sentAt.toISOString(),
        messageId,
        inReplyTo: draft.inReplyTo,
        references: draft.references,
        text: textParts.filter(Boolean).join('\n\n'),
        html: htmlParts.filter(Boolean).join('<br />'),
        attachments: listAttachments(draft).map(buildAttachment),
        plaintextCopySent,
    };
}
