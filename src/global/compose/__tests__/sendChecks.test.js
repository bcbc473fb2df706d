import { createDraft } from '../draft';
import { findMainAddressLeak, MAX_ATTACHMENT_BYTES, validateDraft } from '../sendChecks';

const MAIN_ADDRESS = 'robin.vale@letterlock.test';
const alias = { id: 'alias-id', address: 'quiet-fox@letterlock.test' };
const to = [{ address: 'mara@example.com' }];

describe('validateDraft', () => {
    test.each([
        ['no_recipients', {}],
        ['invalid_recipient', { to, bcc: [{ address: 'mara' }] }],
        ['too_many_recipients', { to: Array.from({ length: 101 }, (_, index) => ({ address: `${index}@example.com` })) }],
        ['subject_too_long', { to, subject: 'a'.repeat(999) }],
        ['too_many_attachments', { to, attachments: Array(101).fill({ sizeBytes: 1 }) }],
        ['attachments_too_large', { to, attachments: [{ sizeBytes: MAX_ATTACHMENT_BYTES }, { sizeBytes: 1 }] }],
    ])('throws %s', (code, fields) => {
        expect(() => validateDraft(createDraft(fields))).toThrow(expect.objectContaining({ code }));
    });
});

describe('findMainAddressLeak', () => {
    test.each([
        ['recipients', { cc: [{ address: MAIN_ADDRESS }] }],
        ['text', { text: 'Write to Robin.Vale@Letterlock.test.' }],
        ['text', { subject: 'robin.vale+shop@letterlock.test' }],
        ['text', { bodyHtml: '<p><b>robin.vale</b>@letterlock.test</p>' }],
        ['text', { bodyHtml: '<a href="https://example.com/?u=robin.vale%40letterlock.test">Profile</a>' }],
        ['text', { attachments: [{ fileName: `${MAIN_ADDRESS}.vcf` }] }],
        ['quote', { quote: { text: `To: ${MAIN_ADDRESS}`, html: '', attachments: [] } }],
    ])('reports %s for %j', (part, fields) => {
        expect(findMainAddressLeak(createDraft({ alias, ...fields }), MAIN_ADDRESS)).toBe(part);
    });

    test('ignores a longer username that ends with the own one', () => {
        expect(findMainAddressLeak(createDraft({ alias, text: `dr.${MAIN_ADDRESS}` }), MAIN_ADDRESS)).toBeNull();
    });

    test('ignores mail from the main address', () => {
        expect(findMainAddressLeak(createDraft({ text: MAIN_ADDRESS }), MAIN_ADDRESS)).toBeNull();
    });
});
