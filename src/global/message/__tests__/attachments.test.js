import { MAX_DATA_URI_BYTES } from '~/global/files/limits';

import { splitAttachments } from '../attachments';

const LOGO = { contentType: 'image/png', sizeBytes: 4000 };

test.each([
    ['a logo', 0, LOGO],
    ['a photo', 1, { contentType: 'image/jpeg', sizeBytes: 2_000_000 }],
    ['a document', 1, { contentType: 'application/pdf', sizeBytes: 4000 }],
])('%s inside the body gives %i listed files', (description, expectedCount, fields) => {
    const content = { html: '<img src="cid:part1">', attachments: [{ contentId: 'part1', ...fields }] };

    expect(splitAttachments(content).files).toHaveLength(expectedCount);
});

test('an image that is too large for the body is only listed', () => {
    const photo = { contentId: 'part1', contentType: 'image/jpeg', sizeBytes: MAX_DATA_URI_BYTES + 1 };

    const result = splitAttachments({ html: '<img src="cid:part1">', attachments: [photo] });

    expect(result).toEqual({ inlineImages: [], files: [photo] });
});

test.each([
    ['<img src="cid:logo%40example.com">', 'logo@example.com'],
    ['<img src="cid:logo (1).png">', 'logo (1).png'],
    ['<img src=CID:logo>', 'logo'],
    ['<td style="background:url(cid:logo)">', 'logo'],
])('%s refers to the Content-ID %j', (html, contentId) => {
    expect(splitAttachments({ html, attachments: [{ ...LOGO, contentId }] }).inlineImages).toHaveLength(1);
});

test('an image whose Content-ID is only a prefix of a referenced one is listed', () => {
    const image = { ...LOGO, contentId: 'part1' };

    expect(splitAttachments({ html: '<img src="cid:part10">', attachments: [image] }).files).toEqual([image]);
});
