import { DecryptionError } from './errors';

export const FORMAT_HEADER = Uint8Array.of(0x01);
export const NUL_SEPARATOR = Uint8Array.of(0x00);
export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
export const SIGNATURE_BYTES = 64;

export function formatLabel(label) {
    return `letterlock/v1/${label}`;
}

export function formatContext(purpose, id) {
    if (!purpose || !id) {
        throw new TypeError('purpose and id must be non-empty');
    }
    return formatLabel(`${purpose}/${id}`);
}

export function stripFormatHeader(bytes) {
    if (bytes[0] !== FORMAT_HEADER[0]) {
        throw new DecryptionError(`Unsupported format version ${bytes[0]}`);
    }
    return bytes.subarray(FORMAT_HEADER.length);
}
