function getAddresses(members) {
    return members.map(member => member.address);
}

/**
 * Returns the `{type, addresses}` events that lead from `previousMembers` to `members`. Members are matched by address,
 * because the address selects the key that messages are encrypted to.
 */
function compareMembers(previousMembers, members) {
    const previousRoles = new Map(previousMembers.map(member => [member.address, member.role]));
    const currentAddresses = new Set(getAddresses(members));
    const joined = members.filter(member => !previousRoles.has(member.address));
    const departed = previousMembers.filter(member => !currentAddresses.has(member.address));
    const promoted = members.filter(member => member.role === 'admin' && previousRoles.get(member.address) !== 'admin');
    const events = [
        { type: 'joined', addresses: getAddresses(joined) },
        { type: 'departed', addresses: getAddresses(departed) },
        { type: 'promoted', addresses: getAddresses(promoted) },
    ];
    return events.filter(event => event.addresses.length > 0);
}

/** Returns the timeline events between two `{state, groupName, members}` of a group. `previous` is null at first. */
export function compareGroups(previous, current, ownAddress) {
    const wasActive = previous?.state === 'active';
    if (current.state !== 'active') {
        return wasActive ? [{ type: current.state, addresses: [] }] : [];
    }
    if (!wasActive) {
        return [{ type: 'entered', addresses: getAddresses(current.members).filter(address => address !== ownAddress) }];
    }
    const events = compareMembers(previous.members, current.members);
    if (current.groupName !== previous.groupName) {
        events.push({ type: 'renamed', addresses: [], groupName: current.groupName });
    }
    return events;
}
