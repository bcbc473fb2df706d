/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ConversationReference']>} */
export function postDirectConversation(api, address) {
    return api.post('/conversations', { address });
}

export function postRequestAcceptance(api, conversationId) {
    return api.post(`/conversations/${conversationId}/accept`);
}

/**
 * @param {Schemas['CreateGroupRequest']} request
 * @returns {Promise<Schemas['AddMembersResponse']>}
 */
export function postGroup(api, request) {
    return api.post('/groups', request);
}

export function putJoinPolicy(api, conversationId, joinPolicy) {
    return api.put(`/groups/${conversationId}/join-policy`, { joinPolicy });
}

/** @param {Schemas['ProfileRequest']} request */
export function putGroupProfile(api, conversationId, request) {
    return api.put(`/groups/${conversationId}/profile`, request);
}

/**
 * @param {Schemas['AddMembersRequest']} request
 * @returns {Promise<Schemas['AddMembersResponse']>}
 */
export function postMembers(api, conversationId, request) {
    return api.post(`/groups/${conversationId}/members`, request);
}

/** @param {Schemas['ProfileRequest']} request The profile under a new group key. */
export function postMemberRemoval(api, conversationId, accountId, request) {
    return api.post(`/groups/${conversationId}/members/${accountId}/remove`, request);
}

export function postMemberPromotion(api, conversationId, accountId) {
    return api.post(`/groups/${conversationId}/members/${accountId}/promote`);
}

export function postGroupDeparture(api, conversationId) {
    return api.post(`/groups/${conversationId}/leave`);
}

/** @param {Schemas['CreateInviteRequest']} request */
export function postInvite(api, conversationId, request) {
    return api.post(`/groups/${conversationId}/invites`, request);
}

export function deleteInvite(api, token) {
    return api.delete(`/invites/${token}`);
}

/** @returns {Promise<Schemas['InvitePreview']>} */
export function fetchInvitePreview(api, token) {
    return api.get(`/invites/${token}`);
}

/** @param {Schemas['JoinGroupRequest']} request */
export function postInviteJoin(api, token, request) {
    return api.post(`/invites/${token}/join`, request);
}
