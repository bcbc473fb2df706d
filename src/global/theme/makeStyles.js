import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns a hook that gives `createStyles(theme)` as a style sheet, built once per theme. */
export function makeStyles(createStyles) {
    const stylesByTheme = new WeakMap();

    return function useStyles() {
        const theme = useTheme();
        if (!stylesByTheme.has(theme)) {
            stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
        }
        return stylesByTheme.get(theme);
    };
}
