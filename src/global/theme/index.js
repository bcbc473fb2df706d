export { useTheme } from 'react-native-paper';

export { ACCENT_NAMES, DEFAULT_ACCENT_NAME, getAccentColors, getAvatarColors, logoColors, tones } from './colors';
export { createNavigationTheme, createTheme } from './createTheme';
export { makeStyles } from './makeStyles';
export { fontFamilies, maxFontScales, motion, radii, sizes, spacing, typography } from './tokens';
