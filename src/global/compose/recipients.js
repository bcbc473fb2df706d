export const RECIPIENT_FIELDS = ['to', 'cc', 'bcc'];

export function formatRecipient({ name, address }) {
    if (!name) {
        return address;
    }
    const needsQuotes = /[",;<>()@\\]/.test(name);
    return needsQuotes ? `"${name.replace(/["\\]/g, '\\$&')}" <${address}>` : `${name} <${address}>`;
}

export function formatRecipients(recipients) {
    return recipients.map(formatRecipient).join(', ');
}

/** Keeps the first position of each address, and the first name that is not empty. */
export function deduplicateRecipients(recipients) {
    const namesByAddress = new Map();
    for (const { name, address } of recipients) {
        namesByAddress.set(address, namesByAddress.get(address) || name || '');
    }
    return [...namesByAddress].map(([address, name]) => ({ name, address }));
}

/** Converts the addresses to lower case, and removes repeated and empty ones. */
export function normalizeRecipients(recipients) {
    const lowerCaseRecipients = recipients.map(({ name, address }) => ({ name, address: address.toLowerCase() }));
    return deduplicateRecipients(lowerCaseRecipients).filter(({ address }) => address);
}

export function listRecipients({ to, cc, bcc }) {
    return deduplicateRecipients([...to, ...cc, ...bcc]);
}

export function listAddresses(recipients) {
    return recipients.map(recipient => recipient.address);
}

export function formatRecipientNames(recipients) {
    return recipients.map(({ name, address }) => name || address).join(', ');
}
