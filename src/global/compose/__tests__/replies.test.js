import { createForwardDraft, createReplyDraft } from '../replies';

const MAIN = { name: 'Robin', address: 'robin@letterlock.test' };
const ALIAS = { id: 'alias-id', address: 'quiet-fox@letterlock.test' };
const MARA = { name: 'Mara', address: 'mara@example.com' };
const JONAS = { name: '', address: 'jonas@example.com' };
const LIST = { name: '', address: 'list@example.com' };
const LOGO = { fileName: 'logo.png', contentType: 'image/png', sizeBytes: 2000, contentId: 'logo@example.com' };
const LEASE = { fileName: 'lease.pdf', contentType: 'application/pdf', sizeBytes: 90000, contentId: null };

const translate = (key, values = {}) => [key, ...Object.values(values)].join(' ');
const OPTIONS = { ownAddresses: [MAIN.address, ALIAS.address], translate };

function createMail({ content, ...fields } = {}) {
    return {
        aliasId: null,
        deliveredTo: MAIN.address,
        isOutgoing: false,
        from: MARA,
        subject: 'Lease',
        ...fields,
        content: {
            to: [MAIN],
            cc: [],
            replyTo: [],
            sentAt: '2027-01-15T09:02:30+01:00',
            messageId: 'third@example.com',
            inReplyTo: null,
            references: [],
            text: 'One\nTwo',
            html: null,
            attachments: [],
            ...content,
        },
    };
}

describe('createReplyDraft', () => {
    test('addresses only the sender', () => {
        const draft = createReplyDraft(createMail({ content: { cc: [JONAS] } }), OPTIONS);

        expect(draft).toMatchObject({ to: [MARA], cc: [] });
    });

    test('prefers Reply-To', () => {
        expect(createReplyDraft(createMail({ content: { replyTo: [LIST] } }), OPTIONS).to).toEqual([LIST]);
    });

    test('copies everyone but the own addresses for reply all', () => {
        const ownRecipients = [{ address: 'Robin+rent@letterlock.test' }, { address: ALIAS.address }];
        const mail = createMail({ content: { to: [...ownRecipients, JONAS], cc: [MARA, LIST] } });

        expect(createReplyDraft(mail, { ...OPTIONS, replyAll: true })).toMatchObject({ to: [MARA], cc: [JONAS, LIST] });
    });

    test('sends from the alias in the SMTP envelope when no header names it', () => {
        const mail = createMail({ aliasId: ALIAS.id, deliveredTo: ALIAS.address, content: { to: [LIST] } });

        expect(createReplyDraft(mail, OPTIONS).alias).toEqual(ALIAS);
    });

    test('follows up on sent mail from its alias to its recipients', () => {
        const mail = createMail({
            aliasId: ALIAS.id,
            deliveredTo: null,
            isOutgoing: true,
            from: ALIAS,
            content: { to: [MARA] },
        });

        expect(createReplyDraft(mail, OPTIONS)).toMatchObject({ alias: ALIAS, to: [MARA] });
    });

    test.each([
        ['Lease', 'Re: Lease'],
        ['RE: Lease', 'RE: Lease'],
    ])('answers the subject %j with %j', (subject, expectedSubject) => {
        expect(createReplyDraft(createMail({ subject }), OPTIONS).subject).toBe(expectedSubject);
    });

    test('continues the thread', () => {
        const mail = createMail({ content: { references: ['first@example.com'], inReplyTo: 'second@example.com' } });

        expect(createReplyDraft(mail, OPTIONS)).toMatchObject({
            inReplyTo: 'third@example.com',
            references: ['first@example.com', 'second@example.com', 'third@example.com'],
        });
    });

    test('keeps the first and the latest references of a long thread', () => {
        const ids = Array.from({ length: 50 }, (_, index) => `${index}@example.com`);

        const { references } = createReplyDraft(createMail({ content: { references: ids } }), OPTIONS);

        expect(references).toEqual([ids[0], ...ids.slice(-18), 'third@example.com']);
    });

    test('quotes the text under an attribution in UTC', () => {
        expect(createReplyDraft(createMail(), OPTIONS).quote.text).toBe(
            'quote.attribution Fri, 15 Jan 2027 08:02 UTC Mara <mara@example.com>\n> One\n> Two',
        );
    });

    test('escapes markup in the name of the sender', () => {
        const mail = createMail({ from: { ...MARA, name: '<img src=https://example.com/a.png>' } });

        expect(createReplyDraft(mail, OPTIONS).quote.html).not.toContain('<img');
    });

    test('keeps inline images and leaves out other attachments', () => {
        const mail = createMail({ content: { html: '<img src="cid:logo@example.com">', attachments: [LOGO, LEASE] } });

        expect(createReplyDraft(mail, OPTIONS)).toMatchObject({ attachments: [], quote: { attachments: [LOGO] } });
    });
});

describe('createForwardDraft', () => {
    test('keeps attachments and inline images', () => {
        const mail = createMail({ content: { html: '<img src="cid:logo@example.com">', attachments: [LOGO, LEASE] } });

        expect(createForwardDraft(mail, OPTIONS)).toMatchObject({ attachments: [LEASE], quote: { attachments: [LOGO] } });
    });

    test('starts a new thread without recipients', () => {
        expect(createForwardDraft(createMail(), OPTIONS)).toMatchObject({ subject: 'Fwd: Lease', to: [], references: [] });
    });
});
