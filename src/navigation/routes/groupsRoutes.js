import { withChatLock } from '~/components/chat/withChatLock';
import { isInviteLink } from '~/global/groups/inviteLink';
import AddMembersScreen from '~/pages/groups/AddMembersScreen';
import GroupInfoScreen from '~/pages/groups/GroupInfoScreen';
import JoinGroupScreen from '~/pages/groups/JoinGroupScreen';
import NewChatScreen from '~/pages/groups/NewChatScreen';
import NewGroupScreen from '~/pages/groups/NewGroupScreen';

export const groupsRoutes = {
    screens: [
        { name: 'NewChat', component: withChatLock(NewChatScreen) },
        { name: 'NewGroup', component: withChatLock(NewGroupScreen) },
        { name: 'GroupInfo', component: withChatLock(GroupInfoScreen) },
        { name: 'AddMembers', component: withChatLock(AddMembersScreen) },
        { name: 'JoinGroup', component: withChatLock(JoinGroupScreen) },
    ],
    resolveLink: url => (isInviteLink(url) ? { name: 'JoinGroup', params: { link: url } } : null),
};
