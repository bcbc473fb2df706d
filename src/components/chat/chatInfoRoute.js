/** Returns the arguments for `navigate` that open a chat's group or contact, or null if its peer is unknown. */
export function getChatInfoRoute({ id, type, peer }) {
    return type === 'group' ? ['GroupInfo', { conversationId: id }] : peer && ['Contact', { address: peer.address }];
}
