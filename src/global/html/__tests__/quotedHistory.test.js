import { convertHtmlToText } from '../plainText';
import { findQuotedHistoryIndex } from '../quotedHistory';
import { convertTextToHtml } from '../textToHtml';

test.each([
    ['Gmail', '<div>Yes.</div><div class="gmail_quote"><div>On Monday, Mara wrote:</div><blockquote>Old</blockquote></div>'],
    ['Apple Mail', '<div>Yes.</div><div><br><blockquote type="cite">On Monday, Mara wrote:<br>Old</blockquote></div>'],
    ['Thunderbird', '<p>Yes.</p><div class="moz-cite-prefix">Mara:</div><blockquote type="cite">Old</blockquote>'],
    ['Outlook', '<div>Yes.</div><div id="appendonsend"></div><hr><div id="divRplyFwdMsg">From: Mara</div><div>Old</div>'],
    ['an unmarked quote', '<p>Yes.</p><p>Mara &lt;<a>m@example.com</a>&gt; wrote:</p><blockquote>Old</blockquote>'],
    ['plain text', convertTextToHtml('Yes.\n\nOn Monday, Mara wrote:\n> Old\n>> Older\n')],
    ['plain text from Outlook', convertTextToHtml('Yes.\n\n-----Original Message-----\nFrom: Mara\n\nOld')],
])('the history of %s starts after the new text', (_, html) => {
    const index = findQuotedHistoryIndex(html);

    expect(convertHtmlToText(html.slice(0, index))).toBe('Yes.');
});

test.each([
    ['mail without a quote', '<p>Hello</p>'],
    ['an inline reply', convertTextToHtml('Hi\n> Friday?\nYes.')],
    ['mail that is only a quote', convertTextToHtml('Mara wrote:\n> Old')],
    ['a quotation by the author', '<p>My favourite line:</p><blockquote>To be</blockquote>'],
])('%s has no history', (_, html) => {
    expect(findQuotedHistoryIndex(html)).toBeNull();
});
