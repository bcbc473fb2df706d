export const RECIPIENT_FIELDS = ['to', 'cc', 'bcc'];

const MAX_ADDRESS_LENGTH = 254;
const LOCAL_PART_PATTERN = /^[^\s"(),.:;<>@[\\\]]+(\.[^\s"(),.:;<>@[\\\]]+)*$/;
const DOMAIN_LABEL_PATTERN = /^(?!-)[a-z0-9\u00a1-\uffff-]{1,63}(?<!-)$/;
const CONTROL_CHARACTER_PATTERN = /[^\u0020-\u007e\u00a0-\uffff]/;

export function isValidAddress(address) {
    const parts = address.split('@');
    if (parts.length !== 2 || address.length > MAX_ADDRESS_LENGTH || CONTROL_CHARACTER_PATTERN.test(address)) {
        return false;
    }
    const [localPart, domain] = parts;
    const labels = domain.split('.');
    return (
        LOCAL_PART_PATTERN.test(localPart) && labels.length > 1 && labels.every(label => DOMAIN_LABEL_PATTERN.test(label))
    );
}

/** Returns the address of the mailbox that receives mail for `address`: `robin+shop@…` gives `robin@…`. */
export function removeAddressTag(address) {
    return address.replace(/\+[^@]*@/, '@');
}

export function formatRecipient({ name, address }) {
    if (!name) {
        return address;
    }
    const needsQuotes = /[",;<>()@\\]/.test(name);
    return needsQuotes ? `"${name.replace(/["\\]/g, '\\$&')}" <${address}>` : `${name} <${address}>`;
}

/** Keeps the first position of each address, and the first name that is not empty. */
export function deduplicateRecipients(recipients) {
    const namesByAddress = new Map();
    for (const { name, address } of recipients) {
        namesByAddress.set(address, namesByAddress.get(address) || name || '');
    }
    return [...namesByAddress].map(([address, name]) => ({ name, address }));
}

export function listRecipients({ to, cc, bcc }) {
    return deduplicateRecipients([...to, ...cc, ...bcc]);
}

export function formatRecipientNames(recipients) {
    return recipients.map(({ name, address }) => name || address).join(', ');
}
