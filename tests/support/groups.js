import { getConversation } from '~/global/conversations/conversations';
import { createGroup, MAX_MEMBER_COUNT, setJoinPolicy } from '~/global/groups/groups';

import { signUpDevice, synchronizeDevices } from './devices';
import { queryServerDatabase } from './server';

export const GROUP_NAME = 'Ridge walkers';

export function signUpDevices(deviceCount) {
    return Promise.all(Array.from({ length: deviceCount }, () => signUpDevice()));
}

/** Creates a group named `GROUP_NAME`, syncs its members and returns its id. */
export async function createTestGroup(admin, ...members) {
    const addresses = members.map(member => member.address);
    const { conversationId } = await createGroup(admin.session, { name: GROUP_NAME, addresses });
    await synchronizeDevices(admin, ...members);
    return conversationId;
}

export async function fetchConversation(device, conversationId) {
    await device.session.sync.fetchChanges();
    return getConversation(device.session, conversationId);
}

/** Makes the server present new public keys for the device's account, and returns the identity that owns them. */
export async function replaceServerKeys({ session: { cipher }, accountId }) {
    const { identity } = cipher.createKeyring(cipher.createKey());
    await queryServerDatabase(
        "UPDATE accounts SET public_key = decode($1, 'base64'), signing_public_key = decode($2, 'base64') WHERE id = $3",
        [identity.publicKey, identity.signingPublicKey, accountId],
    );
    return identity;
}

/** Makes the server send the group to its members again, with any rows that the test has edited. */
export function republishGroup(admin, conversationId) {
    return setJoinPolicy(admin.session, conversationId, 'link');
}

/** Fills a group whose only member is `admin`, with copies of that account's row. */
export async function fillGroup(admin, conversationId) {
    await queryServerDatabase(
        `WITH copies AS (
            INSERT INTO accounts
            SELECT copy.* FROM accounts AS original, generate_series(2, $3) AS number, jsonb_populate_record(
                original, jsonb_build_object('id', gen_random_uuid(), 'username', original.username || '.' || number)
            ) AS copy
            WHERE original.id = $2 RETURNING id
        )
        INSERT INTO members (conversation_id, account_id, role, state, joined_at, is_request, cleared_position)
        SELECT $1, id, 'member', 'active', now(), false, 0 FROM copies`,
        [conversationId, admin.accountId, MAX_MEMBER_COUNT],
    );
    await republishGroup(admin, conversationId);
}
