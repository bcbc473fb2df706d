import fc from 'fast-check';

import { parseTypedAddress } from '../typedAddress';

const MAIL_DOMAIN = 'letterlock.test';

test.each([
    [' Mara.O ', 'mara.o@letterlock.test'],
    ['@mara.o', 'mara.o@letterlock.test'],
    ['MARA.O+books@Letterlock.test', 'mara.o@letterlock.test'],
    ['Inês Duarte <ines+club@example.org>', 'ines+club@example.org'],
])('parses %j as %s', (text, expectedAddress) => {
    expect(parseTypedAddress(text, MAIL_DOMAIN)).toBe(expectedAddress);
});

test.each(['', 'ab', 'Mara Okafor', 'mara@', '+tag@letterlock.test', 'a@example.org, b@example.org'])(
    'finds no single address in %j',
    text => {
        expect(parseTypedAddress(text, MAIL_DOMAIN)).toBeNull();
    },
);

test('returns null or one lower-case address for any text', () => {
    const unit = fc.constantFrom('Ab', 'c1', '@', '.', '+', ' ', '<', '>', ',', `@${MAIL_DOMAIN}`);
    const property = fc.property(fc.string({ unit }), text => {
        expect(String(parseTypedAddress(text, MAIL_DOMAIN))).toMatch(/^(null|[^@\sA-Z]+@[^@\sA-Z]+)$/);
    });

    fc.assert(property, { seed: 5, numRuns: 500 });
});
