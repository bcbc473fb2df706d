import { startDirectChat } from '~/global/conversations/conversations';

import { signUpDevices } from '../../support/groups';

let robin;
let mara;

beforeEach(async () => {
    [robin, mara] = await signUpDevices(2);
});

test('two people who start a chat at once get one conversation', async () => {
    const [firstId, secondId] = await Promise.all([
        startDirectChat(robin.session, mara.address),
        startDirectChat(mara.session, robin.address),
    ]);

    expect(firstId).toBe(secondId);
});

test('an existing chat opens offline', async () => {
    const conversationId = await startDirectChat(robin.session, mara.address);
    robin.goOffline();

    expect(await startDirectChat(robin.session, mara.address)).toBe(conversationId);
});
