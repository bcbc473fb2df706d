import { CHAT_LOCK_TIMEOUT_MS } from '~/global/chat/lock';
import { updatePrivacySettings } from '~/global/contacts/privacy';
import { promoteMember, removeMember, renameGroup, setJoinPolicy } from '~/global/groups/groups';
import { getOrCreateInviteLink, revokeInviteLink } from '~/global/groups/invites';

import { captureScreen, expect, openSignedInApp, test } from '../support/browser';
import { signUpContacts } from '../support/chat';
import { synchronizeDevices } from '../support/devices';
import { createTestGroup, fillGroup, GROUP_NAME, signUpDevices } from '../support/groups';
import { pinOtherKeys } from '../support/keyPins';
import { holdRequests, holdStatements, interceptDatabase, simulateBackgroundPeriod } from '../support/playwright/faults';
import { captureLoading, captureText, clickButton } from '../support/playwright/forms';

const NAMES = ['Robin Vale', 'Jonas Lind', 'Mara Okafor', 'Priya Raman'];
const LONG_GROUP_NAME = 'Saturday sunrise ridge walkers and their very good dogs 🐕';
const GROUP_QUERY_PATTERN = /AS memberCount\s+FROM conversations WHERE id/;

function setBiometricResult(page, isAuthenticated) {
    return page.evaluate(result => {
        window.services.biometrics.authenticate = async () => result;
    }, isAuthenticated);
}

async function openNewChatScreen(page) {
    await page.getByRole('tab', { name: 'Chats' }).click();
    await clickButton(page, 'New chat');
}

async function openGroupInfo(page, groupName) {
    await page.getByRole('tab', { name: 'Chats' }).click();
    await page.getByText(groupName, { exact: true }).click();
    await clickButton(page, 'More options');
    await clickButton(page, 'Group info');
}

test('new chat and new group', async ({ page }) => {
    const [owner, , , priya] = await signUpContacts(...NAMES);
    await updatePrivacySettings(priya.session, { whoCanMessage: 'nobody', whoCanAddToGroups: 'nobody' });
    await synchronizeDevices(priya);

    await openSignedInApp(page, owner);
    await openNewChatScreen(page);
    await captureText(page, 'Priya Raman', 'new-chat');
    await clickButton(page, 'Priya Raman');
    await captureText(page, 'This user does not accept messages from you', 'new-chat-refused');
    await clickButton(page, 'New group');
    await expect(page.getByLabel('Group name')).toBeFocused();
    await clickButton(page, 'Create group');
    await captureText(page, 'Give the group a name.', 'new-group-error');
    await page.getByLabel('Group name').fill(GROUP_NAME);
    await page.getByRole('checkbox', { name: 'Jonas Lind' }).click();
    await page.getByRole('checkbox', { name: 'Priya Raman' }).click();
    await captureText(page, '2 people selected', 'new-group');
    await clickButton(page, 'Back');
    await captureText(page, 'Discard this group?', 'new-group-discard');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'Create group');
    await captureText(page, '1 person wasn’t added', 'new-group-refusal');
});

test('new chat without contacts', async ({ page }) => {
    const [owner, stranger] = await signUpDevices(2);
    const searchField = page.getByRole('searchbox', { name: 'Name, username or address' });
    await openSignedInApp(page, owner);
    await openNewChatScreen(page);
    await captureText(page, 'No contacts yet', 'new-chat-empty');
    await expect(searchField).toBeFocused();
    await searchField.fill('ines@example.org');
    await captureText(page, 'Not a Letterlock address', 'new-chat-external');
    await searchField.fill(owner.username);
    await captureText(page, 'That’s you', 'new-chat-self');
    await searchField.fill(stranger.username);
    await captureText(page, 'Not in your contacts', 'new-chat-username');
    await clickButton(page, stranger.username);
    await captureText(page, 'No messages yet', 'new-chat-started');
    await expect(page.getByRole('textbox', { name: 'Message', exact: true })).toBeFocused();
});

test('a group without other members', async ({ page }) => {
    const [owner] = await signUpDevices(1);
    await openSignedInApp(page, owner);
    await openNewChatScreen(page);
    await clickButton(page, 'New group');
    await page.getByLabel('Group name').fill(GROUP_NAME);
    await clickButton(page, 'Create group');
    await captureText(page, 'Add or invite people', 'created-alone');
});

