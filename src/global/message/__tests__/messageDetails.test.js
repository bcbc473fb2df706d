import { MAX_DATA_URI_BYTES } from '~/global/files/limits';

import { canReplyAll, findReplyTarget, splitAttachments } from '../messageDetails';

test.each([
    ['a logo', 0, { contentType: 'image/png', sizeBytes: 4000 }],
    ['a photo', 1, { contentType: 'image/jpeg', sizeBytes: 2_000_000 }],
    ['a document', 1, { contentType: 'application/pdf', sizeBytes: 4000 }],
])('%s inside the body gives %i listed files', (description, expectedCount, fields) => {
    const content = { html: '<img src="cid:part1">', attachments: [{ contentId: 'part1', ...fields }] };

    expect(splitAttachments(content).files).toHaveLength(expectedCount);
});

test.each([
    [['Robin+shop@letterlock.test'], false],
    [['robin@letterlock.test', 'mara@example.com'], false],
    [['robin@letterlock.test', 'jonas@example.com'], true],
    [['list@example.com'], true],
])('for mail from mara@example.com to %j, canReplyAll is %s', (addresses, expected) => {
    const message = {
        from: { address: 'mara@example.com' },
        deliveredTo: 'robin@letterlock.test',
        content: { to: addresses.map(address => ({ address })), cc: [] },
    };

    expect(canReplyAll(message)).toBe(expected);
});

test('an image that is too large for the body is only listed', () => {
    const photo = { contentId: 'part1', contentType: 'image/jpeg', sizeBytes: MAX_DATA_URI_BYTES + 1 };

    const result = splitAttachments({ html: '<img src="cid:part1">', attachments: [photo] });

    expect(result).toEqual({ inlineImages: [], files: [photo] });
});

test('a reply skips the failure notice at the end of a thread', () => {
    const messages = ['robin@letterlock.test', 'mailer-daemon@letterlock.test'].map(address => ({
        from: { address },
        content: {},
    }));

    expect(findReplyTarget(messages)).toBe(messages[0]);
});
