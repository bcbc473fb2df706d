import { getPerson } from '~/global/contacts/people';
import { getConversation, startDirectChat } from '~/global/conversations/conversations';
import { getMembers, wrapKeyForMembers } from '~/global/conversations/members';
import { acceptRequest } from '~/global/conversations/requests';

import { signInDevice, synchronizeDevices } from '../../support/devices';
import { fetchConversation, signUpDevices } from '../../support/groups';

let robin;
let mara;

beforeEach(async () => {
    [robin, mara] = await signUpDevices(2);
});

async function sendRequestToMara() {
    const { session } = robin;
    const conversationId = await startDirectChat(session, mara.address);
    const purpose = 'chat-message';
    const { envelopeId, encBody, sessionKey } = session.cipher.sealEnvelope({
        purpose,
        content: {},
        identity: session.keyring.identity,
    });
    const members = await getMembers(session, conversationId);
    const payloads = await wrapKeyForMembers(session, members, { purpose, id: envelopeId, key: sessionKey });
    await session.socket.sendRequest('message:send', {
        id: session.cipher.createId(),
        conversationId,
        kind: 'text',
        envelopeId,
        encBody,
        payloads,
    });
    await synchronizeDevices(mara);
    return conversationId;
}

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

test('the first message of a stranger is a request', async () => {
    const conversationId = await sendRequestToMara();

    expect(await getConversation(mara.session, conversationId)).toMatchObject({ isRequest: true, title: robin.username });
});

test('accepting a request makes the sender a contact', async () => {
    await acceptRequest(mara.session, await sendRequestToMara());

    expect((await getPerson(mara.session, robin.address)).isContact).toBe(true);
});

test('a request that is accepted offline reaches other devices', async () => {
    const conversationId = await sendRequestToMara();
    mara.goOffline();

    await acceptRequest(mara.session, conversationId);
    await mara.goOnline();
    await synchronizeDevices(mara);

    expect((await fetchConversation(await signInDevice(mara), conversationId)).isRequest).toBe(false);
});
