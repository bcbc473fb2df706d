const CONTACT_CODE_PATTERN = /letterlock:\/\/contact\/([a-z0-9.]+@[a-z0-9.-]+)#(\d{30})(?!\d)/;
const SAFETY_CODE_PATTERN = /^letterlock:\/\/verify\/(\d{60})$/;

/** The content of a user's own QR code. The fingerprint lets the scanner check the keys that the server returns. */
export function formatContactCode({ address, fingerprint }) {
    return `letterlock://contact/${address}#${fingerprint}`;
}

export function parseContactCode(text) {
    const match = CONTACT_CODE_PATTERN.exec(text);
    return match && { address: match[1], fingerprint: match[2] };
}

export function formatSafetyCode(safetyNumber) {
    return `letterlock://verify/${safetyNumber}`;
}

export function parseSafetyCode(text) {
    return SAFETY_CODE_PATTERN.exec(text)?.[1] ?? null;
}
