import { postRequestAcceptance } from '~/global/api/conversations';
import { getConversationEvents, startDirectChat } from '~/global/conversations/conversations';
import { getMembers, wrapKeyForMembers } from '~/global/conversations/members';
import { addMembers, renameGroup, wrapGroupKey } from '~/global/groups/groups';
import { loadGroup, sealGroupProfile } from '~/global/groups/profile';
import { acceptKeyChange, lookUpKeys } from '~/global/trust/keyPins';

import {
    createTestGroup,
    fetchConversation,
    GROUP_NAME,
    replaceServerKeys,
    republishGroup,
    signUpDevices,
} from '../../support/groups';
import { queryServerDatabase } from '../../support/server';

const WRAP_CONTEXT = { purpose: 'chat-message', id: 'envelope' };

let admin;
let member;
let outsider;
let groupId;

beforeAll(async () => {
    [admin, member, outsider] = await signUpDevices(3);
});

beforeEach(async () => {
    groupId = await createTestGroup(admin, member);
});

async function wrapKeyForGroup(key) {
    return wrapKeyForMembers(admin.session, await getMembers(admin.session, groupId), { ...WRAP_CONTEXT, key });
}

function insertServerMember(conversationId, { accountId }) {
    return queryServerDatabase(
        `INSERT INTO members (conversation_id, account_id, role, state, joined_at, is_request, cleared_position)
        VALUES ($1, $2, 'member', 'active', '2020-01-01', false, 0)`,
        [conversationId, accountId],
    );
}

/** Gives the admin a profile that `author` signed under a new group key, and returns that key. */
async function substituteProfile(author, signedFields = {}) {
    const { cipher, keyring } = admin.session;
    const fields = { conversationId: groupId, name: 'Forged', profileVersion: 2, ...signedFields };
    const profile = sealGroupProfile({ cipher, address: author.address, keyring: author.keyring }, fields);
    const { publicKey, signingPublicKey } = author.keyring.identity;
    await queryServerDatabase(
        `UPDATE group_profiles SET profile_version = $2, envelope_id = $3, enc_name = decode($4, 'base64'), author_address = $5,
            author_public_key = decode($6, 'base64'), author_signing_public_key = decode($7, 'base64')
        WHERE conversation_id = $1`,
        [groupId, fields.profileVersion, profile.envelopeId, profile.encName, author.address, publicKey, signingPublicKey],
    );
    await queryServerDatabase("UPDATE members SET enc_group_key = decode($2, 'base64') WHERE conversation_id = $1", [
        groupId,
        await wrapGroupKey(cipher, keyring.identity.publicKey, profile),
    ]);
    await republishGroup(admin, groupId);
    return profile.groupKey;
}

describe('a replaced key', () => {
    let target;

    beforeEach(async () => {
        [target] = await signUpDevices(1);
    });

    test('blocks encryption to the group', async () => {
        await addMembers(admin.session, groupId, [target.address]);
        await replaceServerKeys(target);
        await republishGroup(admin, groupId);

        await expect(wrapKeyForGroup(admin.session.cipher.createKey())).rejects.toMatchObject({
            code: 'key_changed',
            details: { addresses: [target.address] },
        });
    });

    test('blocks encryption when the address is listed in another letter case', async () => {
        await addMembers(admin.session, groupId, [target.address]);
        await replaceServerKeys(target);
        await queryServerDatabase('UPDATE accounts SET username = upper(username) WHERE id = $1', [target.accountId]);
        await republishGroup(admin, groupId);

        await expect(wrapKeyForGroup(admin.session.cipher.createKey())).rejects.toMatchObject({ code: 'key_changed' });
    });

    test('is used once the user accepts it', async () => {
        const { cipher } = admin.session;
        const key = cipher.createKey();
        await addMembers(admin.session, groupId, [target.address]);
        const identity = await replaceServerKeys(target);
        await republishGroup(admin, groupId);

        await acceptKeyChange(admin.session, target.address);

        const wrappedKey = (await wrapKeyForGroup(key))[target.accountId];
        expect(await cipher.unwrapKey({ ...WRAP_CONTEXT, identity, wrappedKey })).toEqual(key);
    });

    test('does not receive the group key of a new member', async () => {
        await lookUpKeys(admin.session, [target.address]);
        await replaceServerKeys(target);

        const refusals = await addMembers(admin.session, groupId, [target.address]);

        expect(refusals).toEqual([{ address: target.address, code: 'key_changed' }]);
    });
});

describe('an inserted member', () => {
    test('appears at the end of the timeline of a group, even when dated back', async () => {
        await insertServerMember(groupId, outsider);

        await republishGroup(admin, groupId);

        const events = await getConversationEvents(admin.session, groupId);
        expect(events.at(-1)).toMatchObject({ type: 'joined', people: [{ address: outsider.address }] });
    });

    test('is ignored in a direct conversation', async () => {
        const conversationId = await startDirectChat(admin.session, member.address);
        await insertServerMember(conversationId, outsider);

        await postRequestAcceptance(admin.session.api, conversationId);

        expect(await fetchConversation(admin, conversationId)).toMatchObject({
            memberCount: 2,
            peer: { address: member.address },
        });
    });
});

describe('a substituted group profile', () => {
    test('is accepted if a member really signed it', async () => {
        await substituteProfile(member.session, { name: 'Genuine' });

        expect((await fetchConversation(admin, groupId)).title).toBe('Genuine');
    });

    test('is rejected if it names a member but is signed with another key', async () => {
        await substituteProfile({ address: member.address, keyring: outsider.session.keyring });

        expect((await fetchConversation(admin, groupId)).title).toBe(GROUP_NAME);
    });

    test('is rejected if its author is not a member', async () => {
        await substituteProfile(outsider.session);

        expect((await fetchConversation(admin, groupId)).title).toBe(GROUP_NAME);
    });

    test('is rejected if it was signed for another group', async () => {
        await substituteProfile(member.session, { conversationId: admin.session.cipher.createId() });

        expect((await fetchConversation(admin, groupId)).title).toBe(GROUP_NAME);
    });

    test('is rejected if it is older than the stored one', async () => {
        await renameGroup(admin.session, groupId, 'Summit club');

        await substituteProfile(member.session, { profileVersion: 1 });

        expect((await fetchConversation(admin, groupId)).title).toBe('Summit club');
    });

    test('does not have its key used for the next rename', async () => {
        const forgedKey = await substituteProfile(outsider.session);

        await renameGroup(admin.session, groupId, 'Summit club');

        expect((await fetchConversation(member, groupId)).title).toBe('Summit club');
        expect((await loadGroup(member.session, groupId)).groupKey).not.toEqual(forgedKey);
    });
});
