import { openVerified } from './content';

// An edit or a reaction is a revision: a signed record under the session key of its message's `row`.

/** The clock orders revisions from different devices, and the increment covers a clock that was set back. */
export function getNextRevisionNumber(revisionNumber) {
    return Math.max(Date.now(), revisionNumber + 1);
}

export function sealRevision({ cipher, keyring, address }, row, { purpose, fields }) {
    return cipher.sealSignedJson({
        key: cipher.decodeBase64(row.sessionKey),
        purpose,
        id: row.id,
        content: { conversationId: row.conversationId, messageId: row.id, authorAddress: address, ...fields },
        identity: keyring.identity,
    });
}

/** Returns the content of `record`, or null unless it was signed for this message, author and revision number. */
export async function openRevision({ cipher }, row, { purpose, record, signingPublicKey, authorAddress, revisionNumber }) {
    const key = cipher.decodeBase64(row.sessionKey);
    const revision = await openVerified(
        () => ({ content: cipher.openSignedJson({ key, purpose, id: row.id, record, signingPublicKey }) }),
        { conversationId: row.conversationId, messageId: row.id, authorAddress, revisionNumber },
    );
    return revision?.content ?? null;
}
