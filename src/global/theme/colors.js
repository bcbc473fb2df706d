import palette from './palette.json';

export const ACCENT_NAMES = Object.keys(palette.accent);
export const DEFAULT_ACCENT_NAME = 'teal';

/** Names of the theme colours that each `tone` prop stands for. */
export const tones = {
    neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
    accent: { background: 'primaryContainer', foreground: 'primary' },
    warning: { background: 'warningContainer', foreground: 'warning' },
    error: { background: 'errorContainer', foreground: 'error' },
};

export const logoColors = { tile: '#0E5C53', envelope: '#4FD1BE', flap: '#C9F5EC', seal: '#06231F' };

const SCHEME_INDEPENDENT_COLORS = {
    transparent: 'transparent',
    shadow: '#000000',
    scrim: '#000000',
    dropShadow: 'rgba(0, 0, 0, 0.28)',
    onBubbleVariant: '#EEF4F3',
    bubbleInset: 'rgba(0, 0, 0, 0.2)',
    lightCard: '#FFFFFF',
    onLightCard: '#000000',
    mediaBackground: '#000000',
    mediaScrim: 'rgba(0, 0, 0, 0.6)',
    onMedia: '#FFFFFF',
};

const SCHEME_COLORS = {
    dark: { outline: '#7C8591', errorContainer: '#42221F', onError: '#3B0906', backdrop: 'rgba(0, 0, 0, 0.65)' },
    light: { outline: '#76828B', errorContainer: '#FCE8E6', onError: '#FFFFFF', backdrop: 'rgba(0, 0, 0, 0.45)' },
};

export function getAccentColors(accentName, colorScheme) {
    return palette.accent[accentName][colorScheme];
}

/** Returns every Paper colour and the app's own for `colorScheme` ('dark' or 'light') and `accentName`. */
export function createColors(colorScheme, accentName) {
    const neutral = palette.neutral[colorScheme];
    const accent = getAccentColors(accentName, colorScheme);
    const tertiary = getAccentColors(['blue', 'purple'].includes(accentName) ? 'teal' : 'blue', colorScheme);

    return {
        ...SCHEME_INDEPENDENT_COLORS,
        ...SCHEME_COLORS[colorScheme],
        ...neutral,
        ...accent,
        overlaySurface: colorScheme === 'dark' ? neutral.surface : neutral.background,
        // Translucent in the dark scheme, where a sheet has the colour of `surface`.
        fieldFill: colorScheme === 'dark' ? 'rgba(200, 215, 255, 0.06)' : neutral.surface,
        rowHighlight: `${accent.primary}4D`,
        textSelection: `${accent.primary}55`,
        onPrimaryContainer: accent.primary,
        secondary: accent.primary,
        onSecondary: accent.onPrimary,
        secondaryContainer: accent.primaryContainer,
        onSecondaryContainer: accent.primary,
        tertiary: tertiary.primary,
        onTertiary: tertiary.onPrimary,
        tertiaryContainer: tertiary.primaryContainer,
        onTertiaryContainer: tertiary.primary,
        onBackground: neutral.onSurface,
        onErrorContainer: neutral.error,
        surfaceDisabled: neutral.surfaceVariant,
        onSurfaceDisabled: SCHEME_COLORS[colorScheme].outline,
        inverseSurface: neutral.onSurface,
        inverseOnSurface: neutral.background,
        inversePrimary: neutral.background,
        elevation: {
            level0: 'transparent',
            level1: neutral.surface,
            level2: neutral.surface,
            level3: neutral.surface,
            level4: neutral.surfaceVariant,
            level5: neutral.surfaceVariant,
        },
    };
}

/** Returns the colours of an avatar. The hue is a hash of `address`, so it is the same on every device. */
export function getAvatarColors(address, isDark) {
    const hue = [...address.toLowerCase()].reduce((hash, character) => (hash * 31 + character.codePointAt(0)) % 359, 0);

    return isDark
        ? { background: `hsl(${hue}, 38%, 24%)`, foreground: `hsl(${hue}, 72%, 82%)` }
        : { background: `hsl(${hue}, 42%, 90%)`, foreground: `hsl(${hue}, 62%, 24%)` };
}
