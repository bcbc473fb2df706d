import { AppError } from '~/global/errors';

const TOKEN_LENGTH = 21;
// Matches inside surrounding text, because people paste a link together with the message that carried it.
const INVITE_LINK_PATTERN = /(?:letterlock:\/|https?:\/\/[^\s#?]+?)\/join\/([\w-]{21})(?:\?[^\s#]*)?#([\w-]{43})(?![\w-])/i;

function encodeBase64Url(cipher, bytes) {
    return cipher.encodeBase64(bytes).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Returns 32 random bytes as 43 URL-safe characters. */
export function createInviteSecret(cipher) {
    return encodeBase64Url(cipher, cipher.createKey());
}

function deriveFromSecret(cipher, secret, label) {
    return cipher.deriveKey(cipher.decodeBase64(`${secret.replaceAll('-', '+').replaceAll('_', '/')}=`), label);
}

/** Derives the key under which an invite stores the group key. */
export function deriveInviteKey(cipher, secret) {
    return deriveFromSecret(cipher, secret, 'invite-key');
}

/** Derives the bytes that prove to the server that a joiner has `secret`. */
export function deriveInviteVerifier(cipher, secret) {
    return deriveFromSecret(cipher, secret, 'invite-verifier');
}

/** The token is a hash of the verifier, so whoever reads it on the server cannot join with it. */
export function deriveInviteToken(cipher, secret) {
    return encodeBase64Url(cipher, cipher.hashSha256(deriveInviteVerifier(cipher, secret))).slice(0, TOKEN_LENGTH);
}

/** The secret is the URL fragment, which browsers do not send to the server. */
export function formatInviteLink({ publicUrl, token, secret }) {
    return `${publicUrl.replace(/\/$/, '')}/join/${token}#${secret}`;
}

/** True for an incomplete invite link too, so that the join screen can explain what is wrong with it. */
export function isInviteLink(text) {
    return /(?:letterlock:\/|https?:\/\/\S+)\/join\//i.test(text);
}

/** Unlike `isInviteLink`, false for another site's address that has `/join/` in its path. */
export function isCompleteInviteLink(text) {
    return INVITE_LINK_PATTERN.test(text);
}

export function parseInviteLink(text) {
    const match = INVITE_LINK_PATTERN.exec(text);
    if (!match) {
        throw new AppError('invite_malformed', 'text contains no invite link with a token and a secret');
    }
    return { token: match[1], secret: match[2] };
}
