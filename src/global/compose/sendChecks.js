import { getPlanStatus } from '~/global/account/planStatus';
import { getDomain, getLocalPart, isValidAddress } from '~/global/addresses';
import { getAliases } from '~/global/aliases/aliases';
import { AppError } from '~/global/errors';

import { listAttachments } from './draft';
import { formatRecipient, listRecipients } from './recipients';

export const MAX_ATTACHMENT_BYTES = 25 * 2 ** 20;
export const MAX_SUBJECT_LENGTH = 998;

const MAX_ATTACHMENT_COUNT = 100;
const MAX_RECIPIENT_COUNT = 100;
const ERROR_CODES_BY_PLAN_WARNING = { expired: 'subscription_needed', full: 'storage_full' };

export function isPlanError(error) {
    return Object.values(ERROR_CODES_BY_PLAN_WARNING).includes(error.code);
}

export function canPlanSend({ warning }) {
    return !(warning in ERROR_CODES_BY_PLAN_WARNING);
}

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
    const attachments = listAttachments(draft);
    if (attachments.length > MAX_ATTACHMENT_COUNT) {
        throw new AppError('too_many_attachments', `Draft has ${attachments.length} attachments`, {
            limit: MAX_ATTACHMENT_COUNT,
        });
    }
    if (getTotalBytes(attachments) > MAX_ATTACHMENT_BYTES) {
        throw new AppError('attachments_too_large', `Attachments exceed ${MAX_ATTACHMENT_BYTES} bytes`);
    }
}

export function isAliasActive(aliases, { id }) {
    return aliases.some(alias => alias.id === id && alias.state === 'active');
}

/** Throws if the plan or the alias, as this device knows them, cannot send `draft`. The server checks both again. */
export async function validateSender(session, draft) {
    const { warning } = getPlanStatus(await session.cache.get('account'), Date.now());
    if (!canPlanSend({ warning })) {
        throw new AppError(ERROR_CODES_BY_PLAN_WARNING[warning], `Plan is ${warning}`);
    }
    if (draft.alias && !isAliasActive(await getAliases(session), draft.alias)) {
        throw new AppError('sender_not_allowed', `Alias ${draft.alias.id} is disabled or deleted`);
    }
}

/** Matches `address` in any letter case, also with a tag or a percent-encoded `@`. */
function buildAddressPattern(address) {
    // The dot is the only pattern metacharacter that a username or domain can contain.
    const escapedAddress = address.replaceAll('.', '\\.');
    const localPart = `(?<![a-z0-9]\\.?)${getLocalPart(escapedAddress)}(\\+[^\\s@]{0,64})?`;
    return new RegExp(`${localPart}(@|%40)${getDomain(escapedAddress)}`, 'i');
}

/** Returns the part of an alias's draft that holds `mainAddress`: `recipients`, `text`, `quote`, or null. */
export function findMainAddressLeak(draft, mainAddress) {
    if (!draft.alias) {
        return null;
    }
    const pattern = buildAddressPattern(mainAddress);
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
