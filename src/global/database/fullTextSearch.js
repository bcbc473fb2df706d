// FTS5's `unicode61` tokenizer treats a run of characters from these scripts as one token, because they use no spaces.
const UNSPACED_CHARACTER =
    /[\u0E00-\u0EFF\u3040-\u30FF\u3400-\u4DBF\u4E00-\u9FFF\uAC00-\uD7AF\uF900-\uFAFF\u{20000}-\u{2FA1F}]/gu;
const DIACRITIC = /[\u0300-\u036F]/g;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;
export const TOKEN_SEPARATORS = /[^\p{L}\p{N}\p{M}]+/u;
// Letters that have no Unicode decomposition, but that people type without their stroke or ligature.
const LETTER_FOLDS = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe', ς: 'σ' };
const FOLDED_LETTER = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/** Removes differences of case, accents and character width from `text`. */
export function foldText(text) {
    return text
        .normalize('NFKD')
        .replace(DIACRITIC, '')
        .normalize('NFC')
        .toLowerCase()
        .replace(FOLDED_LETTER, letter => LETTER_FOLDS[letter]);
}

/** Converts `text` to the form that an FTS5 column stores. */
export function buildIndexText(text) {
    return foldText(text).replace(UNSPACED_CHARACTER, ' $& ');
}

export function splitSearchTerms(searchText) {
    return searchText.split(/\s+/).filter(term => WORD_CHARACTER.test(term));
}

/** Builds the FTS5 phrase that matches `text`. It is quoted, so operators and quotes are text. */
export function buildPhrase(text) {
    return `"${buildIndexText(text).replace(/["\0]/g, ' ').trim()}"`;
}

/** Builds an FTS5 MATCH expression that requires every term of `searchText` as a prefix, or null if it has no term. */
export function buildMatchExpression(searchText) {
    const phrases = splitSearchTerms(searchText).map(term => `${buildPhrase(term)}*`);
    return phrases.length > 0 ? phrases.join(' ') : null;
}

/** Returns the tokens of `text`, each after a space. */
function joinTokens(text) {
    return ` ${buildIndexText(text).split(TOKEN_SEPARATORS).filter(Boolean).join(' ')}`;
}

/** Applies the rule of `buildMatchExpression` to a `text` that is in no index. */
export function matchesSearchText(text, searchText) {
    const tokenText = joinTokens(text);
    return splitSearchTerms(searchText).every(term => tokenText.includes(joinTokens(term)));
}
