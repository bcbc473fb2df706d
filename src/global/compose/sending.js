import { getPreferences } from '~/global/records/preferences';
import { isInternalAddress } from '~/global/trust/keyPins';

import { buildMailContent } from './content';
import { createDraft } from './draft';
import { getDraftQueue, SEND_MAIL } from './drafts';
import { listRecipients } from './recipients';
import { validateDraft } from './sendChecks';

export const UNDO_SEND_DELAY_MS = 5000;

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

/** Cancels a send that the server cannot have received. Resolves to whether it was in time. */
export function undoSend(session, entryId) {
    return session.outbox.cancel(entryId);
}
