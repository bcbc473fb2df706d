import { buildPreview } from '../preview';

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
