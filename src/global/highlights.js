import { buildIndexText, foldText, splitSearchTerms, TOKEN_SEPARATORS } from './database/fullTextSearch';

const EXCERPT_CHUNK = /[^]{1,400}\S{0,40}/g;
// A match must stay visible beside a badge at a screen width of 320.
const EXCERPT_LEAD_LENGTH = 10;
const EXCERPT_LENGTH = 140;

/** Returns a pattern for the folded words of `searchText`, or null if it has none. */
function buildTokenPattern(searchText) {
    const tokens = splitSearchTerms(foldText(searchText).split(TOKEN_SEPARATORS).join(' '));
    // A token holds only letters, digits and marks, so it needs no escaping.
    return tokens.length > 0
        ? new RegExp(tokens.sort((first, second) => second.length - first.length).join('|'), 'g')
        : null;
}

function isTokenStart({ input, index }) {
    return index === 0 || TOKEN_SEPARATORS.test(buildIndexText(input.slice(index - 1, index + 1)));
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

/** Returns the ordered, disjoint `{start, end}` ranges of `text` that a full-text search for `searchText` matches. */
export function findMatchRanges(text, searchText) {
    const pattern = buildTokenPattern(searchText);
    if (!pattern) {
        return [];
    }
    const { foldedText, sourceRanges } = foldWithSourceRanges(text);
    const ranges = [];
    for (const match of foldedText.matchAll(pattern)) {
        const { start } = sourceRanges[match.index];
        if (isTokenStart(match) && start >= (ranges.at(-1)?.end ?? 0)) {
            ranges.push({ start, end: sourceRanges[match.index + match[0].length - 1].end });
        }
    }
    return ranges;
}

// Folding by character is slow, so it runs only for a matching chunk whose length the folding changes.
function findFirstMatchIndex(text, pattern) {
    for (const chunk of text.matchAll(EXCERPT_CHUNK)) {
        const [chunkText] = chunk;
        for (const match of foldText(chunkText).matchAll(pattern)) {
            if (isTokenStart(match)) {
                const sourceRanges =
                    match.input.length === chunkText.length ? [] : foldWithSourceRanges(chunkText).sourceRanges;
                return chunk.index + (sourceRanges[match.index]?.start ?? match.index);
            }
        }
    }
    return null;
}

/** Returns the part of `text` that starts just before the first match of `searchText`, or null if there is no match. */
export function buildExcerpt(text, searchText, { leadLength = EXCERPT_LEAD_LENGTH } = {}) {
    const pattern = buildTokenPattern(searchText);
    const matchIndex = pattern && findFirstMatchIndex(text, pattern);
    if (matchIndex === null) {
        return null;
    }
    const lead = text.slice(Math.max(matchIndex - leadLength, 0), matchIndex);
    const trimmedLead = matchIndex > leadLength ? `…${lead.replace(/^\S*\s*/, '')}` : lead;
    return trimmedLead + text.slice(matchIndex, matchIndex + EXCERPT_LENGTH);
}
