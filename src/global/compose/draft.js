import { isAddressInputComplete, parseAddressList } from './addressList';
import { convertTextToEditorHtml, sanitizeEditorHtml } from './editorHtml';
import { deduplicateRecipients, listRecipients, RECIPIENT_FIELDS } from './recipients';

/**
 * @typedef {{name: string, address: string}} Recipient `name` is sent with the mail.
 *
 * @typedef {object} Draft
 * @property {{id: string, address: string} | null} alias The sending alias, or null for the main address.
 * @property {Recipient[]} to
 * @property {Recipient[]} cc
 * @property {Recipient[]} bcc
 * @property {{to: string, cc: string, bcc: string}} typedText Text in each recipient field that is not a recipient yet.
 * @property {string} subject
 * @property {string} bodyHtml The editor's content.
 * @property {boolean} includesSignature Ignored when `alias` is set.
 * @property {{html: string, text: string, attachments: object[]} | null} quote Quoted mail and its inline images.
 * @property {object[]} attachments File references.
 * @property {string | null} inReplyTo
 * @property {string[]} references
 */

/** @returns {Draft} `text` is the body as plain text, an alternative to `bodyHtml`. */
export function createDraft({ text = '', ...fields } = {}) {
    return {
        alias: null,
        to: [],
        cc: [],
        bcc: [],
        typedText: { to: '', cc: '', bcc: '' },
        subject: '',
        bodyHtml: convertTextToEditorHtml(text),
        includesSignature: true,
        quote: null,
        attachments: [],
        inReplyTo: null,
        references: [],
        ...fields,
    };
}

/** Appends `recipients` to `field` in place of the field's typed text. */
export function addRecipients(draft, field, recipients) {
    return {
        ...draft,
        [field]: deduplicateRecipients([...draft[field], ...recipients]),
        typedText: { ...draft.typedText, [field]: '' },
    };
}

export function commitTypedText(draft, field) {
    const text = draft.typedText[field];
    return text ? addRecipients(draft, field, parseAddressList(text)) : draft;
}

/** Stores the text of a recipient field, and turns it into recipients once a separator or a paste completes it. */
export function setTypedText(draft, field, text) {
    const nextDraft = { ...draft, typedText: { ...draft.typedText, [field]: text } };
    return isAddressInputComplete(draft.typedText[field], text) ? commitTypedText(nextDraft, field) : nextDraft;
}

export function removeRecipient(draft, field, { address }) {
    return { ...draft, [field]: draft[field].filter(recipient => recipient.address !== address) };
}

/** Turns `recipient` back into the field's typed text. */
export function editRecipient(draft, field, recipient) {
    const nextDraft = removeRecipient(commitTypedText(draft, field), field, recipient);
    return { ...nextDraft, typedText: { ...nextDraft.typedText, [field]: recipient.address } };
}

export function commitAllTypedText(draft) {
    return RECIPIENT_FIELDS.reduce(commitTypedText, draft);
}

export function listAttachments({ attachments, quote }) {
    return [...attachments, ...(quote?.attachments ?? [])];
}

export function isBlankDraft(draft) {
    const hasItems = listRecipients(commitAllTypedText(draft)).length > 0 || draft.attachments.length > 0;
    return !hasItems && !draft.quote && !draft.subject.trim() && !sanitizeEditorHtml(draft.bodyHtml);
}
