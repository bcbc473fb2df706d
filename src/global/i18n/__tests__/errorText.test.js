import { getErrorText } from '../errorText';

test('a known code gives its text', () => {
    expect(getErrorText({ code: 'wrong_credentials' })).toBe('Wrong username or password');
});

test('an exception without a known code gives the generic text', () => {
    expect(getErrorText(new TypeError('undefined is not a function'))).toBe('Something went wrong. Please try again.');
});
