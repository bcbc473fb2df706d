import { isInternalAddress, removeAddressTag } from '~/global/addresses';
import { getAliases } from '~/global/aliases/aliases';
import { AppError } from '~/global/errors';
import { getPreferences } from '~/global/records/preferences';

import { buildMailContent } from './content';
import { createDraft } from './draft';
import { getDraftQueue, SEND_MAIL } from './drafts';
import { parseMailto } from './mailto';
import { listRecipients } from './recipients';
import { validateDraft } from './sendChecks';

const DEFAULT_UNSUBSCRIBE_SUBJECT = 'Unsubscribe';

/**
 * Queues a mail and resolves to the id of its outbox entry, which is also the id of its Sent row.
 *
 * @param fields Fields of a Draft, as `createDraft` takes them.
 * @param options.handle The saved draft that the send deletes.
 */
export async function sendMail(session, fields, { handle = null, delayMs = 0, sentAt = new Date() } = {}) {
    const { cipher } = session;
    const draft = createDraft(fields);
    validateDraft(draft);
    const envelopeId = cipher.createId();
    const content = buildMailContent(draft, {
        mainAddress: session.address,
        preferences: await getPreferences(session),
        messageId: `${envelopeId}@${session.mailDomain}`,
        sentAt,
        plaintextCopySent: listRecipients(draft).some(({ address }) => !isInternalAddress(session, address)),
    });
    return session.outbox.enqueue({
        type: SEND_MAIL,
        queue: handle ? getDraftQueue(handle) : SEND_MAIL,
        delayMs,
        payload: { draft, handle, content, envelopeId, sessionKey: cipher.encodeBase64(cipher.createKey()) },
    });
}

/** Queues the request that a `List-Unsubscribe` mailto link describes, from the address that received the list's mail. */
export async function sendMailto(session, { mailto, fromAddress }) {
    const { to, subject, text } = parseMailto(mailto);
    const address = removeAddressTag(fromAddress);
    const alias = (await getAliases(session)).find(candidate => candidate.address === address);
    if (address !== session.address && alias?.state !== 'active') {
        throw new AppError('sender_not_allowed', 'fromAddress is neither the main address nor an active alias');
    }
    return sendMail(session, {
        alias: alias ? { id: alias.id, address } : null,
        to,
        subject: subject || DEFAULT_UNSUBSCRIBE_SUBJECT,
        text,
        includesSignature: false,
    });
}
