import { promoteMember, removeMember, renameGroup } from '~/global/groups/groups';
import { parseInviteLink } from '~/global/groups/inviteLink';
import { getOrCreateInviteLink, joinGroup, previewInvite, revokeInviteLink } from '~/global/groups/invites';

import { synchronizeDevices } from '../../support/devices';
import { createTestGroup, fetchConversation, GROUP_NAME, signUpDevices } from '../../support/groups';
import { queryServerDatabase } from '../../support/server';

let admin;
let member;
let joiner;
let groupId;
let link;

beforeAll(async () => {
    [admin, member, joiner] = await signUpDevices(3);
});

beforeEach(async () => {
    groupId = await createTestGroup(admin, member);
    link = await getOrCreateInviteLink(admin.session, groupId);
});

test('the preview has the current name and member count', async () => {
    await renameGroup(admin.session, groupId, 'Summit club');

    const preview = await previewInvite(joiner.session, link);

    expect(preview).toEqual({ conversationId: groupId, name: 'Summit club', memberCount: 2, isMember: false });
});

test('a joiner reads the group with their own key', async () => {
    await joinGroup(joiner.session, link);

    expect(await fetchConversation(joiner, groupId)).toMatchObject({ title: GROUP_NAME, memberCount: 3, isRequest: false });
});

test('every admin gets the same link', async () => {
    await promoteMember(admin.session, groupId, member.accountId);
    await synchronizeDevices(member);

    expect(await getOrCreateInviteLink(member.session, groupId)).toBe(link);
});

test('the server does not hold the secret in clear', async () => {
    const { token, secret } = parseInviteLink(link);

    const [row] = await queryServerDatabase('SELECT enc_link || enc_group_key AS content FROM invites WHERE token = $1', [
        token,
    ]);

    expect(row.content.includes(secret)).toBe(false);
    expect(row.content.includes(Buffer.from(secret, 'base64url'))).toBe(false);
});

test('a revoked link is replaced by a different one', async () => {
    await revokeInviteLink(admin.session, groupId);

    expect(await getOrCreateInviteLink(admin.session, groupId)).not.toBe(link);
});

test('a link created after a removal opens the rotated profile', async () => {
    await removeMember(admin.session, groupId, member.accountId);

    const preview = await previewInvite(joiner.session, await getOrCreateInviteLink(admin.session, groupId));

    expect(preview.name).toBe(GROUP_NAME);
});

test.each(['token', 'secret'])('a link with a wrong %s is malformed', async partName => {
    const part = parseInviteLink(link)[partName];
    const alteredLink = link.replace(part, 'A'.repeat(part.length));

    await expect(joinGroup(joiner.session, alteredLink)).rejects.toMatchObject({ code: 'invite_malformed' });
});
