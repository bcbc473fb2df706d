import { parseAddressList } from './addressList';

const MAILTO_PATTERN = /^mailto:([^?#]*)(?:\?([^#]*))?/i;

/** Parses an RFC 6068 link into `{to, cc, bcc, subject, text}`, or returns null for another scheme. Other fields are ignored. */
export function parseMailto(url) {
    const match = MAILTO_PATTERN.exec(url.trim());
    if (!match) {
        return null;
    }
    const [, path, query = ''] = match;
    // URLSearchParams reads `+` as a space; in a mailto link it is literal.
    const fields = [...new URLSearchParams(`to=${path.replaceAll('&', '%26')}&${query}`.replaceAll('+', '%2B'))];
    const getValues = fieldName => fields.filter(([name]) => name.toLowerCase() === fieldName).map(([, value]) => value);

    return {
        to: parseAddressList(getValues('to').join(',')),
        cc: parseAddressList(getValues('cc').join(',')),
        bcc: parseAddressList(getValues('bcc').join(',')),
        subject: (getValues('subject')[0] ?? '').replace(/[\r\n]+/g, ' '),
        text: (getValues('body')[0] ?? '').replace(/\r\n?/g, '\n'),
    };
}

/** Returns the RFC 6068 link for `address` with `fields`, such as `{subject, body}`. */
export function formatMailto(address, fields = {}) {
    const query = Object.entries(fields)
        .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
        .join('&');
    return `mailto:${encodeURIComponent(address)}${query && `?${query}`}`;
}
