import { validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

import { createCipher } from '~/global/crypto/cipher';
import { AppError } from '~/global/errors';

export const RECOVERY_WORD_COUNT = 24;
const CHECKED_WORD_COUNT = 3;
// BIP-39 words are unique in their first four letters.
const UNIQUE_PREFIX_LENGTH = 4;

/** Returns new recovery `words`, and the ascending `checkIndexes` of those that the user must type back. */
export function createRecoveryCode(services) {
    const checkIndexes = new Set();
    while (checkIndexes.size < CHECKED_WORD_COUNT) {
        checkIndexes.add(Math.floor(Math.random() * RECOVERY_WORD_COUNT));
    }
    return {
        words: createCipher(services.crypto).createRecoveryCode(),
        checkIndexes: [...checkIndexes].sort((first, second) => first - second),
    };
}

/** Extracts lower-case words from `text`. If they are numbered from 1 without a gap, the numbers decide their order. */
export function splitRecoveryWords(text) {
    const tokens =
        text
            .normalize('NFKC')
            .toLowerCase()
            .match(/\d+|\p{L}+/gu) ?? [];
    const entries = tokens
        .map((token, index) => ({ word: token, position: Number(tokens[index - 1]) }))
        .filter(({ word }) => !/\d/.test(word));
    const sortedEntries = [...entries].sort((first, second) => first.position - second.position);
    const isNumbered = sortedEntries.every(({ position }, index) => position === index + 1);

    return (isNumbered ? sortedEntries : entries).map(({ word }) => word);
}

function createUnknownWordError(word, index) {
    const suggestion = wordlist.find(
        candidate => candidate.slice(0, UNIQUE_PREFIX_LENGTH) === word.slice(0, UNIQUE_PREFIX_LENGTH),
    );
    const code = suggestion ? 'recovery_word_misspelt' : 'recovery_word_unknown';

    return new AppError(code, `The word at index ${index} is not in the BIP-39 list`, {
        position: index + 1,
        word,
        suggestion,
    });
}

/** Returns the 24 words in `text`, or throws an AppError that says what to correct. */
export function parseRecoveryCode(text) {
    const words = splitRecoveryWords(text);
    const unknownIndex = words.findIndex(word => !wordlist.includes(word));
    if (unknownIndex !== -1) {
        throw createUnknownWordError(words[unknownIndex], unknownIndex);
    }
    if (words.length !== RECOVERY_WORD_COUNT) {
        throw new AppError('recovery_word_count', `Expected ${RECOVERY_WORD_COUNT} words, found ${words.length}`, {
            count: words.length,
        });
    }
    if (!validateMnemonic(words.join(' '), wordlist)) {
        throw new AppError('recovery_checksum', 'The BIP-39 checksum does not match');
    }
    return words;
}
