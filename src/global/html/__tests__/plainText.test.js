import fc from 'fast-check';

import { convertHtmlToText } from '../plainText';
import { convertTextToHtml } from '../textToHtml';

describe('convertHtmlToText', () => {
    test.each([
        ['separates paragraphs', '<p>One</p>\n<p>Two</p>', 'One\n\nTwo'],
        ['keeps line breaks', 'One<br>Two<div>Three</div>', 'One\nTwo\nThree'],
        ['joins inline elements', 'un<b>believ</b>able <i>news</i>', 'unbelievable news'],
        ['decodes character references', 'Tom &amp; J&ouml;rg&nbsp;&nbsp;&#x1F512;', 'Tom & Jörg 🔒'],
        ['separates table cells', '<table><tr><td>Total</td><td>9</td></tr><tr><td>Tax</td></tr></table>', 'Total 9\nTax'],
        ['marks list items', '<ul><li>A</li></ul><ol><li><p>B</p></li><li>C</li></ol>', '• A\n\n1. B\n\n2. C'],
        ['skips code and metadata', '<title>T</title><style>p {}</style><script>run()</script>Text', 'Text'],
        ['skips hidden elements', '<div style="display: none"><b>Hidden</b></div>Text', 'Text'],
        ['removes preview padding', 'One&nbsp;&zwnj;&nbsp;&zwnj;Two', 'One Two'],
        ['keeps preformatted text', '<pre>a  b\n c</pre>', 'a  b\n c'],
    ])('%s', (_, html, expectedText) => {
        expect(convertHtmlToText(html)).toBe(expectedText);
    });

    test('appends a URL that differs from its link text', () => {
        const html = '<a href="https://a.example/">Site</a> <a href="https://b.example/">https://b.example/</a>';

        expect(convertHtmlToText(html, { includeLinkUrls: true })).toBe('Site <https://a.example/> https://b.example/');
    });

    test('reads 10,000 nested elements', () => {
        expect(convertHtmlToText(`${'<div>'.repeat(10000)}Deep`)).toBe('Deep');
    });
});

describe('convertTextToHtml', () => {
    test('links a URL without its trailing punctuation', () => {
        expect(convertTextToHtml('See https://a.example/?b=1&c=2.')).toContain('<a href="https://a.example/?b=1&amp;c=2">');
    });

    test('links a mail address', () => {
        expect(convertTextToHtml('Ask mara@example.com')).toContain('<a href="mailto:mara@example.com">');
    });

    test('nests quoted lines', () => {
        const html = convertTextToHtml('New\n> Old\n> > Older').replace(/<\/?div[^>]*>| type="cite"/g, '');

        expect(html).toBe('New<blockquote>Old<blockquote>Older</blockquote></blockquote>');
    });

    test('any text survives the conversion to HTML and back', () => {
        const wordArbitrary = fc.oneof(
            fc.stringMatching(/^[!-~]{1,12}$/),
            fc.webUrl(),
            fc.constantFrom('<script>', '&amp;', '<!--'),
        );

        fc.assert(
            fc.property(fc.array(wordArbitrary), words => {
                const text = ['Start', ...words].join(' ');
                expect(convertHtmlToText(convertTextToHtml(text))).toBe(text);
            }),
            { seed: 1 },
        );
    });
});
