import { entropyToMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import { array, assert, boolean, constantFrom, property, string, uint8Array } from 'fast-check';

import { AppError } from '~/global/errors';

import { parseRecoveryCode } from '../recoveryCode';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function createWords(entropy) {
    return entropyToMnemonic(entropy, wordlist).split(' ');
}

const WORDS = createWords(Uint8Array.from({ length: 32 }, (_, index) => index * 7));

test('any code parses, whatever its case, numbering and separators', () => {
    const codes = uint8Array({ minLength: 32, maxLength: 32 }).map(createWords);
    const separators = array(constantFrom(' ', ', ', ',', '\n', '\r\n', '\t', '; ', '\u00a0'), {
        minLength: 24,
        maxLength: 24,
    });
    const numberSuffixes = constantFrom(null, '', '.', '. ', ') ', ' - ');

    assert(
        property(codes, separators, numberSuffixes, boolean(), (words, wordSeparators, numberSuffix, isUpperCase) => {
            const formatNumber = index => (numberSuffix === null ? '' : `${index + 1}${numberSuffix}`);
            const text = words.map((word, index) => `${formatNumber(index)}${word}${wordSeparators[index]}`).join('');

            expect(parseRecoveryCode(isUpperCase ? text.toUpperCase() : text)).toEqual(words);
        }),
        PROPERTY_OPTIONS,
    );
});

test('arbitrary text is refused with an AppError', () => {
    assert(
        property(string({ unit: 'binary' }), text => {
            expect(() => parseRecoveryCode(text)).toThrow(AppError);
        }),
        PROPERTY_OPTIONS,
    );
});

test('numbers decide the order of the words', () => {
    const lines = WORDS.map((word, index) => `${index + 1}. ${word}`).reverse();

    expect(parseRecoveryCode(lines.join('\n'))).toEqual(WORDS);
});

test.each([
    ['orbit canvass', { code: 'recovery_word_misspelt', details: { position: 2, word: 'canvass', suggestion: 'canvas' } }],
    ['orbit xyzzy', { code: 'recovery_word_unknown' }],
    [WORDS.slice(1).join(' '), { code: 'recovery_word_count', details: { count: 23 } }],
    [[...WORDS].reverse().join(' '), { code: 'recovery_checksum' }],
])('"%s" is refused with %j', (text, expected) => {
    expect(() => parseRecoveryCode(text)).toThrow(expect.objectContaining(expected));
});
