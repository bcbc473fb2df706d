import { AppError } from '~/global/errors';

const TOKEN_LENGTH = 21;
// Matches inside surrounding text, because people paste a link together with the message that carried it.
const INVITE_LINK_PATTERN = /(?:letterlock:\/|https?:\/\/[^\s#?]+?)\/join\/([\w-]{21})(?:\?[^\s#]*)?#([\w-]{43})(?![\w-])/i;

function encodeBase64Url(cipher, bytes) {
    return cipher.encodeBase64(bytes).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export function createInviteToken(cipher) {
    return encodeBase64Url(cipher, cipher.createKey()).slice(0, TOKEN_LENGTH);
}

/** Returns 32 random bytes as 43 URL-safe characters. */
export function createInviteSecret(cipher) {
    return encodeBase64Url(cipher, cipher.createKey());
}

/** Derives the key under which an invite stores the group key. */
export function deriveInviteKey(cipher, secret) {
    const secretBytes = cipher.decodeBase64(`${secret.replaceAll('-', '+').replaceAll('_', '/')}=`);
    return cipher.deriveKey(secretBytes, 'invite-key');
}

/** The secret is the URL fragment, which browsers do not send to the server. */
export function formatInviteLink({ publicUrl, token, secret }) {
    return `${publicUrl.replace(/\/$/, '')}/join/${token}#${secret}`;
}

/** True for an incomplete invite link too, so that the join screen can explain what is wrong with it. */
export function isInviteLink(text) {
    return /(?:letterlock:\/|https?:\/\/\S+)\/join\//i.test(text);
}

export function parseInviteLink(text) {
    const match = INVITE_LINK_PATTERN.exec(text);
    if (!match) {
        throw new AppError('invite_malformed', 'text contains no invite link with a token and a secret');
    }
    return { token: match[1], secret: match[2] };
}
