import { compareGroups } from '../memberChanges';

const robin = { accountId: '1', address: 'robin@letterlock.test', role: 'admin' };
const mara = { accountId: '2', address: 'mara@letterlock.test', role: 'member' };
const theo = { accountId: '3', address: 'theo@letterlock.test', role: 'member' };
const group = { state: 'active', groupName: 'Walkers', members: [robin, mara] };

function getEventsAfter(changes) {
    return compareGroups(group, { ...group, ...changes }, robin.address);
}

test('reports nothing for an unchanged group', () => {
    expect(getEventsAfter({ members: [mara, robin] })).toEqual([]);
});

test('lists every other member of a group seen for the first time', () => {
    expect(compareGroups(null, group, robin.address)).toEqual([{ type: 'entered', addresses: [mara.address] }]);
});

test('reports a new member', () => {
    expect(getEventsAfter({ members: [robin, mara, theo] })).toEqual([{ type: 'joined', addresses: [theo.address] }]);
});

test('reports an address that was replaced under the same account id', () => {
    expect(getEventsAfter({ members: [robin, { ...mara, address: theo.address }] })).toEqual([
        { type: 'joined', addresses: [theo.address] },
        { type: 'departed', addresses: [mara.address] },
    ]);
});

test('reports a promotion', () => {
    expect(getEventsAfter({ members: [robin, { ...mara, role: 'admin' }] })).toEqual([
        { type: 'promoted', addresses: [mara.address] },
    ]);
});

test('reports a new name', () => {
    expect(getEventsAfter({ groupName: 'Runners' })).toEqual([{ type: 'renamed', addresses: [], groupName: 'Runners' }]);
});

test('reports only the removal when this account is removed', () => {
    expect(getEventsAfter({ state: 'removed', members: [] })).toEqual([{ type: 'removed', addresses: [] }]);
});
