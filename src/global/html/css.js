import { tokenize, tokenTypes } from 'css-tree/tokenizer';
import { ident, string, url } from 'css-tree/utils';

// Allow-lists, because CSS keeps gaining ways to load a resource: @import, @font-face, image-set(), src().
const ALLOWED_AT_RULES = new Set(['media', 'supports']);
const ALLOWED_FUNCTION =
    /^(rgba?|hsla?|hwb|(ok)?(lab|lch)|calc|min|max|clamp|var|minmax|repeat|rect|(-\w+-)?(repeating-)?(linear|radial|conic)-gradient|(translate|scale|rotate)[xy]?|not|is|where|nth(-last)?-(child|of-type))$/;

const OPENING_TOKEN_TYPES = new Set([tokenTypes.Function, tokenTypes.LeftParenthesis, tokenTypes.LeftCurlyBracket]);
const CLOSING_TOKEN_TYPES = new Set([tokenTypes.RightParenthesis, tokenTypes.RightCurlyBracket]);
const PRELUDE_END_TOKEN_TYPES = new Set([tokenTypes.Semicolon, tokenTypes.LeftCurlyBracket, tokenTypes.AtKeyword]);

// The view grows to fit its content, so a length relative to the view's height would grow without end.
const VIEWPORT_HEIGHT_UNIT = /\d[dsl]?v(h|b|max)$/i;
const PIXELS_PER_VIEWPORT_UNIT = 6;

function listTokens(css) {
    const tokens = [];
    tokenize(css, (type, start, end) => tokens.push({ type, text: css.slice(start, end) }));
    return tokens;
}

function findClosingIndex(tokens, openingIndex) {
    let depth = 0;
    for (let index = openingIndex; index < tokens.length; index++) {
        if (OPENING_TOKEN_TYPES.has(tokens[index].type)) {
            depth += 1;
        } else if (CLOSING_TOKEN_TYPES.has(tokens[index].type)) {
            depth -= 1;
        }
        if (depth === 0) {
            return index;
        }
    }
    return tokens.length;
}

function formatImage(source) {
    return source ? `url(${string.encode(source)})` : ' none ';
}

function rewriteAtRule(tokens, index) {
    let preludeEndIndex = index + 1;
    while (preludeEndIndex < tokens.length && !PRELUDE_END_TOKEN_TYPES.has(tokens[preludeEndIndex].type)) {
        preludeEndIndex += 1;
    }
    const name = ident.decode(tokens[index].text.slice(1)).toLowerCase();
    // Mail with its own colours is always drawn on a light card, where its dark-mode rules would be unreadable.
    const isForDarkMode = tokens.slice(index, preludeEndIndex).some(token => token.text.toLowerCase() === 'dark');
    if (ALLOWED_AT_RULES.has(name) && !isForDarkMode) {
        return { text: `@${name}`, lastIndex: index };
    }
    return { text: ' ', lastIndex: findClosingIndex(tokens, preludeEndIndex) };
}

function rewriteFunction(tokens, index, resolveImage) {
    const name = ident.decode(tokens[index].text.slice(0, -1)).toLowerCase();
    if (ALLOWED_FUNCTION.test(name)) {
        return { text: `${name}(`, lastIndex: index };
    }
    const lastIndex = findClosingIndex(tokens, index);
    const urlToken = name === 'url' && tokens.slice(index, lastIndex).find(token => token.type === tokenTypes.String);
    return { text: formatImage(urlToken && resolveImage(string.decode(urlToken.text))), lastIndex };
}

function rewriteSingleToken({ type, text }, resolveImage) {
    switch (type) {
        case tokenTypes.Url:
            return formatImage(resolveImage(url.decode(text)));
        case tokenTypes.BadUrl:
        case tokenTypes.BadString:
        case tokenTypes.Comment:
            // A space, so that the neighbouring tokens cannot join into a new one.
            return ' ';
        case tokenTypes.Dimension:
            return VIEWPORT_HEIGHT_UNIT.test(text) ? `${parseFloat(text) * PIXELS_PER_VIEWPORT_UNIT}px` : text;
        default:
            return text;
    }
}

function rewriteTokens(tokens, index, resolveImage) {
    switch (tokens[index].type) {
        case tokenTypes.AtKeyword:
            return rewriteAtRule(tokens, index);
        case tokenTypes.Function:
            return rewriteFunction(tokens, index, resolveImage);
        default:
            return { text: rewriteSingleToken(tokens[index], resolveImage), lastIndex: index };
    }
}

/**
 * Rewrites a style sheet or a style attribute so that it loads only what `resolveImage(url)` returns.
 * The result contains no `<`, so it cannot close a style element.
 */
export function sanitizeCss(css, resolveImage) {
    const tokens = listTokens(css.replace(/<!--|-->|[<\0]/g, ' '));
    let result = '';
    let index = 0;
    while (index < tokens.length) {
        const { text, lastIndex } = rewriteTokens(tokens, index, resolveImage);
        result += text;
        index = lastIndex + 1;
    }
    return result;
}