test('group info for an admin', async ({ page }) => {
    const [owner, jonas, mara] = await signUpContacts(...NAMES);
    const groupId = await createTestGroup(owner, jonas, mara);
    await promoteMember(owner.session, groupId, jonas.accountId);

    await openSignedInApp(page, owner);
    await openGroupInfo(page, GROUP_NAME);
    await captureText(page, 'Leave group', 'info');
    await clickButton(page, 'QR code');
    await captureText(page, 'Revoke link', 'invite-sheet');
    await clickButton(page, 'Revoke link');
    await captureText(page, 'Revoke this link?', 'invite-revoke');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'Mara Okafor');
    await captureText(page, 'Make group admin', 'member-sheet');
    await clickButton(page, 'Remove from group');
    await captureText(page, 'Remove Mara Okafor?', 'member-remove');
    await clickButton(page, 'Remove');
    await clickButton(page, 'Who can join');
    await captureText(page, 'Only people that admins add', 'join-policy');
    await page.getByRole('radio', { name: 'Only people that admins add' }).click();
    await clickButton(page, 'Add');
    await page.getByRole('checkbox', { name: 'Mara Okafor' }).click();
    await captureText(page, '1 person selected', 'add-members');
});

test('dialogs of group info', async ({ page }) => {
    const [owner, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
    await setJoinPolicy(owner.session, await createTestGroup(owner, mara), 'admins');

    await openSignedInApp(page, owner);
    await openGroupInfo(page, GROUP_NAME);
    await clickButton(page, 'Rename group');
    await captureText(page, 'Rename group', 'rename');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'QR code');
    await captureText(page, 'Let people join by link?', 'invite-enable');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'Leave group');
    await captureText(page, /You’re the only admin/, 'leave');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'Mara Okafor');
    await clickButton(page, 'Make group admin');
    await captureText(page, 'Make Mara Okafor an admin?', 'member-promote');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'Mara Okafor');
    await clickButton(page, 'Send a message');
    await expect(page.getByRole('heading', { name: 'No messages yet' })).toBeVisible();
});

test('group info for a member', async ({ page }) => {
    const [owner, member] = await signUpContacts('Robin Vale', 'Mara Okafor');
    const groupId = await createTestGroup(owner, member);
    await renameGroup(owner.session, groupId, LONG_GROUP_NAME);

    await openSignedInApp(page, member);
    await openGroupInfo(page, LONG_GROUP_NAME);
    await captureText(page, 'Leave group', 'info-member');
    await removeMember(owner.session, groupId, member.accountId);
    await captureText(page, /You can still read earlier messages/, 'info-removed');
});

test("a member's key change", async ({ page }) => {
    const [owner, ...members] = await signUpContacts(...NAMES);
    await createTestGroup(owner, ...members);
    await pinOtherKeys(owner, members[0].address);
    await synchronizeDevices(owner);
    await openSignedInApp(page, owner);
    await openGroupInfo(page, GROUP_NAME);
    await captureText(page, /Your safety number with Jonas Lind changed/, 'info-key-changed');
    await clickButton(page, 'Back');
    await captureText(page, /Your safety number with Jonas Lind changed/, 'chat-key-changed');
    await clickButton(page, 'More options');
    await clickButton(page, 'Group info');
    await clickButton(page, 'Mara Okafor');
    await clickButton(page, 'Remove from group');
    await clickButton(page, 'Remove');
    await captureText(page, /Accept it first/, 'remove-key-changed');
});

test('a new group with a person whose key changed', async ({ page }) => {
    const [owner, jonas] = await signUpContacts(...NAMES);
    await pinOtherKeys(owner, jonas.address);
    await synchronizeDevices(owner);
    await openSignedInApp(page, owner);
    await openNewChatScreen(page);
    await clickButton(page, 'New group');
    await page.getByLabel('Group name').fill(GROUP_NAME);
    await page.getByRole('checkbox', { name: 'Jonas Lind' }).click();
    await clickButton(page, 'Create group');
    await captureText(page, /Open their contact to accept it/, 'new-group-key-changed');
});

