import { deduplicateRecipients } from './recipients';

// Alternatives, in order: "quoted name", <address>, (comment), separator, word.
const TOKEN_PATTERN = /"((?:[^"\\\n]|\\.)*)"|<([^<>\n]*)>|\(([^()\n]*)\)|([,;\r\n])|(<?[^\s,;<]+|<)/g;

function tokenizeAddressList(text) {
    return [...text.matchAll(TOKEN_PATTERN)].map(([, quoted, bracketed, comment, separator, word]) => {
        if (separator !== undefined) {
            return { type: 'separator', text: separator };
        }
        if (bracketed !== undefined) {
            return { type: 'bracketed', text: bracketed };
        }
        return { type: 'word', text: quoted?.replace(/\\(.)/g, '$1') ?? comment ?? word };
    });
}

function normalizeAddress(text) {
    return text
        .toLowerCase()
        .replace(/^[\s['"]*(mailto:)?/, '')
        .replace(/[\s\]'".]+$/, '');
}

function isAddressToken(token, nextToken) {
    // In `old@example.com <new@example.com>` the first word is a display name.
    return token.type === 'bracketed' || (token.text.includes('@') && nextToken?.type !== 'bracketed');
}

/** Matches the unquoted `Last, First <address>` that Outlook copies; `index` is the index of the comma. */
function isCommaInsideName(tokens, index, entry) {
    const isSurname = entry.length === 1 && !isAddressToken(entry[0]) && !entry[0].text.includes('.');
    if (tokens[index].text !== ',' || !isSurname) {
        return false;
    }
    const followingTokens = tokens.slice(index + 1);
    const nameEndIndex = followingTokens.findIndex(token => token.type !== 'word' || token.text.includes('@'));
    return nameEndIndex > 0 && followingTokens[nameEndIndex].type === 'bracketed';
}

function splitEntries(tokens) {
    const entries = [[]];
    tokens.forEach((token, index) => {
        const entry = entries.at(-1);
        if (token.type !== 'separator') {
            entry.push(token);
        } else if (isCommaInsideName(tokens, index, entry)) {
            entry[0] = { type: 'word', text: `${entry[0].text},` };
        } else {
            entries.push([]);
        }
    });
    return entries;
}

function parseEntry(tokens) {
    const recipients = [];
    let words = [];
    tokens.forEach((token, index) => {
        if (isAddressToken(token, tokens[index + 1])) {
            recipients.push({ name: words.join(' ').trim(), address: normalizeAddress(token.text) });
            words = [];
        } else {
            words.push(token.text);
        }
    });

    const trailingText = words.join(' ').trim();
    const lastRecipient = recipients.at(-1);
    if (lastRecipient && !lastRecipient.name) {
        lastRecipient.name = trailingText;
    } else {
        recipients.push({ name: '', address: trailingText });
    }
    return recipients.filter(recipient => recipient.address);
}

/**
 * Parses typed or pasted recipients into `{name, address}` objects. Text that holds no address is returned as the
 * `address` of its own recipient, so that the user sees it marked as invalid and can correct it.
 */
export function parseAddressList(text) {
    return deduplicateRecipients(splitEntries(tokenizeAddressList(text)).flatMap(parseEntry));
}

/** Returns whether the edit from `previousText` to `text` completes a recipient, by a typed separator or by a paste. */
export function isAddressInputComplete(previousText, text) {
    const hasOpenQuote = text.split('"').length % 2 === 0;
    if (!text.includes('@') || hasOpenQuote) {
        return false;
    }
    // A keyboard suggestion also inserts several characters, so only a list or a `Name <address>` counts as a paste.
    // A single-line field turns pasted line breaks into spaces.
    const isPaste = text.length - previousText.length > 1 && /[,;\n>]|@\S+\s/.test(text);
    return isPaste || /[,;\s>]$/.test(text);
}
