import { setChatPinned } from '~/global/chat/chatList';
import { setReaction } from '~/global/chat/reactions';
import { markMessagesRead } from '~/global/chat/receipts';
import { sendMessage } from '~/global/chat/sending';
import { getConversations, setConversationMuted, startDirectChat } from '~/global/conversations/conversations';

import { queryServerDatabase } from '../environment/database';
import { synchronizeSessions } from '../environment/sessions';

/** Sends `lines` of `[sender, text, {replyToIndex, reactions}]` in order. Each sender reads the chat before writing. */
async function sendLines(conversationId, lines) {
    const messageIds = [];
    for (const [sender, text, { replyToIndex, reactions = [] } = {}] of lines) {
        await sender.sync.fetchChanges();
        await markMessagesRead(sender, { conversationId });
        messageIds.push(await sendMessage(sender, { conversationId, text, replyToId: messageIds[replyToIndex] }));
        await sender.outbox.flush();
        for (const [author, emoji] of reactions) {
            await author.sync.fetchChanges();
            await setReaction(author, messageIds.at(-1), emoji);
        }
    }
}

/** Moves a conversation's history so far into the past, so that lists show more than one day. */
async function backdateHistory(conversationId, interval) {
    const parameters = [conversationId, interval];
    await queryServerDatabase(
        'UPDATE chat_messages SET sent_at = sent_at - $2::interval WHERE conversation_id = $1',
        parameters,
    );
    await queryServerDatabase(
        'UPDATE members SET joined_at = joined_at - $2::interval WHERE conversation_id = $1',
        parameters,
    );
}

async function findGroupId(session, title) {
    return (await getConversations(session)).find(conversation => conversation.title === title).id;
}

async function seedDirectChats({ robin, mara, jonas, priya }) {
    const jonasChatId = await startDirectChat(robin, jonas.address);
    await sendLines(jonasChatId, [
        [robin, 'Did you make it up before sunrise?'],
        [jonas, 'With ten minutes to spare. Worth the early start', { reactions: [[robin, '❤️']] }],
        [robin, 'That light!'],
        [robin, 'Which way did you go up?'],
        [jonas, 'From the north gate. The south path is still closed after the storm.'],
        [jonas, 'The route is here: https://trails.example/ridge-loop'],
        [robin, 'North gate it is', { replyToIndex: 4 }],
    ]);
    await jonas.sync.fetchChanges();
    await markMessagesRead(jonas, { conversationId: jonasChatId });
    await backdateHistory(jonasChatId, '1 day');

    const maraChatId = await startDirectChat(mara, robin.address);
    await sendLines(maraChatId, [
        [mara, 'The landlord signed. We get the keys on Friday!', { reactions: [[robin, '🙏']] }],
        [robin, 'Finally! I can borrow a van for the weekend'],
        [mara, 'Perfect. I’ll start on the boxes tonight'],
        [robin, 'Sounds good, thanks'],
    ]);
    await backdateHistory(maraChatId, '2 hours');
    await setChatPinned(robin, maraChatId, true);

    await sendLines(await startDirectChat(priya, robin.address), [
        [priya, 'Hi Robin, this is Priya. Jonas said you have room for one more on Saturday’s walk?'],
    ]);
}

async function seedGroupChats({ robin, mara, jonas }) {
    const bookClubId = await findGroupId(robin, 'Book club');
    await sendLines(bookClubId, [
        [mara, 'Next up is The Left Hand of Darkness. Three weeks enough?'],
        [jonas, 'Make it four, I’m a slow reader', { reactions: [[mara, '😂']] }],
        [robin, 'Four works. We can meet at mine'],
    ]);
    await backdateHistory(bookClubId, '3 days');
    await setConversationMuted(robin, bookClubId, true);

    const walkersId = await findGroupId(robin, 'Ridge walkers');
    const approvals = [mara, jonas].map(author => [author, '👍']);
    await sendLines(walkersId, [[robin, 'Forecast for Saturday is clear. Who’s in?', { reactions: approvals }]]);
    await backdateHistory(walkersId, '1 day');
    await sendLines(walkersId, [
        [mara, 'Count me in'],
        [mara, 'Where do we start from?'],
        [jonas, 'Meet at the north gate at seven', { replyToIndex: 1 }],
        [jonas, 'Bring a warm layer, it’s windy on top'],
    ]);
}

export async function seedChat(sessions) {
    await seedDirectChats(sessions);
    await seedGroupChats(sessions);
    // The last messages must arrive before the final synchronization can send their delivery receipts.
    await synchronizeSessions(...Object.values(sessions));
}
