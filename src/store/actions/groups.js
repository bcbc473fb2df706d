import * as conversations from '~/global/conversations/conversations';
import * as groups from '~/global/groups/groups';
import * as invites from '~/global/groups/invites';
import { createSessionThunk } from '~/store/createSessionThunk';

export const setConversationMuted = createSessionThunk(conversations.setConversationMuted);

export const createConversationId = createSessionThunk(session => session.cipher.createId());
export const createGroup = createSessionThunk(groups.createGroup);
export const renameGroup = createSessionThunk(groups.renameGroup);
export const addMembers = createSessionThunk(groups.addMembers);
export const removeMember = createSessionThunk(groups.removeMember);
export const promoteMember = createSessionThunk(groups.promoteMember);
export const setJoinPolicy = createSessionThunk(groups.setJoinPolicy);
export const leaveGroup = createSessionThunk(groups.leaveGroup);

export const getOrCreateInviteLink = createSessionThunk(invites.getOrCreateInviteLink);
export const revokeInviteLink = createSessionThunk(invites.revokeInviteLink);
export const joinGroup = createSessionThunk(invites.joinGroup);
