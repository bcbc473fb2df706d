import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { ACCENT_NAMES, createTheme, DEFAULT_ACCENT_NAME } from '~/global/theme';
import { selectPreferences } from '~/store/reducers/session';

/** Applies the user's theme mode and accent. */
export default function ThemeProvider({ children }) {
    const { themeMode, accent } = useSelector(selectPreferences);
    const systemColorScheme = useColorScheme();
    const isDark = (themeMode === 'system' ? systemColorScheme : themeMode) === 'dark';
    // Preferences sync, so a newer version of the app can choose an accent that this one lacks.
    const accentName = ACCENT_NAMES.includes(accent) ? accent : DEFAULT_ACCENT_NAME;
    const theme = useMemo(() => createTheme(isDark ? 'dark' : 'light', accentName), [isDark, accentName]);

    return (
        <PaperProvider theme={theme}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            {children}
        </PaperProvider>
    );
}
