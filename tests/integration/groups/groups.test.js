import { getMessage } from '~/global/chat/messages';
import { markMessagesRead } from '~/global/chat/receipts';
import { updatePrivacySettings } from '~/global/contacts/privacy';
import { getConversationEvents, getConversations } from '~/global/conversations/conversations';
import { addMembers, createGroup, leaveGroup, promoteMember, removeMember, renameGroup } from '~/global/groups/groups';
import { loadGroup } from '~/global/groups/profile';

import { sendText } from '../../support/chat';
import { signInDevice, signUpDevice, synchronizeDevices } from '../../support/devices';
import { createTestGroup, fetchConversation, GROUP_NAME, signUpDevices } from '../../support/groups';
import { queryServerDatabase } from '../../support/server';

let admin;
let mara;
let jonas;

beforeAll(async () => {
    [admin, mara, jonas] = await signUpDevices(3);
});

async function fetchGroupKey(device, conversationId) {
    await synchronizeDevices(device);
    return (await loadGroup(device.session, conversationId)).groupKey;
}

test('a member reads the name and the member count', async () => {
    const groupId = await createTestGroup(admin, mara, jonas);

    expect(await fetchConversation(mara, groupId)).toMatchObject({ title: GROUP_NAME, memberCount: 3, isAdmin: false });
});

test('the server does not hold the name in clear', async () => {
    const groupId = await createTestGroup(admin, mara);

    const [profile] = await queryServerDatabase('SELECT enc_name FROM group_profiles WHERE conversation_id = $1', [groupId]);
    expect(profile.enc_name.includes(GROUP_NAME)).toBe(false);
});

test('a member who is added after a rename reads the new name', async () => {
    const groupId = await createTestGroup(admin);
    await renameGroup(admin.session, groupId, 'Summit club');

    await addMembers(admin.session, groupId, [mara.address]);

    expect((await fetchConversation(mara, groupId)).title).toBe('Summit club');
});

test('one refusal does not stop the other members', async () => {
    const privateUser = await signUpDevice();
    await updatePrivacySettings(privateUser.session, { whoCanAddToGroups: 'nobody' });
    await synchronizeDevices(privateUser);
    const groupId = await createTestGroup(admin);

    const refusals = await addMembers(admin.session, groupId, [privateUser.address, mara.address]);

    expect(refusals).toEqual([{ address: privateUser.address, code: 'messages_not_accepted' }]);
    expect((await fetchConversation(mara, groupId)).memberCount).toBe(2);
});

test('repeating a creation whose response was lost makes one group', async () => {
    const creator = await signUpDevice();
    const request = { conversationId: creator.session.cipher.createId(), name: GROUP_NAME, addresses: [mara.address] };
    creator.network.loseNextResponse('POST /groups');
    await expect(createGroup(creator.session, request)).rejects.toMatchObject({ code: 'network_unreachable' });

    await createGroup(creator.session, request);

    expect(await getConversations(creator.session)).toMatchObject([{ title: GROUP_NAME, memberCount: 2 }]);
});

test('a removal gives the remaining members one new group key', async () => {
    const groupId = await createTestGroup(admin, mara, jonas);
    const oldKey = await fetchGroupKey(jonas, groupId);

    await removeMember(admin.session, groupId, jonas.accountId);

    const newKey = await fetchGroupKey(mara, groupId);
    expect(newKey).toHaveLength(32);
    expect(newKey).not.toEqual(oldKey);
    expect(await fetchGroupKey(admin, groupId)).toEqual(newKey);
});

test('a removed member keeps the old name and cannot send', async () => {
    const groupId = await createTestGroup(admin, jonas);

    await removeMember(admin.session, groupId, jonas.accountId);
    await renameGroup(admin.session, groupId, 'Summit club');

    expect(await fetchConversation(jonas, groupId)).toMatchObject({ state: 'removed', title: GROUP_NAME, canSend: false });
});

test('a removal does not turn a partly read message into a read one', async () => {
    const offlineMember = await signUpDevice();
    const groupId = await createTestGroup(admin, jonas, offlineMember);
    offlineMember.goOffline();
    const messageId = await sendText(jonas, groupId, 'Hi all');
    await synchronizeDevices(admin);
    await markMessagesRead(admin.session, { conversationId: groupId });
    await synchronizeDevices(admin, jonas);

    await removeMember(admin.session, groupId, jonas.accountId);
    await synchronizeDevices(jonas);

    expect((await getMessage(jonas.session, messageId)).deliveryState).toBe('sent');
});

test('a change based on an outdated profile is repeated on the current one', async () => {
    const groupId = await createTestGroup(admin, mara, jonas);
    const outdatedDevice = await signInDevice(admin);
    outdatedDevice.session.socket.disconnect();
    await renameGroup(admin.session, groupId, 'Summit club');

    await removeMember(outdatedDevice.session, groupId, jonas.accountId);

    expect(await fetchConversation(mara, groupId)).toMatchObject({ title: 'Summit club', memberCount: 2 });
});

test('a new device reads a name whose author has left', async () => {
    const groupId = await createTestGroup(admin, mara);
    await leaveGroup(admin.session, groupId);

    const newDevice = await signInDevice(mara);

    expect(await fetchConversation(newDevice, groupId)).toMatchObject({ title: GROUP_NAME, isAdmin: true });
});

test('the timeline has one event per change', async () => {
    const groupId = await createTestGroup(admin, mara);

    await addMembers(admin.session, groupId, [jonas.address]);
    await promoteMember(admin.session, groupId, mara.accountId);
    await renameGroup(admin.session, groupId, 'Summit club');
    await removeMember(admin.session, groupId, jonas.accountId);
    await leaveGroup(admin.session, groupId);

    const events = await getConversationEvents(admin.session, groupId);
    expect(events.map(event => event.type)).toEqual(['entered', 'joined', 'promoted', 'renamed', 'departed', 'left']);
});
