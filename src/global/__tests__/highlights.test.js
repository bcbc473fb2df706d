import fc from 'fast-check';

import { buildExcerpt, findMatchRanges } from '../highlights';

function getMatchedTexts(text, searchText) {
    return findMatchRanges(text, searchText).map(({ start, end }) => text.slice(start, end));
}

test.each([
    ['ignores case', 'The Deposit', 'deposit', ['Deposit']],
    ['ignores accents', 'Un café noir', 'CAFE', ['café']],
    ['includes a combining accent', 'Un cafe\u0301 noir', 'cafe', ['cafe\u0301']],
    ['follows a letter that folds to two', 'Große Straße', 'strasse', ['Straße']],
    ['matches a word prefix', 'deposits', 'dep', ['dep']],
    ['skips the middle of a word', 'redeposit', 'deposit', []],
    ['matches inside Chinese text', '明天去北京开会', '北京', ['北京']],
    ['treats pattern syntax as text', 'a (b) c', '(b).*', ['b']],
])('findMatchRanges %s', (name, text, searchText, expectedTexts) => {
    expect(getMatchedTexts(text, searchText)).toEqual(expectedTexts);
});

test('findMatchRanges returns ordered, disjoint ranges for any input', () => {
    const unicodeText = fc.string({ unit: 'grapheme' });
    const property = fc.property(unicodeText, unicodeText, (text, searchText) => {
        const offsets = findMatchRanges(`${text} ${searchText}`, searchText).flatMap(({ start, end }) => [start, end]);

        expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    });

    fc.assert(property, { seed: 1 });
});

test('buildExcerpt starts at a word shortly before a late match', () => {
    const text = `${'filler '.repeat(100)}and the deposit is returned`;

    expect(buildExcerpt(text, 'deposit')).toBe('…and the deposit is returned');
});

test('buildExcerpt starts at a late match in text without spaces', () => {
    expect(buildExcerpt('先日はありがとうございました。東京で撮った写真', '東京')).toBe('…東京で撮った写真');
});

test('buildExcerpt finds a match after letters that fold to two', () => {
    expect(buildExcerpt(`${'Größe '.repeat(30)}und die Kaution`, 'kaution')).toBe('…und die Kaution');
});

test('buildExcerpt keeps the whole words within leadLength before the match', () => {
    expect(buildExcerpt('The route is here: https://trails.example/ridge-loop', 'ridge', { leadLength: 24 })).toBe(
        '…https://trails.example/ridge-loop',
    );
});

test('buildExcerpt returns null without a match', () => {
    expect(buildExcerpt('nothing here', 'deposit')).toBeNull();
});
