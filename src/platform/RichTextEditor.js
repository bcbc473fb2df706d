import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { EnrichedTextInput } from 'react-native-enriched-html';

const TOGGLE_METHODS = {
    bold: 'toggleBold',
    italic: 'toggleItalic',
    underline: 'toggleUnderline',
    unorderedList: 'toggleUnorderedList',
    orderedList: 'toggleOrderedList',
    blockQuote: 'toggleBlockQuote',
};
const FORMATS = [...Object.keys(TOGGLE_METHODS), 'link'];
// The default indicator is `@`, which would start a mention inside every typed address.
const MENTION_INDICATORS = [];

/**
 * An uncontrolled rich text field that grows with its content. The native view downloads every `<img src>` that it
 * is given, so `initialHtml` must hold no image.
 *
 * `ref` exposes `focus()`, `toggleFormat(format)`, `getSelection()` (`{start, end, text}`) and `setLink(selection, url)`.
 */
export default function RichTextEditor({ ref, initialHtml, colors, onChangeHtml, onChangeFormats, onFocus, ...inputProps }) {
    const inputRef = useRef(null);
    // The native view also reports `defaultValue`, reformatted, as a change. Only a focused field can hold an edit.
    const wasFocusedRef = useRef(false);
    const selectionRef = useRef({ start: 0, end: 0, text: '' });
    // The native view resets its content when `defaultValue` changes, and parses it only inside an `<html>` element.
    const [defaultValue] = useState(initialHtml ? `<html>${initialHtml}</html>` : undefined);

    const htmlStyle = useMemo(
        () => ({
            a: { color: colors.primary },
            blockquote: { borderColor: colors.primary, borderWidth: 3, gapWidth: 12, color: colors.onSurfaceVariant },
            code: { color: colors.onSurface, backgroundColor: colors.surfaceVariant },
            codeblock: { color: colors.onSurface, backgroundColor: colors.surfaceVariant },
            ol: { markerColor: colors.onSurface, marginLeft: 16, gapWidth: 8 },
            ul: { bulletColor: colors.onSurface, bulletSize: 5, marginLeft: 6, gapWidth: 12 },
        }),
        [colors],
    );

    useImperativeHandle(ref, () => ({
        focus: () => inputRef.current.focus(),
        toggleFormat: format => inputRef.current[TOGGLE_METHODS[format]](),
        getSelection: () => selectionRef.current,
        setLink: ({ start, end, text }, url) => inputRef.current.setLink(start, end, text, url),
    }));

    return (
        <EnrichedTextInput
            {...inputProps}
            ref={inputRef}
            defaultValue={defaultValue}
            htmlStyle={htmlStyle}
            cursorColor={colors.primary}
            placeholderTextColor={colors.onSurfaceVariant}
            mentionIndicators={MENTION_INDICATORS}
            scrollEnabled={false}
            onFocus={() => {
                wasFocusedRef.current = true;
                onFocus();
            }}
            onChangeHtml={({ nativeEvent }) => wasFocusedRef.current && onChangeHtml(nativeEvent.value)}
            onChangeState={({ nativeEvent }) => onChangeFormats(FORMATS.filter(format => nativeEvent[format].isActive))}
            onChangeSelection={({ nativeEvent: { start, end, text } }) => {
                selectionRef.current = { start, end, text };
            }}
        />
    );
}
