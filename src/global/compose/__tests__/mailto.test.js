import fc from 'fast-check';

import { formatMailto, parseMailto } from '../mailto';

const PROPERTY_OPTIONS = { seed: 6068, numRuns: 200 };

test('reads recipients, subject and body', () => {
    const fields = parseMailto(
        'MAILTO:a@example.com,b@example.com?CC=c@example.com&bcc=d@example.com&subject=Hi%20there&body=One%0D%0ATwo',
    );

    expect(fields).toEqual({
        to: [
            { name: '', address: 'a@example.com' },
            { name: '', address: 'b@example.com' },
        ],
        cc: [{ name: '', address: 'c@example.com' }],
        bcc: [{ name: '', address: 'd@example.com' }],
        subject: 'Hi there',
        text: 'One\nTwo',
    });
});

test('keeps a plus sign literal', () => {
    expect(parseMailto('mailto:list+leave@example.com?subject=C++')).toMatchObject({
        to: [{ address: 'list+leave@example.com' }],
        subject: 'C++',
    });
});

test('replaces line breaks in the subject', () => {
    expect(parseMailto('mailto:?subject=Hi%0D%0ABcc:%20x@example.com').subject).toBe('Hi Bcc: x@example.com');
});

test('returns null for another scheme', () => {
    expect(parseMailto('https://example.com')).toBeNull();
});

test('decodes any encoded body', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), text => {
        expect(parseMailto(`mailto:?body=${encodeURIComponent(text)}`).text).toBe(text);
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test('returns fields for any malformed link', () => {
    const property = fc.property(fc.string({ unit: fc.constantFrom('%', '%E0', '?', '&', '=', 'to', 'a@b', '#') }), text => {
        expect(parseMailto(`mailto:${text}`).to).toBeInstanceOf(Array);
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test('formatMailto escapes the delimiters in its arguments', () => {
    const link = formatMailto('a?b+c@example.com', { subject: 'Q&A #1', body: '100%\nsure' });

    expect(parseMailto(link)).toMatchObject({
        to: [{ address: 'a?b+c@example.com' }],
        subject: 'Q&A #1',
        text: '100%\nsure',
    });
});
