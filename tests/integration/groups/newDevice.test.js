import { listChats } from '~/global/chat/chatList';
import { deleteChat } from '~/global/chat/deletion';
import { saveFormerGroupNames } from '~/global/groups/formerNames';
import { addMembers, leaveGroup, removeMember, renameGroup } from '~/global/groups/groups';

import { sendText, signUpContacts, synchronizeChats } from '../../support/chat';
import { signInDevice } from '../../support/devices';
import { createTestGroup, fetchConversation, GROUP_NAME } from '../../support/groups';
import { waitUntil } from '../../support/waitUntil';

let admin;
let member;
let groupId;

beforeEach(async () => {
    [admin, member] = await signUpContacts('Robin', 'Mara');
    groupId = await createTestGroup(admin, member);
});

async function listChatIds({ session }) {
    return (await listChats(session)).chats.map(chat => chat.id);
}

describe('a deleted group', () => {
    async function deleteGroupChat() {
        await deleteChat(member.session, groupId);
        await synchronizeChats(member);
    }

    test('that had no messages is not listed on a new device', async () => {
        await deleteGroupChat();

        expect(await listChatIds(await signInDevice(member))).toEqual([]);
    });

    test('that had messages is not listed on a new device', async () => {
        await sendText(member, groupId, 'Hello');
        await deleteGroupChat();

        expect(await listChatIds(await signInDevice(member))).toEqual([]);
    });

    test('that had no messages is not listed on a device that was already signed in', async () => {
        const tablet = await signInDevice(member);

        await deleteGroupChat();
        await synchronizeChats(tablet);

        expect(await listChatIds(tablet)).toEqual([]);
    });

    test('is listed on a new device after a new message', async () => {
        await deleteGroupChat();

        await sendText(admin, groupId, 'Hello');

        expect(await listChatIds(await signInDevice(member))).toEqual([groupId]);
    });

    test('is listed on a new device after the user is added again', async () => {
        await deleteGroupChat();
        await leaveGroup(member.session, groupId);

        await addMembers(admin.session, groupId, [member.address]);

        expect(await listChatIds(await signInDevice(member))).toEqual([groupId]);
    });
});

describe('a former group', () => {
    /** The name is saved by a background task, so it can reach the new device after its first sync. */
    async function waitForTitleOnNewDevice(expectedTitle) {
        await synchronizeChats(member);
        const newDevice = await signInDevice(member);
        await waitUntil(async () => (await fetchConversation(newDevice, groupId)).title === expectedTitle);
    }

    test('that the user left has its name on a new device', async () => {
        await leaveGroup(member.session, groupId);

        await waitForTitleOnNewDevice(GROUP_NAME);
    });

    test('that removed the user has its name on a new device', async () => {
        await removeMember(admin.session, groupId, member.accountId);

        await waitForTitleOnNewDevice(GROUP_NAME);
    });

    test('that the user left twice has its later name on a new device', async () => {
        await leaveGroup(member.session, groupId);
        await waitForTitleOnNewDevice(GROUP_NAME);
        await renameGroup(admin.session, groupId, 'Summit club');
        await addMembers(admin.session, groupId, [member.address]);
        await synchronizeChats(member);

        await leaveGroup(member.session, groupId);

        await waitForTitleOnNewDevice('Summit club');
    });

    test('keeps its last name when a device that missed the rename reconnects', async () => {
        const tablet = await signInDevice(member);
        tablet.goOffline();
        await renameGroup(admin.session, groupId, 'Summit club');
        await synchronizeChats(member);
        await leaveGroup(member.session, groupId);
        await waitForTitleOnNewDevice('Summit club');

        await tablet.goOnline();
        await saveFormerGroupNames(tablet.session);
        await synchronizeChats(tablet);

        expect((await fetchConversation(await signInDevice(member), groupId)).title).toBe('Summit club');
    });
});
