import { concat } from 'hpke';

import { DecryptionError, SignatureError } from './errors';
import { FORMAT_HEADER, formatContext, NONCE_BYTES, NUL_SEPARATOR, SIGNATURE_BYTES, stripFormatHeader } from './format';

const MAX_CACHED_VERIFIER_COUNT = 1000;

/** Records: AES-256-GCM bound to a purpose and an id, holding bytes, JSON or signed JSON. */
export function createRecordCipher(crypto) {
    const verifiersByPublicKey = new Map();

    function sealRecord({ key, purpose, id, plaintext }) {
        const associatedData = crypto.encodeUtf8(formatContext(purpose, id));
        const nonce = crypto.getRandomBytes(NONCE_BYTES);
        return crypto.encodeBase64(
            concat(FORMAT_HEADER, nonce, crypto.encryptAesGcm({ key, nonce, associatedData, plaintext })),
        );
    }

    function openRecord({ key, purpose, id, record }) {
        try {
            const associatedData = crypto.encodeUtf8(formatContext(purpose, id));
            const body = stripFormatHeader(crypto.decodeBase64(record));
            const nonce = body.subarray(0, NONCE_BYTES);
            return crypto.decryptAesGcm({ key, nonce, associatedData, ciphertext: body.subarray(NONCE_BYTES) });
        } catch (cause) {
            throw new DecryptionError(`Cannot decrypt the record with purpose "${purpose}"`, { cause });
        }
    }

    function serializeContent(content) {
        return crypto.encodeUtf8(JSON.stringify(content));
    }

    function parseContent(contentBytes) {
        try {
            return JSON.parse(crypto.decodeUtf8(contentBytes));
        } catch {
            // No `cause`: a JSON syntax error quotes the plaintext.
            throw new DecryptionError('The decrypted content is not valid JSON');
        }
    }

    function buildSignedMessage(purpose, id, contentBytes) {
        return concat(crypto.encodeUtf8(formatContext(purpose, id)), NUL_SEPARATOR, contentBytes);
    }

    function getVerifier(signingPublicKey) {
        if (!verifiersByPublicKey.has(signingPublicKey)) {
            if (verifiersByPublicKey.size >= MAX_CACHED_VERIFIER_COUNT) {
                verifiersByPublicKey.clear();
            }
            verifiersByPublicKey.set(signingPublicKey, crypto.importEd25519PublicKey(crypto.decodeBase64(signingPublicKey)));
        }
        return verifiersByPublicKey.get(signingPublicKey);
    }

    function isSignatureValid({ signingPublicKey, message, signature }) {
        try {
            return getVerifier(signingPublicKey).verifySignature(message, signature);
        } catch {
            // The primitives throw on a malformed key or signature, and both come from the server.
            return false;
        }
    }

    function sealJson({ key, purpose, id, content }) {
        return sealRecord({ key, purpose, id, plaintext: serializeContent(content) });
    }

    function openJson({ key, purpose, id, record }) {
        return parseContent(openRecord({ key, purpose, id, record }));
    }

    function sealSignedJson({ key, purpose, id, content, identity }) {
        const contentBytes = serializeContent(content);
        const signature = identity.signingKey.signMessage(buildSignedMessage(purpose, id, contentBytes));
        return sealRecord({ key, purpose, id, plaintext: concat(signature, contentBytes) });
    }

    function openSignedJson({ key, purpose, id, record, signingPublicKey }) {
        const plaintext = openRecord({ key, purpose, id, record });
        const signature = plaintext.subarray(0, SIGNATURE_BYTES);
        const contentBytes = plaintext.subarray(SIGNATURE_BYTES);
        if (!isSignatureValid({ signingPublicKey, message: buildSignedMessage(purpose, id, contentBytes), signature })) {
            throw new SignatureError(`The record with purpose "${purpose}" is not signed by signingPublicKey`);
        }
        return parseContent(contentBytes);
    }

    return { sealRecord, openRecord, sealJson, openJson, sealSignedJson, openSignedJson };
}
