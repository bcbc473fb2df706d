import { AppError } from '~/global/errors';

import { listAttachments } from './draft';
import { formatRecipient, isValidAddress, listRecipients } from './recipients';

export const MAX_ATTACHMENT_BYTES = 25 * 2 ** 20;
export const MAX_RECIPIENT_COUNT = 100;
export const MAX_SUBJECT_LENGTH = 998;

export function getTotalBytes(files) {
    return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

/** Throws the AppError that explains why the server would refuse `draft`. */
export function validateDraft(draft) {
    const recipients = listRecipients(draft);
    if (recipients.length === 0) {
        throw new AppError('no_recipients', 'Draft has no recipient');
    }
    const invalidRecipient = recipients.find(({ address }) => !isValidAddress(address));
    if (invalidRecipient) {
        throw new AppError('invalid_recipient', 'Draft has a malformed address', { address: invalidRecipient.address });
    }
    if (recipients.length > MAX_RECIPIENT_COUNT) {
        throw new AppError('too_many_recipients', `Draft has ${recipients.length} recipients`, {
            limit: MAX_RECIPIENT_COUNT,
        });
    }
    if (draft.subject.length > MAX_SUBJECT_LENGTH) {
        throw new AppError('subject_too_long', `Subject has ${draft.subject.length} characters`, {
            limit: MAX_SUBJECT_LENGTH,
        });
    }
    if (getTotalBytes(listAttachments(draft)) > MAX_ATTACHMENT_BYTES) {
        throw new AppError('attachments_too_large', `Attachments exceed ${MAX_ATTACHMENT_BYTES} bytes`);
    }
}

/** Returns the part of an alias's draft that holds `mainAddress`: `recipients`, `text`, `quote`, or null. */
export function findMainAddressLeak(draft, mainAddress) {
    if (!draft.alias) {
        return null;
    }
    // Usernames and domains hold no other character that is special in a pattern.
    const [username, domain] = mainAddress.replaceAll('.', '\\.').split('@');
    const pattern = new RegExp(`(?<![a-z0-9]\\.?)${username}(\\+[^\\s@]{0,64})?(@|%40)${domain}`, 'i');
    const textsByPart = {
        recipients: listRecipients(draft).map(formatRecipient),
        text: [
            draft.subject,
            draft.bodyHtml,
            draft.bodyHtml.replace(/<\/?[biu]>/g, ''),
            ...listAttachments(draft).map(attachment => attachment.fileName),
        ],
        quote: draft.quote ? [draft.quote.text, draft.quote.html] : [],
    };
    return Object.keys(textsByPart).find(part => textsByPart[part].some(text => pattern.test(text))) ?? null;
}
