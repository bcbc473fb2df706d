import { markMessagesRead } from '~/global/chat/receipts';
import { sendMessage } from '~/global/chat/sending';
import { getTimeline, getTimelineStart } from '~/global/chat/timeline';
import { buildTimelineItems } from '~/global/chat/timelineItems';

import { openOfflineChat, receiveMessage } from '../../../../tests/support/chatEntities';
import { closeOfflineSessions } from '../../../../tests/support/offlineSession';

describe('paging', () => {
    let chat;
    let conversationId;

    beforeEach(async () => {
        chat = await openOfflineChat();
        conversationId = chat.conversationId;
        for (const position of [1, 2, 3, 4, 5, 6]) {
            await receiveMessage(chat, { position, text: String(position) });
        }
    });

    afterEach(closeOfflineSessions);

    async function loadPage(range) {
        const { items, ...flags } = await getTimeline(chat.session, { conversationId, ...range });
        return { texts: items.map(item => item.message.text), ...flags };
    }

    test('a page in the middle of the history has more on both sides', async () => {
        const page = await loadPage({ anchorPosition: 3, olderCount: 2, newerCount: 2 });

        expect(page).toEqual({ texts: ['2', '3', '4', '5'], hasOlder: true, hasNewer: true, loadedNewerCount: 2 });
    });

    test('a queued message stays below a message that arrives later', async () => {
        await sendMessage(chat.session, { conversationId, text: 'Queued' });

        await receiveMessage(chat, { position: 7, text: '7' });

        expect((await loadPage({ anchorPosition: 6, olderCount: 1 })).texts).toEqual(['6', '7', 'Queued']);
    });

    test('a chat opens at its first unread message', async () => {
        await markMessagesRead(chat.session, { conversationId, throughPosition: 4 });

        const start = await getTimelineStart(chat.session, { conversationId });

        const row = await chat.session.database.queryOne('SELECT id FROM chatMessages WHERE position = 5');
        expect(start).toEqual({ anchorPosition: 5, targetMessageId: row.id, firstUnreadId: row.id });
    });

    test('a chat without unread messages opens at its end', async () => {
        await markMessagesRead(chat.session, { conversationId });

        const start = await getTimelineStart(chat.session, { conversationId });

        expect(start).toEqual({ anchorPosition: 6, targetMessageId: null, firstUnreadId: null });
    });
});

describe('items', () => {
    function buildMessages(...rows) {
        return rows.map(([address, time], index) => ({
            id: `message-${index + 1}`,
            position: index + 1,
            sender: { address },
            sentAt: Date.parse(time),
        }));
    }

    test('bubbles join while one sender writes within five minutes', () => {
        const messages = buildMessages(
            ['mara', '2026-03-01T10:00'],
            ['mara', '2026-03-01T10:04'],
            ['mara', '2026-03-01T10:10'],
            ['jonas', '2026-03-01T10:10'],
        );

        expect(buildTimelineItems(messages, []).map(item => item.joinsPrevious)).toEqual([false, true, false, false]);
    });

    test('the first message of each day starts a day', () => {
        const messages = buildMessages(
            ['mara', '2026-03-01T23:58'],
            ['mara', '2026-03-01T23:59'],
            ['mara', '2026-03-02T00:01'],
        );

        expect(buildTimelineItems(messages, []).map(item => item.startsDay)).toEqual([true, false, true]);
    });

    test('an event follows the message that it is anchored to', () => {
        const messages = buildMessages(['mara', '2026-03-01T10:00'], ['mara', '2026-03-01T10:01']);

        const items = buildTimelineItems(messages, [{ id: 7, afterPosition: 1 }]);

        expect(items.map(item => item.key)).toEqual(['message-1', 'event/7', 'message-2']);
    });
});
