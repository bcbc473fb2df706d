import { getMailboxAddress, isValidAddress } from '~/global/addresses';
import { CryptoError, SignatureError } from '~/global/crypto/errors';

import { normalizeMailContent } from './content';

export function isOutgoingMail(entity) {
    return entity.deliveredTo === null;
}

function getProtection(entity, content) {
    if (entity.origin === 'external') {
        return 'encryptedOnArrival';
    }
    return content.plaintextCopySent ? 'standard' : 'endToEnd';
}

async function openInboundContent({ cipher, keyring }, entity) {
    const { content } = await cipher.openEnvelope({ ...entity, purpose: 'inbound-mail', identity: keyring.identity });
    return normalizeMailContent(content, entity);
}

async function openSignedContent({ cipher, keyring }, entity) {
    const identity = entity.aliasId ? keyring.getAliasIdentity(entity.aliasId) : keyring.identity;
    const signingPublicKey = isOutgoingMail(entity) ? identity.signingPublicKey : entity.senderSigningPublicKey;
    const envelope = await cipher.openEnvelope({ ...entity, purpose: 'mail', identity, signingPublicKey });
    const content = normalizeMailContent(envelope.content, entity);
    if (content.from.address !== entity.fromAddr) {
        throw new SignatureError(`Signed sender of mail ${entity.id} differs from its fromAddr`);
    }
    // Pins are stored by address, so another spelling of a pinned address would get a new pin without a warning.
    if (!isValidAddress(entity.fromAddr) || entity.fromAddr !== getMailboxAddress(entity.fromAddr)) {
        throw new SignatureError(`fromAddr of mail ${entity.id} is not a lower-case address without a tag`);
    }
    return content;
}

function openBcc({ cipher, keyring }, { envelopeId, encBcc }) {
    return encBcc ? cipher.openJson({ key: keyring.metadataKey, purpose: 'mail-bcc', id: envelopeId, record: encBcc }) : [];
}

/**
 * Decrypts and verifies the mail `entity` into `{content, bcc, protection}`. If that fails, `protection` is `unreadable`
 * and `content` holds only the server's metadata.
 */
export async function openMail(session, entity) {
    // The gateway does not sign, so mail that the server presents as the account's own must be signed whatever its origin.
    const isInbound = entity.origin === 'external' && !isOutgoingMail(entity);
    try {
        const content = await (isInbound ? openInboundContent : openSignedContent)(session, entity);
        return { content, bcc: openBcc(session, entity), protection: getProtection(entity, content) };
    } catch (error) {
        if (!(error instanceof CryptoError)) {
            throw error;
        }
        const metadata = {
            from: { address: entity.fromAddr },
            to: entity.toAddrs.map(address => ({ address })),
            subject: entity.subject,
        };
        return { content: normalizeMailContent(metadata, entity), bcc: [], protection: 'unreadable' };
    }
}
