import fc from 'fast-check';

import { createCipher } from '~/global/crypto/cipher';

import { crypto } from '../../../../dev/fakes/crypto';
import {
    createInviteSecret,
    deriveInviteToken,
    formatInviteLink,
    isCompleteInviteLink,
    isInviteLink,
    parseInviteLink,
} from '../inviteLink';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };
const token = 'V1StGXR8_Z5jdHi6B-myT';
const secret = 'q3-Zt_7hWm0cXkP9aLrB2uYdNf5GsJvE8oTiC1xKwMA';
const link = `https://mail.example.org/join/${token}#${secret}`;

test('parses the link of any token and secret', () => {
    const property = fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), bytes => {
        const cipher = { ...createCipher(crypto), createKey: () => bytes };
        const randomSecret = createInviteSecret(cipher);
        const invite = { token: deriveInviteToken(cipher, randomSecret), secret: randomSecret };

        expect(parseInviteLink(formatInviteLink({ publicUrl: 'https://example.org', ...invite }))).toEqual(invite);
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
    ['the app scheme', `letterlock://join/${token}#${secret}`],
    ['surrounding text', `Join us: ${link}. See you!`],
    ['a port and a path prefix', `http://127.0.0.1:8000/api/join/${token}#${secret}`],
    ['a query string added in transit', link.replace('#', '?ref=chat#')],
])('parses a link with %s', (description, text) => {
    expect(parseInviteLink(text)).toEqual({ token, secret });
});

test('rejects every truncation of a link as malformed', () => {
    const property = fc.property(fc.nat(link.length - 1), length => {
        expect(() => parseInviteLink(link.slice(0, length))).toThrow(expect.objectContaining({ code: 'invite_malformed' }));
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test('recognizes a link without its secret as an invite link', () => {
    expect(isInviteLink(link.split('#')[0])).toBe(true);
});

test('does not recognize another web address as an invite link', () => {
    expect(isInviteLink('https://example.org/menu')).toBe(false);
});

test.each([
    [link, true],
    ['https://meet.example.org/join/1234567890', false],
])('reports whether %s is a complete invite link', (text, expectedResult) => {
    expect(isCompleteInviteLink(text)).toBe(expectedResult);
});
