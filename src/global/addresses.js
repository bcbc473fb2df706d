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

/** Returns the text before the `@` of `address`, or all of it if it has none. */
export function getLocalPart(address) {
    return address.split('@')[0];
}

export function getDomain(address) {
    return address.split('@').at(-1);
}

/** `robin+shop@…` gives `robin@…`. */
export function removeAddressTag(address) {
    return address.replace(/\+[^@]*@/, '@');
}

/** Returns the canonical address of the mailbox that receives mail for `address`: in lower case, without a tag. */
export function getMailboxAddress(address) {
    return removeAddressTag(address.toLowerCase());
}

/** The domain alone decides, so a failed key lookup cannot downgrade a message to plaintext. */
export function isInternalAddress({ mailDomain }, address) {
    return address.toLowerCase().endsWith(`@${mailDomain}`);
}
