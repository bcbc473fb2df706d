const OUTGOING_COLORS = {
    background: 'bubble',
    text: 'onBubble',
    secondaryText: 'onBubbleVariant',
    inset: 'bubbleInset',
    accent: 'onBubble',
    onAccent: 'bubble',
};
const INCOMING_COLORS = {
    background: 'surfaceVariant',
    text: 'onSurface',
    secondaryText: 'onSurfaceVariant',
    inset: 'background',
    accent: 'primary',
    onAccent: 'onPrimary',
};

/** Returns the names of a bubble's theme colours. */
export function getBubbleColors(isOutgoing) {
    return isOutgoing ? OUTGOING_COLORS : INCOMING_COLORS;
}
