import { millisecondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

const MAX_JOIN_INTERVAL_MS = 5 * millisecondsInMinute;

function areJoined(firstItem, secondItem) {
    const [first, second] = [firstItem?.message, secondItem?.message];
    if (!first || !second || secondItem.startsDay) {
        return false;
    }
    return first.sender.address === second.sender.address && second.sentAt - first.sentAt < MAX_JOIN_INTERVAL_MS;
}

/**
 * Merges `messages` and conversation `events`, both oldest first, into list items: `{key, event}`, or
 * `{key, message, startsDay, joinsPrevious, joinsNext}`.
 */
export function buildTimelineItems(messages, events) {
    const messageItems = messages.map((message, index) => ({
        key: message.id,
        sortKey: message.position,
        message,
        startsDay: index === 0 || !isSameDay(messages[index - 1].sentAt, message.sentAt),
    }));
    const eventItems = events.map(event => ({ key: `event/${event.id}`, sortKey: event.afterPosition + 0.5, event }));
    const items = [...messageItems, ...eventItems].sort((first, second) => first.sortKey - second.sortKey);
    return items.map((item, index) => ({
        ...item,
        joinsPrevious: areJoined(items[index - 1], item),
        joinsNext: areJoined(item, items[index + 1]),
    }));
}
