import { postMail } from '~/global/api/compose';
import { AppError } from '~/global/errors';
import { createKeyChangedError } from '~/global/trust/keyPins';

import { getMissingAttachments, releaseAttachments, uploadAttachment } from './attachments';
import { pinDraftId } from './draftRequests';
import { discardReplaceableSaves } from './drafts';
import { lookUpRecipients } from './recipientLookup';
import { removeContactNames } from './recipientNames';
import { deduplicateRecipients, listAddresses, listRecipients } from './recipients';

const ACCEPTED_STATUSES = ['delivered', 'queued'];

export function listRefusedResults(results) {
    return results.filter(result => !ACCEPTED_STATUSES.includes(result.status));
}

/** Returns `{address, keys}` for each internal recipient that exists. The server reports the others as unknown. */
async function fetchTrustedRecipients(session, draft) {
    const recipients = (await lookUpRecipients(session, listAddresses(listRecipients(draft)))).filter(({ keys }) => keys);
    const untrustedKeys = recipients.map(({ keys }) => keys).filter(keys => !keys.isTrusted);
    if (untrustedKeys.length > 0) {
        throw createKeyChangedError(listAddresses(untrustedKeys));
    }
    return recipients;
}

async function buildSendRequest(session, { draft, content, envelopeId, sessionKey }) {
    const { cipher, keyring } = session;
    const identity = draft.alias ? keyring.getAliasIdentity(draft.alias.id) : keyring.identity;
    const key = cipher.decodeBase64(sessionKey);
    const wrapSessionKey = publicKey => cipher.wrapKey({ publicKey, purpose: 'mail', id: envelopeId, key });
    const bcc = deduplicateRecipients(draft.bcc);

    const recipientKeys = [];
    for (const { address, keys } of await fetchTrustedRecipients(session, draft)) {
        recipientKeys.push({ address, encSessionKey: await wrapSessionKey(keys.publicKey) });
    }
    return {
        envelopeId,
        fromAddr: content.from.address,
        toAddrs: listAddresses(content.to),
        ccAddrs: listAddresses(content.cc),
        bccAddrs: listAddresses(bcc),
        subject: content.subject,
        encBody: cipher.sealEnvelope({ purpose: 'mail', content, identity, envelopeId, sessionKey: key }).encBody,
        encSessionKey: await wrapSessionKey(identity.publicKey),
        encBcc:
            bcc.length > 0
                ? cipher.sealJson({ key: keyring.metadataKey, purpose: 'mail-bcc', id: envelopeId, content: bcc })
                : null,
        recipientKeys,
        sessionKey: content.plaintextCopySent ? sessionKey : null,
        attachments: content.attachments.map(({ storageKey, fileName }) => ({
            storageKey,
            encName: cipher.sealJson({ key, purpose: 'attachment-name', id: storageKey, content: fileName }),
        })),
    };
}

async function postMailWithAttachments(session, request, attachments, signal) {
    try {
        return await postMail(session.api, request, signal);
    } catch (error) {
        if (error.code !== 'media_not_found') {
            throw error;
        }
        for (const attachment of getMissingAttachments(attachments, error)) {
            await uploadAttachment(session, attachment, signal);
        }
        return postMail(session.api, request, signal);
    }
}

/** Sends a SEND_MAIL entry. If only some recipients accept it, the entry stays in the outbox as `recipients_refused`. */
export async function sendMailEntry(session, entry, { signal, savePayload }) {
    const { handle } = entry.payload;
    const content = await removeContactNames(session, entry.payload.content);
    const draftId = await pinDraftId(session, entry, savePayload);
    const request = { id: entry.id, draftId, ...(await buildSendRequest(session, { ...entry.payload, content })) };
    const { results } = await postMailWithAttachments(session, request, content.attachments, signal);

    await releaseAttachments(session, content.attachments);
    if (handle) {
        await discardReplaceableSaves(session, handle);
    }
    await session.sync.fetchChanges();

    const refusedResults = listRefusedResults(results);
    if (refusedResults.length > 0) {
        const message = `${refusedResults.length} of ${results.length} recipients refused the mail`;
        throw new AppError('recipients_refused', message, { results });
    }
}
