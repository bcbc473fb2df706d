import { TextInput as NativeTextInput, Platform } from 'react-native';

import { makeStyles, maxFontScales, typography, useTheme } from '~/global/theme';

/** A text input with the theme's font and colours, and no frame. */
export default function TextInput({ style, ...inputProps }) {
    const styles = useStyles();
    const { colors, dark } = useTheme();

    return (
        <NativeTextInput
            placeholderTextColor={colors.onSurfaceVariant}
            cursorColor={colors.primary}
            selectionHandleColor={colors.primary}
            // Android paints the selection opaque, which would hide the text under the accent colour.
            selectionColor={Platform.OS === 'android' ? colors.textSelection : colors.primary}
            keyboardAppearance={dark ? 'dark' : 'light'}
            maxFontSizeMultiplier={maxFontScales.content}
            style={[styles.input, style]}
            {...inputProps}
        />
    );
}

const useStyles = makeStyles(({ colors }) => ({
    input: {
        minWidth: 0,
        padding: 0,
        outlineWidth: 0,
        outlineStyle: 'solid',
        color: colors.onSurface,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
    },
}));
