import { normalizeLinkUrl, sanitizeEditorHtml } from '../editorHtml';

describe('sanitizeEditorHtml', () => {
    test('removes a pasted image', () => {
        expect(sanitizeEditorHtml('<html><p>Hi<img src="https://example.com/a.png"></p></html>')).toBe('<p>Hi</p>');
    });

    test('returns an empty string for markup without text', () => {
        expect(sanitizeEditorHtml('<html>\n<p></p><br>\n</html>')).toBe('');
    });

    test('makes a detected link absolute', () => {
        expect(sanitizeEditorHtml('<a href="example.com">Site</a>')).toBe('<a href="https://example.com">Site</a>');
    });
});

test.each([
    [' example.com/a?b=1 ', 'https://example.com/a?b=1'],
    ['http://example.com', 'http://example.com'],
    ['mara@example.com', 'mailto:mara@example.com'],
    ['javascript:alert(document.title)', null],
    ['two words', null],
])('normalizeLinkUrl turns %j into %j', (text, expectedUrl) => {
    expect(normalizeLinkUrl(text)).toBe(expectedUrl);
});
