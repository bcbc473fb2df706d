import { Text as NativeText } from 'react-native';

import { fontFamilies, maxFontScales, typography, useTheme } from '~/global/theme';

/** `variant` is a key of `typography`, `weight` a key of `fontFamilies`, and `color` the name of a theme colour. */
export default function Text({ variant = 'body', weight, color = 'onSurface', align, style, ...textProps }) {
    const { colors } = useTheme();
    const textStyle = [
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        style,
    ];

    return <NativeText maxFontSizeMultiplier={maxFontScales.content} style={textStyle} {...textProps} />;
}
