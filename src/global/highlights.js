import { buildIndexText, foldText, splitSearchTerms } from './database/fullTextSearch';

const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/u;

/** Returns the folded words that a search for `searchText` matches. */
export function getSearchTokens(searchText) {
    return splitSearchTerms(foldText(searchText).split(SEPARATORS).join(' '));
}

// Folding changes the length of some characters, so each folded code unit keeps the range that it came from.
function foldWithSourceRanges(text) {
    let foldedText = '';
    const sourceRanges = [];
    for (const match of text.matchAll(/\P{M}\p{M}*/gu)) {
        const foldedCharacter = foldText(match[0]);
        foldedText += foldedCharacter;
        sourceRanges.push(...Array(foldedCharacter.length).fill({ start: match.index, end: match.index + match[0].length }));
    }
    return { foldedText, sourceRanges };
}

function isTokenStart(foldedText, index) {
    return index === 0 || SEPARATORS.test(buildIndexText(foldedText.slice(index - 1, index + 1)));
}

/** Returns the ordered, disjoint `{start, end}` ranges of `text` that a full-text search for `searchText` matches. */
export function findMatchRanges(text, searchText) {
    const tokens = getSearchTokens(searchText);
    if (tokens.length === 0) {
        return [];
    }
    const { foldedText, sourceRanges } = foldWithSourceRanges(text);
    // A token holds only letters, digits and marks, so it needs no escaping.
    const pattern = new RegExp(tokens.sort((first, second) => second.length - first.length).join('|'), 'g');
    const ranges = [];
    for (const match of foldedText.matchAll(pattern)) {
        const { start } = sourceRanges[match.index];
        if (isTokenStart(foldedText, match.index) && start >= (ranges.at(-1)?.end ?? 0)) {
            ranges.push({ start, end: sourceRanges[match.index + match[0].length - 1].end });
        }
    }
    return ranges;
}

const EXCERPT_CHUNK = /[^]{1,120}\S{0,40}/gu;
const EXCERPT_LEAD_LENGTH = 20;
const EXCERPT_LENGTH = 140;

/** Returns the part of `text` that starts just before the first match of `searchText`, or null if there is no match. */
export function buildExcerpt(text, searchText) {
    const tokens = getSearchTokens(searchText);
    for (const { index: chunkIndex, 0: chunk } of text.matchAll(EXCERPT_CHUNK)) {
        // Folding a whole chunk is much faster than `findMatchRanges`, which folds each character.
        const foldedChunk = foldText(chunk);
        const [range] = tokens.some(token => foldedChunk.includes(token)) ? findMatchRanges(chunk, searchText) : [];
        if (range) {
            const matchIndex = chunkIndex + range.start;
            const lead = text.slice(Math.max(matchIndex - EXCERPT_LEAD_LENGTH, 0), matchIndex);
            const trimmedLead = matchIndex > EXCERPT_LEAD_LENGTH ? `…${lead.replace(/^\S*\s*/, '')}` : lead;
            return trimmedLead + text.slice(matchIndex, matchIndex + EXCERPT_LENGTH);
        }
    }
    return null;
}
