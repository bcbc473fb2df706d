import { buildMailPreview, buildMatchExcerpts, buildPreview, getBodyText } from '../preview';

test.each([
    ['joins lines', 'Hello,\n\nsee you soon', 'Hello, see you soon'],
    ['drops a quote and its attribution', 'Agreed.\n\nOn Friday, Mara wrote:\n> Shall we?\n> At six', 'Agreed.'],
    ['keeps a reply below the quote', '> Shall we?\n\nYes.', 'Yes.'],
    ['drops zero-width padding', 'Offer\u200C \u200C \u034F ends', 'Offer ends'],
])('buildPreview %s', (name, bodyText, expectedPreview) => {
    expect(buildPreview(bodyText)).toBe(expectedPreview);
});

test('buildPreview does not split an emoji', () => {
    expect(buildPreview(`a${'🔒'.repeat(500)}`)).toBe(`a${'🔒'.repeat(139)}`);
});

test('the preview of an HTML reply omits its quote', () => {
    const content = {
        inReplyTo: 'first@example.com',
        html: '<div>Agreed.</div><div class="gmail_quote">On Friday, Mara wrote:<blockquote>Shall we?</blockquote></div>',
    };

    expect(buildMailPreview(content, getBodyText(content))).toBe('Agreed.');
});

test.each([
    ['About the deposit', 'About the deposit'],
    ['Minutes of the meeting about the deposit', '…the deposit'],
])('a search result shows the subject %j as %j', (subject, expectedSubject) => {
    const row = { subject, preview: '', bodyText: '', fileNames: '' };

    expect(buildMatchExcerpts(row, 'deposit').subject).toBe(expectedSubject);
});
