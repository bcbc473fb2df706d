// Every separator except the dot of a short last label, such as ".com", which would stand alone on its line.
const BREAK_SEPARATOR = /[@_+]|\.(?![a-z]{2,4}$)/g;

/** An address has no spaces, so without these zero-width ones a long address wraps in the middle of a word. */
export function formatWrappingAddress(address) {
    return address.replace(BREAK_SEPARATOR, '$&\u200B');
}
