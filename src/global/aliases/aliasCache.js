import { CryptoError } from '~/global/crypto/errors';

/** Names both the cached value and the topic that its changes notify. The value holds only what the server has confirmed. */
export const ALIASES_TOPIC = 'aliases';

const LABEL_PURPOSE = 'alias-label';

export function sealLabel({ cipher, keyring }, aliasId, label) {
    return label ? cipher.sealJson({ key: keyring.metadataKey, purpose: LABEL_PURPOSE, id: aliasId, content: label }) : null;
}

function openLabel({ cipher, keyring }, { id, encLabel }) {
    try {
        return encLabel ? cipher.openJson({ key: keyring.metadataKey, purpose: LABEL_PURPOSE, id, record: encLabel }) : '';
    } catch (error) {
        // The alias must stay listed, so that the user can still disable it.
        if (error instanceof CryptoError) {
            return '';
        }
        throw error;
    }
}

export function decryptAlias(session, entity) {
    const { id, address, state, receivedCount, disablesAt, createdAt } = entity;
    return { id, address, state, receivedCount, disablesAt, createdAt, label: openLabel(session, entity) };
}

export async function getCachedAliases({ cache }) {
    return (await cache.get(ALIASES_TOPIC)) ?? [];
}

export function updateCachedAliases({ cache }, getNextAliases) {
    return cache.update(ALIASES_TOPIC, aliases => getNextAliases(aliases ?? []));
}
