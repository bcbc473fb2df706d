import fc from 'fast-check';

import { isAddressInputComplete, parseAddressList } from '../addressList';
import { formatRecipient } from '../recipients';

const PROPERTY_OPTIONS = { seed: 5322, numRuns: 200 };

const nameArbitrary = fc.stringMatching(/^([A-Za-zé李"(),;.'@\\]{1,8}( [A-Za-zø"<>,]{1,8})?)?$/);
const addressArbitrary = fc.stringMatching(/^[a-z0-9]{1,8}([.+_-][a-z0-9]{1,5})?@[a-z]{1,8}\.(com|co\.uk|example)$/);
const recipientsArbitrary = fc.uniqueArray(fc.record({ name: nameArbitrary, address: addressArbitrary }), {
    selector: recipient => recipient.address,
});

describe('parseAddressList', () => {
    test.each([
        ['mara@example.com', ''],
        ['  MARA@Example.COM ', ''],
        ['<mara@example.com>', ''],
        ["'mara@example.com'", ''],
        ['mara@example.com.', ''],
        ['mailto:mara@example.com', ''],
        ['Mara Okafor <mara@example.com>', 'Mara Okafor'],
        ['Mara Okafor<mara@example.com>', 'Mara Okafor'],
        ['"Okafor, Mara" <mara@example.com>', 'Okafor, Mara'],
        ['Okafor, Mara <mara@example.com>', 'Okafor, Mara'],
        ['mara@example.com (Mara Okafor)', 'Mara Okafor'],
        ['Mara Okafor (mara@example.com)', 'Mara Okafor'],
        ['Mara Okafor\tmara@example.com', 'Mara Okafor'],
        ['Mara Okafor [mailto:mara@example.com]', 'Mara Okafor'],
    ])('reads %j as one recipient', (text, name) => {
        expect(parseAddressList(text)).toEqual([{ name, address: 'mara@example.com' }]);
    });

    test.each([',', ', ', ';', '\n', '\r\n', ' ', ' ,; '])('splits at %j', separator => {
        const recipients = parseAddressList(`a@example.com${separator}b@example.com${separator}`);

        expect(recipients.map(recipient => recipient.address)).toEqual(['a@example.com', 'b@example.com']);
    });

    test('does not treat a display name that looks like an address as a recipient', () => {
        expect(parseAddressList('old@example.com <new@example.com>')).toEqual([
            { name: 'old@example.com', address: 'new@example.com' },
        ]);
    });

    test('merges a repeated address', () => {
        expect(parseAddressList('a@example.com, Ana <A@example.com>')).toEqual([{ name: 'Ana', address: 'a@example.com' }]);
    });

    test('keeps text without an address as its own recipient', () => {
        const recipients = parseAddressList('jonas.example.com, Mara <mara@example.com>');

        expect(recipients.map(recipient => recipient.address)).toEqual(['jonas.example.com', 'mara@example.com']);
    });

    test('reads back any formatted list', () => {
        const property = fc.property(recipientsArbitrary, fc.constantFrom(', ', ';', '\n'), (recipients, separator) => {
            expect(parseAddressList(recipients.map(formatRecipient).join(separator))).toEqual(recipients);
        });

        fc.assert(property, PROPERTY_OPTIONS);
    });

    test('returns unique, non-empty addresses for any text', () => {
        const property = fc.property(fc.string({ unit: fc.constantFrom(...'ab@."<>(),; \n\\') }), text => {
            const addresses = parseAddressList(text).map(recipient => recipient.address);

            expect(addresses).toEqual([...new Set(addresses)].filter(Boolean));
        });

        fc.assert(property, PROPERTY_OPTIONS);
    });
});

describe('isAddressInputComplete', () => {
    test.each([
        ['a@example.com', 'a@example.com,'],
        ['a@example.com', 'a@example.com '],
        ['', 'a@example.com; b@example.com'],
        ['', 'a@example.com b@example.com'],
        ['', 'Ana <a@example.com>'],
    ])('is true from %j to %j', (previousText, text) => {
        expect(isAddressInputComplete(previousText, text)).toBe(true);
    });

    test.each([
        ['Mara', 'Mara '],
        ['a@example.c', 'a@example.co'],
        ['a@ex', 'a@example'],
        ['"a@b', '"a@b,'],
    ])('is false from %j to %j', (previousText, text) => {
        expect(isAddressInputComplete(previousText, text)).toBe(false);
    });
});
