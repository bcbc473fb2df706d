import { storeEntities } from './offlineSession';

/** Creates the keys of another account, for signing mail to `session`. */
export function createSender({ cipher }, address = 'mara@letterlock.test') {
    return { address, identity: cipher.createKeyring(cipher.createKey()).identity };
}

/** Encrypts `content` into a mail entity for `session`: end-to-end from `sender` if given, and otherwise as the gateway does. */
export async function buildMailEntity(session, { sender, content, ...entityFields } = {}) {
    const { cipher, keyring } = session;
    const purpose = sender ? 'mail' : 'inbound-mail';
    const fromAddr = sender?.address ?? 'sender@example.com';
    const fullContent = {
        from: { name: '', address: fromAddr },
        to: [{ name: '', address: session.address }],
        subject: 'Subject',
        text: 'Body',
        ...content,
    };
    const { envelopeId, encBody, sessionKey } = cipher.sealEnvelope({
        purpose,
        content: fullContent,
        identity: sender?.identity,
        envelopeId: entityFields.envelopeId,
    });
    return {
        id: cipher.createId(),
        folder: 'inbox',
        aliasId: null,
        envelopeId,
        fromAddr,
        toAddrs: [session.address],
        deliveredTo: session.address,
        subject: 'Subject',
        sentAt: new Date().toISOString(),
        receivedAt: new Date().toISOString(),
        encBody,
        encSessionKey: await cipher.wrapKey({
            publicKey: keyring.identity.publicKey,
            purpose,
            id: envelopeId,
            key: sessionKey,
        }),
        encBcc: null,
        origin: sender ? 'internal_e2e' : 'external',
        senderPublicKey: sender?.identity.publicKey ?? null,
        senderSigningPublicKey: sender?.identity.signingPublicKey ?? null,
        read: false,
        starred: false,
        sizeBytes: encBody.length,
        spamReason: null,
        ...entityFields,
    };
}

/** Stores one mail built by `buildMailEntity`, and returns its id. */
export async function storeMail(session, options) {
    const entity = await buildMailEntity(session, options);
    await storeEntities(session, 'mail', [entity]);
    return entity.id;
}
