import { concat } from 'hpke';

import { CryptoError, DecryptionError } from './errors';
import { FORMAT_HEADER, formatContext, KEY_BYTES, stripFormatHeader } from './format';
import { createHpkeKey, createHpkeSuite } from './hpkeSuite';

// The purpose alone decides whether a signature is required, so omitting `signingPublicKey` cannot skip the check.
const UNSIGNED_PURPOSE = 'inbound-mail';

/** Envelopes: one record under a session key, and that key wrapped to each reader. */
export function createEnvelopeCipher(crypto, recordCipher) {
    const suite = createHpkeSuite(crypto);

    async function wrapKey({ publicKey, purpose, id, key }) {
        const info = crypto.encodeUtf8(formatContext(purpose, id));
        try {
            const recipientKey = createHpkeKey('public', crypto.decodeBase64(publicKey));
            const { encapsulatedSecret, ciphertext } = await suite.Seal(recipientKey, key, { info });
            return crypto.encodeBase64(concat(FORMAT_HEADER, encapsulatedSecret, ciphertext));
        } catch (cause) {
            throw new CryptoError(`Cannot wrap the key with purpose "${purpose}" to publicKey`, { cause });
        }
    }

    async function unwrapKey({ identity, purpose, id, wrappedKey }) {
        const privateKey = createHpkeKey('private', identity.encryptionKey);
        try {
            const info = crypto.encodeUtf8(formatContext(purpose, id));
            const body = stripFormatHeader(crypto.decodeBase64(wrappedKey));
            return await suite.Open(privateKey, body.subarray(0, KEY_BYTES), body.subarray(KEY_BYTES), { info });
        } catch (cause) {
            throw new DecryptionError(`Cannot unwrap the key with purpose "${purpose}"`, { cause });
        }
    }

    function sealEnvelope({
        purpose,
        content,
        identity,
        envelopeId = crypto.createUuid(),
        sessionKey = crypto.getRandomBytes(KEY_BYTES),
    }) {
        const sealContent = purpose === UNSIGNED_PURPOSE ? recordCipher.sealJson : recordCipher.sealSignedJson;
        return {
            envelopeId,
            sessionKey,
            encBody: sealContent({ key: sessionKey, purpose, id: envelopeId, content, identity }),
        };
    }

    async function openEnvelope({ purpose, envelopeId, encBody, encSessionKey, identity, signingPublicKey }) {
        const sessionKey = await unwrapKey({ identity, purpose, id: envelopeId, wrappedKey: encSessionKey });
        const openContent = purpose === UNSIGNED_PURPOSE ? recordCipher.openJson : recordCipher.openSignedJson;
        const content = openContent({ key: sessionKey, purpose, id: envelopeId, record: encBody, signingPublicKey });
        return { content, sessionKey };
    }

    return { wrapKey, unwrapKey, sealEnvelope, openEnvelope };
}
