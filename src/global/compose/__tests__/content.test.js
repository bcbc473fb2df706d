import { buildMailContent } from '../content';
import { createDraft } from '../draft';

const OPTIONS = {
    mainAddress: 'robin@letterlock.test',
    preferences: { displayName: 'Robin Vale', signature: 'Robin <3' },
    messageId: 'id@letterlock.test',
    sentAt: new Date(0),
    plaintextCopySent: false,
};

test('the text part holds body, signature and quote in that order', () => {
    const draft = createDraft({ text: 'One\nTwo\n\nThree', quote: { text: '> Zero', html: '', attachments: [] } });

    expect(buildMailContent(draft, OPTIONS).text).toBe('One\nTwo\n\nThree\n\nRobin <3\n\n> Zero');
});

test('the HTML part keeps formatting and escapes the signature', () => {
    expect(buildMailContent(createDraft({ bodyHtml: '<html><p><b>Hi</b></p></html>' }), OPTIONS).html).toBe(
        '<div dir="auto"><b>Hi</b></div><br /><div dir="auto">Robin &lt;3</div>',
    );
});

test('mail from the main address carries the display name', () => {
    expect(buildMailContent(createDraft(), OPTIONS).from).toEqual({ name: 'Robin Vale', address: 'robin@letterlock.test' });
});

test('mail from an alias carries no address, name or signature of the account', () => {
    const draft = createDraft({ alias: { id: 'alias-id', address: 'quiet-fox@letterlock.test' }, text: 'Hello' });

    expect(JSON.stringify(buildMailContent(draft, OPTIONS))).not.toMatch(/robin/i);
});

test('the content names no Bcc recipient', () => {
    const draft = createDraft({ bcc: [{ name: 'Jonas', address: 'jonas@example.com' }] });

    expect(JSON.stringify(buildMailContent(draft, OPTIONS))).not.toMatch(/jonas/i);
});
