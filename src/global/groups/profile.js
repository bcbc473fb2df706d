import { SignatureError } from '~/global/crypto/errors';
import { AppError } from '~/global/errors';

export const PROFILE_PURPOSE = 'group-profile';

/** Signs and encrypts a group's name. Without `envelopeId` and `groupKey`, it creates a new group key. */
export function sealGroupProfile(session, { conversationId, name, profileVersion, envelopeId, groupKey }) {
    const envelope = session.cipher.sealEnvelope({
        purpose: PROFILE_PURPOSE,
        content: { conversationId, name, profileVersion, author: session.address },
        identity: session.keyring.identity,
        envelopeId,
        sessionKey: groupKey,
    });
    return { envelopeId: envelope.envelopeId, encName: envelope.encBody, groupKey: envelope.sessionKey };
}

/** Returns the name in `profile`. Throws a CryptoError unless the signed fields equal those that the server reports. */
export function readGroupName(cipher, conversationId, profile, groupKey) {
    const content = cipher.openSignedJson({
        key: groupKey,
        purpose: PROFILE_PURPOSE,
        id: profile.envelopeId,
        record: profile.encName,
        signingPublicKey: profile.authorSigningPublicKey,
    });
    const isConsistent =
        content?.conversationId === conversationId &&
        content.profileVersion === profile.profileVersion &&
        content.author === profile.authorAddress &&
        typeof content.name === 'string';
    if (!isConsistent) {
        throw new SignatureError('The signed group profile differs from the conversation row');
    }
    return content.name;
}

export async function openGroupProfile({ cipher, keyring }, conversationId, profile) {
    const groupKey = await cipher.unwrapKey({
        identity: keyring.identity,
        purpose: PROFILE_PURPOSE,
        id: profile.envelopeId,
        wrappedKey: profile.encGroupKey,
    });
    return { groupKey, name: readGroupName(cipher, conversationId, profile, groupKey) };
}

/** Returns `{name, profileVersion, invite}`, plus `envelopeId` and `groupKey` if the stored profile passed verification. */
export async function loadGroup(session, conversationId) {
    const row = await session.database.queryOne(
        'SELECT groupName, profile, profileVersion, invite FROM conversations WHERE id = ?',
        [conversationId],
    );
    const group = { name: row.groupName, profileVersion: row.profileVersion, invite: JSON.parse(row.invite) };
    const profile = JSON.parse(row.profile);
    if (!profile) {
        return group;
    }
    const { groupKey } = await openGroupProfile(session, conversationId, profile);
    return { ...group, envelopeId: profile.envelopeId, groupKey };
}

/** Like `loadGroup`, for an operation that shares the current group key. */
export async function loadVerifiedGroup(session, conversationId) {
    const group = await loadGroup(session, conversationId);
    if (!group.groupKey) {
        throw new AppError('group_profile_unreadable', 'The group profile failed verification');
    }
    return group;
}
