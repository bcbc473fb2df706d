import { isEmojiOnly } from '../emoji';

test.each(['🎉', '❤️', '👍🏽', '🇵🇹', '👩‍👩‍👧‍👦', '🎉🎉🎉'])('%s is emoji-only', text => {
    expect(isEmojiOnly(text)).toBe(true);
});

test.each(['', '7', 'Yes 🎉', '🎉🎉🎉🎉'])('%j is not emoji-only', text => {
    expect(isEmojiOnly(text)).toBe(false);
});
