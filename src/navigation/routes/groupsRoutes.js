import { isInviteLink } from '~/global/groups/inviteLink';
import AddMembersScreen from '~/pages/groups/AddMembersScreen';
import GroupInfoScreen from '~/pages/groups/GroupInfoScreen';
import JoinGroupScreen from '~/pages/groups/JoinGroupScreen';
import NewChatScreen from '~/pages/groups/NewChatScreen';
import NewGroupScreen from '~/pages/groups/NewGroupScreen';

export const groupsRoutes = {
    screens: [
        { name: 'NewChat', component: NewChatScreen },
        { name: 'NewGroup', component: NewGroupScreen },
        { name: 'GroupInfo', component: GroupInfoScreen },
        { name: 'AddMembers', component: AddMembersScreen },
        { name: 'JoinGroup', component: JoinGroupScreen },
    ],
    resolveLink: url => (isInviteLink(url) ? { name: 'JoinGroup', params: { link: url } } : null),
};
