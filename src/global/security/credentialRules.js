import { getLocalPart } from '~/global/addresses';

export const MIN_USERNAME_LENGTH = 3;
export const MAX_USERNAME_LENGTH = 32;
export const MIN_PASSWORD_LENGTH = 10;

/** Accepts capitals, surrounding spaces and a whole address. */
export function normalizeUsername(text) {
    return getLocalPart(text).trim().toLowerCase();
}

/** Removes only the domain `mailDomain`, so that an address at another provider breaks the rule `characters`. */
export function normalizeNewUsername(text, mailDomain) {
    const normalizedText = text.trim().toLowerCase();
    return normalizedText.endsWith(`@${mailDomain}`) ? getLocalPart(normalizedText) : normalizedText;
}

/** Returns the rule that a normalized `username` breaks (`characters`, `length` or `dots`), or null. The server knows the reserved names. */
export function findBrokenUsernameRule(username) {
    if (/[^a-z0-9.]/.test(username)) {
        return 'characters';
    }
    if (username.length < MIN_USERNAME_LENGTH || username.length > MAX_USERNAME_LENGTH) {
        return 'length';
    }
    return username.split('.').includes('') ? 'dots' : null;
}

/** Counts code points, so that an emoji is one character. */
export function isPasswordLongEnough(password) {
    return [...password].length >= MIN_PASSWORD_LENGTH;
}
