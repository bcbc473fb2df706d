import { foldText } from '~/global/database/fullTextSearch';

// Users often omit hyphens and apostrophes, and keyboards differ in which form they type.
const IGNORED_PUNCTUATION = /[\p{Pd}'‘’ʼ]/gu;

/** Converts `text` to the form in which the substring searches compare it: without case, accents, hyphens or apostrophes. */
export function foldForMatching(text) {
    return foldText(text).replace(IGNORED_PUNCTUATION, '');
}