// The chat screen keeps the group cached, so Group info loads it only after the chat lock has unmounted both screens.
test('group info after unlocking', async ({ page }) => {
    const [owner, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
    await createTestGroup(owner, mara);
    await updatePrivacySettings(owner.session, { biometricLock: true });
    await synchronizeDevices(owner);
    const failStatements = await interceptDatabase(page);
    await openSignedInApp(page, owner);
    await setBiometricResult(page, true);
    await openGroupInfo(page, GROUP_NAME);
    await page.getByText('Leave group').waitFor();
    await setBiometricResult(page, false);
    await simulateBackgroundPeriod(page, CHAT_LOCK_TIMEOUT_MS);
    await expect(page.getByText('Leave group')).toBeHidden();

    const releaseQuery = await holdStatements(page, GROUP_QUERY_PATTERN);
    await setBiometricResult(page, true);
    await clickButton(page, 'Unlock');
    await captureLoading(page, 'info-loading');
    await failStatements(GROUP_QUERY_PATTERN);
    await releaseQuery();
    await captureText(page, 'That didn’t load', 'info-error');
    await failStatements(null);
    await clickButton(page, 'Retry');
    await page.context().setOffline(true);
    await captureText(page, /Group changes need a connection/, 'info-offline');
});

test('a pending, failed and offline new chat', async ({ page }) => {
    const [owner] = await signUpContacts('Robin Vale', 'Mara Okafor');
    const failStatements = await interceptDatabase(page);
    await openSignedInApp(page, owner);
    await page.getByRole('tab', { name: 'Chats' }).click();
    await page.getByText('No chats yet').waitFor();
    const releaseQuery = await holdStatements(page, /SELECT address FROM contacts/);
    await clickButton(page, 'New chat');
    await captureLoading(page, 'new-chat-loading');
    await failStatements(/SELECT address FROM contacts/);
    await releaseQuery();
    await captureText(page, 'That didn’t load', 'new-chat-error');
    await failStatements(null);
    await clickButton(page, 'Retry');
    await page.context().setOffline(true);
    await captureText(page, /Only existing chats/, 'new-chat-offline');
});

test('invites', async ({ page }) => {
    const [owner, joiner] = await signUpDevices(2);
    const groupId = await createTestGroup(owner);
    const link = await getOrCreateInviteLink(owner.session, groupId);

    await page.goto(link);
    await captureText(page, 'Open in Letterlock', 'invite-page');
    const appLink = await page.getByRole('link').getAttribute('href');
    await openSignedInApp(page, joiner);
    await page.goto(`/#${appLink}`);
    await captureText(page, GROUP_NAME, 'join');
    await setJoinPolicy(owner.session, groupId, 'admins');
    await clickButton(page, 'Join');
    await captureText(page, 'This group is private', 'join-private');
    await revokeInviteLink(owner.session, groupId);
    await page.goto(`/#${appLink.slice(0, -1)}`);
    await captureText(page, 'This link isn’t valid', 'join-malformed');
    await page.goto(`/#${appLink}`);
    await captureText(page, 'This link was revoked', 'join-revoked');
});

test('an invite that is opened again after joining', async ({ page }) => {
    const [owner, joiner] = await signUpDevices(2);
    const link = await getOrCreateInviteLink(owner.session, await createTestGroup(owner));

    await openSignedInApp(page, joiner);
    await page.goto(`/#${link}`);
    await clickButton(page, 'Join');
    await captureText(page, /You’re in this group with/, 'joined');
    await page.goto('/#');
    await page.goto(`/#${link}`);
    await captureText(page, 'You’re already in this group', 'join-again');
    await clickButton(page, 'Open chat');
    await expect(page.getByRole('textbox', { name: 'Message', exact: true })).toBeVisible();
});

test('group info with 200 members', async ({ page }) => {
    const [owner] = await signUpDevices(1);
    await fillGroup(owner, await createTestGroup(owner));
    await owner.session.close();

    await openSignedInApp(page, owner);
    await openGroupInfo(page, GROUP_NAME);
    await page.getByText('Leave group').scrollIntoViewIfNeeded();
    await captureText(page, 'Show all 200', 'info-full');
});

test('a full group', async ({ page }) => {
    const [owner, joiner] = await signUpDevices(2);
    const groupId = await createTestGroup(owner);
    await fillGroup(owner, groupId);

    await openSignedInApp(page, joiner);
    await page.goto(`/#${await getOrCreateInviteLink(owner.session, groupId)}`);
    await captureText(page, 'This group is full', 'join-full');
});

test('an invite whose preview fails', async ({ page }) => {
    const [owner, joiner] = await signUpDevices(2);
    const link = await getOrCreateInviteLink(owner.session, await createTestGroup(owner));

    await openSignedInApp(page, joiner);
    await page.route('**/invites/*', route => route.abort());
    await page.goto(`/#${link}`);
    await captureText(page, 'That didn’t load', 'join-error');
    await holdRequests(page, '**/invites/*');
    await clickButton(page, 'Retry');
    await expect(page.getByText('That didn’t load')).toBeHidden();
    await captureScreen(page, 'join-loading');
});
