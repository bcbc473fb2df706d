import { act, screen } from '@testing-library/react-native';

import { removeMember, setJoinPolicy } from '~/global/groups/groups';
import { getOrCreateInviteLink, joinGroup, revokeInviteLink } from '~/global/groups/invites';

import { submitSignIn } from '../../../../tests/support/authScreens';
import { createDevice } from '../../../../tests/support/devices';
import { createTestGroup, GROUP_NAME, signUpDevices } from '../../../../tests/support/groups';
import { renderApp } from '../../../../tests/support/renderApp';

let admin;
let joiner;
let groupId;
let link;

beforeAll(async () => {
    [admin, joiner] = await signUpDevices(2);
});

beforeEach(async () => {
    groupId = await createTestGroup(admin);
    link = await getOrCreateInviteLink(admin.session, groupId);
});

function startAppWithLink(device, url) {
    device.services.linking.setInitialUrl(url);
    return renderApp(device);
}

test('a link that starts the app shows the name and member count', async () => {
    await startAppWithLink(joiner, link);

    expect(await screen.findByText(GROUP_NAME)).toBeOnTheScreen();
    expect(screen.getByText('1 member · End-to-end encrypted')).toBeOnTheScreen();
});

test('a link that is opened while signed out shows the invite after sign-in', async () => {
    const user = await startAppWithLink(await createDevice(), link);

    await submitSignIn(user, joiner);

    expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
});

test('a link without its secret is reported as not valid', async () => {
    await startAppWithLink(joiner, link.split('#')[0]);

    expect(await screen.findByText('This link isn’t valid')).toBeOnTheScreen();
});

test('a link that is revoked while the invite is shown is reported on Join', async () => {
    const user = await startAppWithLink(joiner, link);
    const joinButton = await screen.findByRole('button', { name: 'Join' });
    await act(() => revokeInviteLink(admin.session, groupId));

    await user.press(joinButton);

    expect(await screen.findByText('This link was revoked')).toBeOnTheScreen();
});

test('a group that admits only people added by admins is reported as private', async () => {
    await setJoinPolicy(admin.session, groupId, 'admins');

    await startAppWithLink(joiner, link);

    expect(await screen.findByText('This group is private')).toBeOnTheScreen();
});

test('a removed member is told so', async () => {
    await joinGroup(joiner.session, link);
    await admin.session.sync.fetchChanges();
    await removeMember(admin.session, groupId, joiner.accountId);

    await startAppWithLink(joiner, link);

    expect(await screen.findByRole('heading', { name: 'You were removed from this group' })).toBeOnTheScreen();
});
