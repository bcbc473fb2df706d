import { findBrokenUsernameRule, isPasswordLongEnough, normalizeNewUsername, normalizeUsername } from '../credentialRules';

test.each(['Robin.Vale', '  robin.vale ', ' ROBIN.VALE@letterlock.test '])('"%s" normalizes to the username', text => {
    expect(normalizeUsername(text)).toBe('robin.vale');
});

test.each([
    [' Robin.Vale ', 'robin.vale'],
    ['Robin.Vale@Letterlock.test', 'robin.vale'],
    ['robin.vale@example.com', 'robin.vale@example.com'],
])('the new username "%s" normalizes to "%s"', (text, expected) => {
    expect(normalizeNewUsername(text, 'letterlock.test')).toBe(expected);
});

test.each([
    ['abc', null],
    ['a'.repeat(32), null],
    ['robin.vale.2', null],
    ['ab', 'length'],
    ['a'.repeat(33), 'length'],
    ['robin-vale', 'characters'],
    ['röbin', 'characters'],
    ['.robin', 'dots'],
    ['robin.', 'dots'],
    ['robin..vale', 'dots'],
])('the username "%s" breaks the rule %s', (username, expected) => {
    expect(findBrokenUsernameRule(username)).toBe(expected);
});

test.each([
    ['123456789', false],
    ['1234567890', true],
    ['🔑'.repeat(5), false],
])('isPasswordLongEnough("%s") is %s', (password, expected) => {
    expect(isPasswordLongEnough(password)).toBe(expected);
});
