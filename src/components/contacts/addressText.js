/** An address has no spaces, so without these zero-width ones a long address wraps in the middle of a word. */
export function formatWrappingAddress(address) {
    return address.replace(/[.@_+]/g, '$&\u200B');
}
