import { saveContact } from '~/global/contacts/contacts';
import { updatePrivacySettings } from '~/global/contacts/privacy';
import { promoteMember, removeMember, renameGroup, setJoinPolicy } from '~/global/groups/groups';
import { getOrCreateInviteLink, revokeInviteLink } from '~/global/groups/invites';

import { expect, openSignedInApp, test } from '../support/browser';
import { signUpDevice, synchronizeDevices } from '../support/devices';
import { createTestGroup, fillGroup, GROUP_NAME, signUpDevices } from '../support/groups';
import { captureText, clickButton } from '../support/playwright/forms';

const CONTACT_NAMES = ['Jonas Lind', 'Mara Okafor', 'Priya Raman'];
const LONG_GROUP_NAME = 'Saturday sunrise ridge walkers and their very good dogs 🐕';

/** Returns an owner followed by one mutual contact per entry of `names`. */
async function signUpOwnerWithContacts(names) {
    const [owner, ...contacts] = await signUpDevices(names.length + 1);
    for (const [index, contact] of contacts.entries()) {
        await saveContact(owner.session, { address: contact.address, name: names[index] });
        await saveContact(contact.session, { address: owner.address, name: 'Robin Vale' });
    }
    await synchronizeDevices(owner, ...contacts);
    return [owner, ...contacts];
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
    const [owner, , , priya] = await signUpOwnerWithContacts(CONTACT_NAMES);
    await updatePrivacySettings(priya.session, { whoCanMessage: 'nobody', whoCanAddToGroups: 'nobody' });
    await synchronizeDevices(priya);

    await openSignedInApp(page, owner);
    await openNewChatScreen(page);
    await captureText(page, 'Priya Raman', 'new-chat');
    await clickButton(page, 'Priya Raman');
    await captureText(page, 'This user does not accept messages from you', 'new-chat-refused');
    await clickButton(page, 'New group');
    await page.getByLabel('Group name').fill(GROUP_NAME);
    await page.getByRole('checkbox', { name: 'Jonas Lind' }).click();
    await page.getByRole('checkbox', { name: 'Priya Raman' }).click();
    await captureText(page, '2 people selected', 'new-group');
    await clickButton(page, 'Create group');
    await captureText(page, '1 person wasn’t added', 'new-group-refusal');
});

test('new chat without contacts', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice());
    await openNewChatScreen(page);
    await captureText(page, 'No contacts yet', 'new-chat-empty');
});

test('group info for an admin', async ({ page }) => {
    const [owner, jonas, mara] = await signUpOwnerWithContacts(CONTACT_NAMES);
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

test('group info for a member', async ({ page }) => {
    const [owner, member] = await signUpOwnerWithContacts(['Mara Okafor']);
    const groupId = await createTestGroup(owner, member);
    await renameGroup(owner.session, groupId, LONG_GROUP_NAME);

    await openSignedInApp(page, member);
    await openGroupInfo(page, LONG_GROUP_NAME);
    await captureText(page, 'Leave group', 'info-member');
    await removeMember(owner.session, groupId, member.accountId);
    await captureText(page, /You can still read earlier messages/, 'info-removed');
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

test('a full group', async ({ page }) => {
    const [owner, joiner] = await signUpDevices(2);
    const groupId = await createTestGroup(owner);
    await fillGroup(owner, groupId);

    await openSignedInApp(page, joiner);
    await page.goto(`/#${await getOrCreateInviteLink(owner.session, groupId)}`);
    await captureText(page, 'This group is full', 'join-full');
});
