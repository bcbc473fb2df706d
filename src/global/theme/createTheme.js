import { configureFonts } from 'react-native-paper';

import { createColors } from './colors';
import { fontFamilies } from './tokens';

const baseFonts = configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 } });
const paperFonts = { ...baseFonts, labelLarge: { ...baseFonts.labelLarge, fontFamily: fontFamilies.semibold } };

/** Returns the Paper theme for `colorScheme` ('dark' or 'light') and `accentName`. */
export function createTheme(colorScheme, accentName) {
    // `animation` is left out, so that Paper derives it from the system's reduce-motion setting.
    return {
        version: 3,
        accentName,
        dark: colorScheme === 'dark',
        mode: 'exact',
        fonts: paperFonts,
        colors: createColors(colorScheme, accentName),
    };
}

/** Returns the React Navigation theme that matches a Paper theme. */
export function createNavigationTheme({ dark, colors }) {
    const createFont = fontFamily => ({ fontFamily, fontWeight: 'normal' });

    return {
        dark,
        colors: {
            primary: colors.primary,
            background: colors.background,
            card: colors.background,
            text: colors.onSurface,
            border: colors.outlineVariant,
            notification: colors.primary,
        },
        fonts: {
            regular: createFont(fontFamilies.regular),
            medium: createFont(fontFamilies.medium),
            bold: createFont(fontFamilies.semibold),
            heavy: createFont(fontFamilies.bold),
        },
    };
}
