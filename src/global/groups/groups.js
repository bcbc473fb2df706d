import {
    postGroup,
    postGroupDeparture,
    postMemberPromotion,
    postMemberRemoval,
    postMembers,
    putGroupProfile,
    putJoinPolicy,
} from '~/global/api/conversations';
import { getMembers, wrapKeyForMembers } from '~/global/conversations/members';
import { lookUpKeys } from '~/global/trust/keyPins';

import { loadGroup, loadVerifiedGroup, PROFILE_PURPOSE, sealGroupProfile } from './profile';

export const MAX_MEMBER_COUNT = 200;
export const MAX_GROUP_NAME_LENGTH = 60;
export const JOIN_POLICIES = ['link', 'admins'];

/** @typedef {{address: string, code: string}} Refusal An address that was not added, with the error code that says why. */

/**
 * Runs `sendRequest` and stores its effect. If another member changed the group first, `sendRequest` runs once more on
 * the new state.
 */
export async function changeGroup(session, sendRequest) {
    const result = await sendRequest().catch(async error => {
        if (error.code !== 'stale_group') {
            throw error;
        }
        await session.sync.fetchChanges();
        return sendRequest();
    });
    await session.sync.fetchChanges();
    return result;
}

export function wrapGroupKey(cipher, publicKey, { envelopeId, groupKey }) {
    return cipher.wrapKey({ publicKey, purpose: PROFILE_PURPOSE, id: envelopeId, key: groupKey });
}

async function prepareNewMembers(session, addresses, group) {
    const keysByAddress = addresses.length > 0 ? await lookUpKeys(session, addresses) : new Map();
    const members = [];
    const refusals = [];
    for (const address of addresses) {
        const keys = keysByAddress.get(address);
        if (keys?.isTrusted) {
            members.push({ address, encGroupKey: await wrapGroupKey(session.cipher, keys.publicKey, group) });
        } else {
            refusals.push({ address, code: keys ? 'key_changed' : 'unknown_address' });
        }
    }
    return { members, refusals };
}

/**
 * Creates a group with this account as its admin. Repeating the call with the same `conversationId` creates no second group.
 *
 * @returns {Promise<{conversationId: string, refusals: Refusal[]}>}
 */
export function createGroup(session, { conversationId = session.cipher.createId(), name, addresses }) {
    return changeGroup(session, async () => {
        const profile = sealGroupProfile(session, { conversationId, name: name.trim(), profileVersion: 1 });
        const { members, refusals } = await prepareNewMembers(session, addresses, profile);
        const response = await postGroup(session.api, {
            id: conversationId,
            envelopeId: profile.envelopeId,
            encName: profile.encName,
            encGroupKey: await wrapGroupKey(session.cipher, session.keyring.identity.publicKey, profile),
            members,
        });
        return { conversationId, refusals: [...refusals, ...response.refusals] };
    });
}

/** @returns {Promise<Refusal[]>} A refusal does not stop the other addresses from being added. */
export function addMembers(session, conversationId, addresses) {
    return changeGroup(session, async () => {
        const group = await loadVerifiedGroup(session, conversationId);
        const { members, refusals } = await prepareNewMembers(session, addresses, group);
        const response = await postMembers(session.api, conversationId, { profileVersion: group.profileVersion, members });
        return [...refusals, ...response.refusals];
    });
}

async function buildKeyRotation(session, { conversationId, name, profileVersion, members }) {
    const { envelopeId, encName, groupKey } = sealGroupProfile(session, { conversationId, name, profileVersion });
    const encGroupKeys = await wrapKeyForMembers(session, members, {
        purpose: PROFILE_PURPOSE,
        id: envelopeId,
        key: groupKey,
    });
    return { envelopeId, encName, profileVersion, encGroupKeys };
}

async function buildRename(session, conversationId, name) {
    const { envelopeId, groupKey, profileVersion: currentVersion } = await loadGroup(session, conversationId);
    const profileVersion = currentVersion + 1;
    // The key of a profile that failed verification may be known to the server, so it is replaced.
    if (!groupKey) {
        const members = await getMembers(session, conversationId);
        return buildKeyRotation(session, { conversationId, name, profileVersion, members });
    }
    const { encName } = sealGroupProfile(session, { conversationId, name, profileVersion, envelopeId, groupKey });
    return { envelopeId, encName, profileVersion };
}

export async function renameGroup(session, conversationId, name) {
    await changeGroup(session, async () => {
        await putGroupProfile(session.api, conversationId, await buildRename(session, conversationId, name.trim()));
    });
}

/** Removes a member, rotates the group key and revokes the invite link. */
export async function removeMember(session, conversationId, accountId) {
    await changeGroup(session, async () => {
        const { name, profileVersion } = await loadVerifiedGroup(session, conversationId);
        const members = (await getMembers(session, conversationId)).filter(member => member.accountId !== accountId);
        const rotation = await buildKeyRotation(session, {
            conversationId,
            name,
            profileVersion: profileVersion + 1,
            members,
        });
        await postMemberRemoval(session.api, conversationId, accountId, rotation);
    });
}

export async function promoteMember(session, conversationId, accountId) {
    await changeGroup(session, () => postMemberPromotion(session.api, conversationId, accountId));
}

export async function setJoinPolicy(session, conversationId, joinPolicy) {
    await changeGroup(session, () => putJoinPolicy(session.api, conversationId, joinPolicy));
}

export async function leaveGroup(session, conversationId) {
    await changeGroup(session, () => postGroupDeparture(session.api, conversationId));
}
