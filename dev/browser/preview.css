/* A multiline TextInput grows with its text on a phone. */
textarea {
    field-sizing: content;
}

/* A phone draws every emoji in colour. A desktop's fallback font has monochrome glyphs for some. */
body * {
    font-variant-emoji: unicode !important;
}

/* A browser scrolls a sheet's `overflow: hidden` container to follow the focused control. A phone never does. */
[aria-modal] [style*='overflow: hidden'] {
    overflow: clip !important;
}

/* A phone's editor takes each paragraph's direction from its text. */
[contenteditable] p {
    unicode-bidi: plaintext;
}

/* On a phone, a closing sheet's `pointerEvents: 'none'` covers every descendant, also those inside a `box-none` view. */
[aria-modal='false'] * {
    pointer-events: none !important;
}
