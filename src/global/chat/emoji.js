const MAX_EMOJI_COUNT = 3;
// A flag, or a pictograph with its variation selector, skin tone and joined pictographs.
const EMOJI_PATTERN =
    /\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier}|\u200D\p{Extended_Pictographic})*/gu;

/** Returns whether `text` consists of one to `MAX_EMOJI_COUNT` emojis. */
export function isEmojiOnly(text) {
    const emojis = text.match(EMOJI_PATTERN);
    return emojis !== null && emojis.length <= MAX_EMOJI_COUNT && emojis.join('') === text;
}
