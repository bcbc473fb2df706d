import { useImperativeHandle, useRef } from 'react';
import { TextInput } from 'react-native';

const TAG_NAMES = {
    bold: ['b'],
    italic: ['i'],
    underline: ['u'],
    unorderedList: ['li', 'ul'],
    orderedList: ['li', 'ol'],
    blockQuote: ['blockquote'],
};

/** A text field that holds the editor's HTML source. Formats apply to the whole content, and links are appended. */
export default function RichTextEditor({ ref, initialHtml, colors, onChangeHtml, onChangeFormats, ...inputProps }) {
    const htmlRef = useRef(initialHtml);
    const formatsRef = useRef([]);

    function setHtml(html) {
        htmlRef.current = html;
        const tagNames = formatsRef.current.flatMap(format => TAG_NAMES[format]);
        const formattedHtml = tagNames.reduce((innerHtml, tagName) => `<${tagName}>${innerHtml}</${tagName}>`, html);
        onChangeHtml(`<html>${formattedHtml}</html>`);
    }

    function toggleFormat(format) {
        const formats = formatsRef.current;
        formatsRef.current = formats.includes(format) ? formats.filter(other => other !== format) : [...formats, format];
        onChangeFormats(formatsRef.current);
        setHtml(htmlRef.current);
    }

    useImperativeHandle(ref, () => ({
        focus: () => inputProps.onFocus?.(),
        toggleFormat,
        getSelection: () => ({ start: htmlRef.current.length, end: htmlRef.current.length, text: '' }),
        setLink: ({ text }, url) => setHtml(`${htmlRef.current}<a href="${url}">${text}</a>`),
    }));

    return <TextInput {...inputProps} multiline defaultValue={initialHtml} onChangeText={setHtml} />;
}
