import { Buffer } from 'node:buffer';
import nodeCrypto from 'node:crypto';

import { createCryptoService } from '~/platform/createCryptoService';

function encodeBytes(bytes, encoding) {
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString(encoding);
}

/** The phone's adapter code on node:crypto, whose API quick-crypto implements. */
export const crypto = createCryptoService(nodeCrypto, {
    encodeBase64: bytes => encodeBytes(bytes, 'base64'),
    decodeBase64: text => new Uint8Array(Buffer.from(text, 'base64')),
    encodeUtf8: text => new Uint8Array(Buffer.from(text, 'utf8')),
    decodeUtf8: bytes => encodeBytes(bytes, 'utf8'),
});
