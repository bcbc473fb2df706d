/* A multiline TextInput grows with its text on a phone. */
textarea {
    field-sizing: content;
}

/* A phone draws every emoji in colour. A desktop's fallback font has monochrome glyphs for some. */
body * {
    font-variant-emoji: unicode !important;
}

/* After a resize, scroll anchoring would scroll a sheet's clipped container to follow the focused control. */
[aria-modal] * {
    overflow-anchor: none;
}
