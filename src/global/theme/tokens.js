export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { badge: 8, tile: 12, field: 14, card: 16, bubble: 18, bubbleJoint: 5, fab: 18, sheet: 28, full: 999 };

export const sizes = {
    header: 56,
    button: 52,
    field: 56,
    touchTarget: 48,
    mailAvatar: 44,
    chatAvatar: 52,
    // Bottom padding that lets a list's last row scroll clear of the floating action button.
    fabClearance: 88,
    // Distance by which a snackbar raises that button above a tab bar.
    snackbarClearance: 68,
};

/** Animation durations in milliseconds. */
export const motion = { fast: 150, standard: 250 };

// Android cannot select a weight of a font loaded at run time, so each weight is its own family.
export const fontFamilies = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
};

/** Upper bounds on the system's text size. Text in a bar, tab or badge cannot wrap, so it grows less. */
export const maxFontScales = { content: 2, bar: 1.4 };

export const typography = {
    display: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
    title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
    heading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
    body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
    secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
    caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
};
