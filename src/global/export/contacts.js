import { getContacts } from '~/global/contacts/people';

import { writeTextFile } from './textFile';

// Either 74 ASCII characters or 18 code points of up to 4 bytes fit a folded line's 75 octets.
const FOLDED_LINE_TEXT = /[ -~]{1,74}$|[ -~]{19,74}|[^]{1,18}/gu;

function escapeText(text) {
    return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');
}

function foldLine(line) {
    return `${line.match(FOLDED_LINE_TEXT).join('\r\n ')}\r\n`;
}

/** Formats a vCard 3.0 (RFC 2426), the version that every address book imports. */
export function formatVcard({ name, address }) {
    const lines = [
        'BEGIN:VCARD',
        'VERSION:3.0',
        `FN:${escapeText(name || address)}`,
        `N:;${escapeText(name)};;;`,
        `EMAIL;TYPE=INTERNET:${escapeText(address)}`,
        'END:VCARD',
    ];
    return lines.map(foldLine).join('');
}

export async function exportContacts(session, { signal }) {
    const contacts = await getContacts(session);
    const description = { fileName: 'letterlock-contacts.vcf', contentType: 'text/vcard', signal };
    const file = await writeTextFile(session, description, writeText => writeText(contacts.map(formatVcard).join('')));
    return { files: [file], skippedCount: 0 };
}
