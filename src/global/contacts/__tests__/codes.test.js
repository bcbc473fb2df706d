import fc from 'fast-check';

import { formatContactCode, formatSafetyCode, parseContactCode, parseSafetyCode } from '../codes';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };
const contactArbitrary = fc.record({
    address: fc.stringMatching(/^[a-z0-9.]{3,32}@[a-z]{1,10}\.test$/),
    fingerprint: fc.stringMatching(/^\d{30}$/),
});

test('parses any contact code that it formats', () => {
    const property = fc.property(contactArbitrary, contact => {
        expect(parseContactCode(formatContactCode(contact))).toEqual(contact);
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test('rejects any truncated contact code', () => {
    const property = fc.property(contactArbitrary, fc.integer({ min: 1, max: 80 }), (contact, removedLength) => {
        expect(parseContactCode(formatContactCode(contact).slice(0, -removedLength))).toBeNull();
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test('parses any safety code that it formats', () => {
    const property = fc.property(fc.stringMatching(/^\d{60}$/), safetyNumber => {
        expect(parseSafetyCode(formatSafetyCode(safetyNumber))).toBe(safetyNumber);
    });

    fc.assert(property, PROPERTY_OPTIONS);
});
