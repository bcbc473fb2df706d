import { getDomain, getLocalPart, isValidAddress } from '../addresses';

describe('isValidAddress', () => {
    test.each(['a@example.com', "o'neil+tag@mail.example.co.uk", '用户@例子.example'])('accepts %j', address => {
        expect(isValidAddress(address)).toBe(true);
    });

    test.each([
        '',
        'a',
        'a@b',
        '@example.com',
        'a@@example.com',
        'a..b@example.com',
        'a b@example.com',
        'a@-x.com',
        'a\0@x.com',
    ])('rejects %j', address => {
        expect(isValidAddress(address)).toBe(false);
    });
});

test.each(['mara@example.com', 'mara'])('getLocalPart of %j is "mara"', address => {
    expect(getLocalPart(address)).toBe('mara');
});

test('getDomain ignores an @ in a quoted local part', () => {
    expect(getDomain('"a@bank.example"@example.com')).toBe('example.com');
});
