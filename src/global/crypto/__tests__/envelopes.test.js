import fc from 'fast-check';

import { crypto } from '../../../../dev/fakes/crypto';
import { createCipher } from '../cipher';
import { CryptoError, DecryptionError, SignatureError } from '../errors';

const cipher = createCipher(crypto);
const [sender, recipient, stranger] = Array.from({ length: 3 }, () => cipher.createKeyring(cipher.createKey()).identity);
const content = { text: 'Grüße 🔒' };

/** Returns the arguments of `openEnvelope` for a mail from `sender` to `recipient`. */
async function sealMail() {
    const envelope = cipher.sealEnvelope({ purpose: 'mail', content, identity: sender });
    const encSessionKey = await cipher.wrapKey({
        publicKey: recipient.publicKey,
        purpose: 'mail',
        id: envelope.envelopeId,
        key: envelope.sessionKey,
    });
    return { ...envelope, purpose: 'mail', encSessionKey, identity: recipient, signingPublicKey: sender.signingPublicKey };
}

function listSingleByteChanges(base64) {
    const bytes = cipher.decodeBase64(base64);
    return Array.from(bytes, (_, changedIndex) =>
        cipher.encodeBase64(bytes.map((byte, index) => (index === changedIndex ? byte ^ 1 : byte))),
    );
}

test('the recipient opens a sealed envelope', async () => {
    const mail = await sealMail();

    await expect(cipher.openEnvelope(mail)).resolves.toEqual({ content, sessionKey: mail.sessionKey });
});

test.each(['encBody', 'encSessionKey'])('a change to any byte of %s is rejected', async field => {
    const mail = await sealMail();

    for (const changedValue of listSingleByteChanges(mail[field])) {
        await expect(cipher.openEnvelope({ ...mail, [field]: changedValue })).rejects.toThrow(DecryptionError);
    }
});

test.each([
    ['another purpose', { purpose: 'chat-message' }],
    ['the unsigned purpose', { purpose: 'inbound-mail' }],
    ['another envelope id', { envelopeId: cipher.createId() }],
    ['another private key', { identity: stranger }],
    ['malformed base64', { encBody: '%%%' }],
    ['a missing body', { encBody: null }],
    ['a missing wrapped key', { encSessionKey: undefined }],
])('opening with %s is rejected', async (_, overrides) => {
    const mail = await sealMail();

    await expect(cipher.openEnvelope({ ...mail, ...overrides })).rejects.toThrow(DecryptionError);
});

test.each([
    ['another signer', stranger.signingPublicKey],
    ['a malformed signing key', 'AAAA'],
    ['no signing key', undefined],
])('verifying against %s is rejected', async (_, signingPublicKey) => {
    const mail = await sealMail();

    await expect(cipher.openEnvelope({ ...mail, signingPublicKey })).rejects.toThrow(SignatureError);
});

test('a record does not open under another id', () => {
    const key = cipher.createKey();
    const record = cipher.sealJson({ key, purpose: 'draft', id: 'first', content });

    expect(() => cipher.openJson({ key, purpose: 'draft', id: 'second', record })).toThrow(DecryptionError);
});

test('a holder of the key cannot move a signature to another context', () => {
    const options = { key: cipher.createKey(), purpose: 'reaction', signingPublicKey: sender.signingPublicKey };
    const signedRecord = cipher.sealSignedJson({ ...options, id: 'first', content, identity: sender });
    const plaintext = cipher.openRecord({ ...options, id: 'first', record: signedRecord });

    const record = cipher.sealRecord({ ...options, id: 'second', plaintext });

    expect(() => cipher.openSignedJson({ ...options, id: 'second', record })).toThrow(SignatureError);
});

test('a record that is not JSON is rejected', () => {
    const options = { key: cipher.createKey(), purpose: 'draft', id: 'first' };
    const record = cipher.sealRecord({ ...options, plaintext: cipher.encodeUtf8('{') });

    expect(() => cipher.openJson({ ...options, record })).toThrow(DecryptionError);
});

test('arbitrary bytes after a valid version are rejected', () => {
    const options = { key: cipher.createKey(), purpose: 'draft', id: 'first' };

    fc.assert(
        fc.property(fc.uint8Array({ maxLength: 64, size: 'max' }), bytes => {
            const record = cipher.encodeBase64(Uint8Array.of(1, ...bytes));
            expect(() => cipher.openRecord({ ...options, record })).toThrow(DecryptionError);
        }),
        { seed: 1 },
    );
});

test('wrapping to a low-order public key is refused', async () => {
    const publicKey = cipher.encodeBase64(new Uint8Array(32));

    await expect(cipher.wrapKey({ publicKey, purpose: 'mail', id: 'first', key: cipher.createKey() })).rejects.toThrow(
        CryptoError,
    );
});
