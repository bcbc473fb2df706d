import { CryptoError } from '~/global/crypto/errors';
import { openGroupProfile } from '~/global/groups/profile';
import { observeCurrentKeys, observeSenderKeys } from '~/global/trust/keyPins';

import { compareGroups } from './memberChanges';
import { getMembers } from './members';
import { CONVERSATION_TOPIC } from './topics';

/** Another spelling of a pinned address would get a pin of its own, and yet be shown as the same person. */
function normalizeAddresses({ members, profile, ...entity }) {
    return {
        ...entity,
        members: members.map(member => ({ ...member, address: member.address.toLowerCase() })),
        profile: profile && { ...profile, authorAddress: profile.authorAddress.toLowerCase() },
    };
}

async function loadStoredConversation(session, conversationId) {
    const row = await session.database.queryOne('SELECT * FROM conversations WHERE id = ?', [conversationId]);
    return row && { ...row, members: await getMembers(session, conversationId) };
}

/** A direct conversation keeps its first peer, whichever members the server lists later. */
function readDirectConversation(session, { entity }, stored) {
    const peerAddress = stored
        ? stored.peerAddress
        : entity.members.find(({ address }) => address !== session.address)?.address;
    const members = entity.members.filter(({ address }) => address === session.address || address === peerAddress);
    return { ...entity, type: 'direct', peerAddress, members, profile: null, profileVersion: 0 };
}

/** A new device has no earlier state to compare with, and the author of a profile may have left since writing it. */
function isValidProfileSuccessor({ entity: { profile, members }, isInitialSync }, stored) {
    if (isInitialSync || stored?.state !== 'active' || JSON.parse(stored.profile)?.encName === profile.encName) {
        return true;
    }
    const isAuthorMember = [...stored.members, ...members].some(member => member.address === profile.authorAddress);
    return isAuthorMember && profile.profileVersion >= stored.profileVersion;
}

/** Returns the group's name, or null if the profile fails any check. */
async function verifyGroupName(session, transaction, change, stored) {
    const { id, profile } = change.entity;
    if (!isValidProfileSuccessor(change, stored)) {
        return null;
    }
    const isAuthorTrusted = await observeSenderKeys(session, transaction, {
        address: profile.authorAddress,
        publicKey: profile.authorPublicKey,
        signingPublicKey: profile.authorSigningPublicKey,
    });
    try {
        return isAuthorTrusted ? (await openGroupProfile(session, id, profile)).name : null;
    } catch (error) {
        if (!(error instanceof CryptoError)) {
            throw error;
        }
        return null;
    }
}

async function readGroupConversation(session, transaction, change, stored) {
    const { entity, isInitialSync } = change;
    const verifiedName = entity.profile && (await verifyGroupName(session, transaction, change, stored));
    // An initial sync follows a server restore, after which a lower version is legitimate.
    const minimumVersion = stored && !isInitialSync ? stored.profileVersion : 0;
    return {
        ...entity,
        type: 'group',
        groupName: verifiedName ?? stored?.groupName ?? null,
        profile: verifiedName ? entity.profile : null,
        profileVersion: Math.max(entity.profile?.profileVersion ?? 0, minimumVersion),
    };
}

function storeConversation(transaction, conversation) {
    return transaction.query(
        `INSERT INTO conversations (
            id, type, state, isRequest, peerAddress, groupName, joinPolicy, profile, profileVersion, invite, createdAt,
            clearedPosition, addedByAddress
        ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
        ON CONFLICT (id) DO UPDATE SET
            state = excluded.state, isRequest = excluded.isRequest, groupName = excluded.groupName,
            joinPolicy = excluded.joinPolicy, profile = excluded.profile, profileVersion = excluded.profileVersion,
            invite = excluded.invite, clearedPosition = excluded.clearedPosition, addedByAddress = excluded.addedByAddress`,
        [
            conversation.id,
            conversation.type,
            conversation.state,
            Number(conversation.isRequest),
            conversation.peerAddress ?? null,
            conversation.groupName ?? null,
            conversation.joinPolicy,
            conversation.profile && JSON.stringify(conversation.profile),
            conversation.profileVersion,
            conversation.invite && JSON.stringify(conversation.invite),
            Date.parse(conversation.createdAt),
            conversation.clearedPosition,
            conversation.addedByAddress?.toLowerCase() ?? null,
        ],
    );
}

async function storeMembers(session, transaction, { id, members }) {
    await observeCurrentKeys(session, transaction, members);
    const rows = members.map(({ address, accountId, role, joinedAt }) => [address, accountId, role, Date.parse(joinedAt)]);
    await transaction.query('DELETE FROM conversationMembers WHERE conversationId = ?', [id]);
    await transaction.query(
        `INSERT OR REPLACE INTO conversationMembers (conversationId, address, accountId, role, joinedAt)
        SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
        [id, JSON.stringify(rows)],
    );
}

/** Events follow the newest stored message, so the server cannot hide one by dating it back. */
async function storeEvents(transaction, conversationId, events) {
    for (const { type, addresses, groupName = null } of events) {
        await transaction.query(
            `INSERT INTO conversationEvents (conversationId, type, addresses, groupName, afterPosition, observedAt)
            SELECT id, ?, ?, ?, lastPosition, ? FROM conversations WHERE id = ?`,
            [type, JSON.stringify(addresses), groupName, Date.now(), conversationId],
        );
    }
}

export async function applyConversationChange(session, transaction, { entity, isInitialSync }) {
    // Leaving is a change of `state`. Applying a deletion would let the server reset the member comparison.
    if (!entity) {
        return;
    }
    transaction.notify(CONVERSATION_TOPIC);
    const change = { entity: normalizeAddresses(entity), isInitialSync };
    const stored = await loadStoredConversation(session, entity.id);
    const isGroup = (stored ?? entity).type === 'group';
    const conversation = isGroup
        ? await readGroupConversation(session, transaction, change, stored)
        : readDirectConversation(session, change, stored);
    await storeConversation(transaction, conversation);
    // A former member receives no member list. The last one stays, because the delivery states are computed from it.
    if (conversation.state === 'active') {
        await storeMembers(session, transaction, conversation);
    }
    if (isGroup) {
        await storeEvents(transaction, conversation.id, compareGroups(stored, conversation, session.address));
    }
}
