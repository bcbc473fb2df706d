import { editMessage } from '~/global/chat/edits';
import { getMessage, getMessageRecipients } from '~/global/chat/messages';
import { setReaction } from '~/global/chat/reactions';
import { markMessagesRead } from '~/global/chat/receipts';
import { sendMessage } from '~/global/chat/sending';
import { getConversation } from '~/global/conversations/conversations';
import { removeMember } from '~/global/groups/groups';
import { getOrCreateInviteLink, joinGroup } from '~/global/groups/invites';

import { listSentMessages, listSentTexts, sendText, signUpContacts, synchronizeChats } from '../../support/chat';
import { signInDevice, signUpDevice } from '../../support/devices';
import { createTestGroup, GROUP_NAME } from '../../support/groups';
import { queryServerDatabase } from '../../support/server';

const TEXTS = {
    original: 'Who walks on Saturday?',
    edited: 'Who walks on Sunday?',
    beforeRemoval: 'Count me in, please',
    afterRemoval: 'Meet at the north gate',
    fromJoiner: 'Thanks for the invite',
    fromOffline: 'Written in the tunnel',
};
const FULL_HISTORY = [TEXTS.edited, TEXTS.beforeRemoval, TEXTS.afterRemoval, TEXTS.fromJoiner, TEXTS.fromOffline];

let admin;
let adminTablet;
let member;
let removedMember;
let joiner;
let groupId;
let refusedMessageId;
let joinerMessageId;

// `member` is offline while one account is removed and another joins by link.
beforeAll(async () => {
    [admin, member, removedMember] = await signUpContacts('Robin', 'Mara', 'Jonas');
    [adminTablet, joiner] = await Promise.all([signInDevice(admin), signUpDevice()]);
    groupId = await createTestGroup(admin, member, removedMember);
    const firstId = await sendText(admin, groupId, TEXTS.original);
    const secondId = await sendText(removedMember, groupId, TEXTS.beforeRemoval);
    await synchronizeChats(admin, adminTablet, member, removedMember);

    member.goOffline();
    await sendMessage(member.session, { conversationId: groupId, text: TEXTS.fromOffline, replyToId: firstId });
    await setReaction(member.session, firstId, '👍');

    await removeMember(admin.session, groupId, removedMember.accountId);
    await synchronizeChats(admin, adminTablet);
    await sendText(adminTablet, groupId, TEXTS.afterRemoval);
    await setReaction(adminTablet.session, secondId, '❤️');
    refusedMessageId = await sendText(removedMember, groupId, 'Still here?');

    await joinGroup(joiner.session, await getOrCreateInviteLink(admin.session, groupId));
    joinerMessageId = await sendText(joiner, groupId, TEXTS.fromJoiner);

    await member.goOnline();
    await synchronizeChats(member, admin);
    await editMessage(admin.session, firstId, TEXTS.edited);
    await markMessagesRead(admin.session, { conversationId: groupId });
    await synchronizeChats(admin, adminTablet, member, removedMember, joiner);
});

async function describeGroup(device) {
    const { title, members } = await getConversation(device.session, groupId);
    const messages = (await listSentMessages(device, groupId)).map(({ id, text, sender, quote, reactions }) => ({
        id,
        text,
        senderAddress: sender.address,
        quotedText: quote?.text,
        emojis: reactions.map(reaction => reaction.emoji),
    }));
    return { title, addresses: members.map(({ address }) => address), messages };
}

test('every device of the remaining members has the same group and history', async () => {
    const expectedGroup = await describeGroup(admin);

    expect(expectedGroup.messages.map(message => message.text)).toEqual(FULL_HISTORY);
    expect(await describeGroup(adminTablet)).toEqual(expectedGroup);
    expect(await describeGroup(member)).toEqual(expectedGroup);
});

test('a new device gets the same group and history', async () => {
    expect(await describeGroup(await signInDevice(member))).toEqual(await describeGroup(admin));
});

test('the removed member receives nothing after the removal', async () => {
    expect(await listSentTexts(removedMember, groupId)).toEqual([TEXTS.original, TEXTS.beforeRemoval]);
});

test("the removed member's earlier message keeps its delivery state", async () => {
    const messages = await listSentMessages(removedMember, groupId);

    expect(messages.at(-1)).toMatchObject({ text: TEXTS.beforeRemoval, deliveryState: 'delivered' });
});

test('the removed member cannot send', async () => {
    expect((await getMessage(removedMember.session, refusedMessageId)).sendError.code).toBe('not_a_member');
});

test('the joiner reads nothing that was written before the join', async () => {
    expect(await listSentTexts(joiner, groupId)).toEqual([TEXTS.fromJoiner]);
});

test('a group message has the lowest state of its recipients', async () => {
    const recipients = await getMessageRecipients(joiner.session, joinerMessageId);

    expect(Object.fromEntries(recipients.map(({ address, deliveryState }) => [address, deliveryState]))).toEqual({
        [admin.address]: 'read',
        [member.address]: 'delivered',
    });
    expect((await getMessage(joiner.session, joinerMessageId)).deliveryState).toBe('delivered');
});

test('a message that was written before a join does not wait for the joiner to read it', async () => {
    const messages = await listSentMessages(member, groupId);

    expect(messages.at(-1)).toMatchObject({ text: TEXTS.fromOffline, deliveryState: 'read' });
});

test('different emojis have ciphertexts of one length', async () => {
    const rows = await queryServerDatabase(
        'SELECT length(enc_emoji) FROM chat_reactions JOIN chat_messages ON chat_messages.id = message_id WHERE conversation_id = $1',
        [groupId],
    );

    expect(rows).toEqual([rows[1], rows[0]]);
});

test('no table of the server holds a text, an emoji or the group name in clear', async () => {
    const plaintexts = [...Object.values(TEXTS), GROUP_NAME, '❤️'];
    // A row's text form shows a bytea column in hexadecimal.
    const patterns = plaintexts.flatMap(text => [`%${text}%`, `%${Buffer.from(text).toString('hex')}%`]);
    const tables = await queryServerDatabase("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    const selects = tables.map(
        ({ tablename }) => `SELECT '${tablename}' AS name FROM "${tablename}" AS stored WHERE stored::text LIKE ANY ($1)`,
    );
    const findTables = likePatterns => queryServerDatabase(selects.join(' UNION '), [likePatterns]);

    expect(await findTables([`%${groupId}%`])).toContainEqual({ name: 'chat_messages' });
    expect(await findTables(patterns)).toEqual([]);
});
