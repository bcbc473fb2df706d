import { emitTyping, TYPING_EVENT } from '~/global/api/chat';
import { describeMembers, getMembers } from '~/global/conversations/members';
import { getPreferences } from '~/global/records/preferences';

import { getTypingTopic } from './topics';

const REPORT_INTERVAL_MS = 3000;
// The indicator also ends without an event, because the typing device can lose its connection.
const TYPING_TIMEOUT_MS = 2 * REPORT_INTERVAL_MS;

function getTypingKey({ conversationId, accountId }) {
    return `${conversationId}/${accountId}`;
}

/** Reports the user's typing, at most once per `REPORT_INTERVAL_MS`, unless the user has turned the indicator off. */
export async function reportTyping(session, conversationId, isTyping) {
    const { typingReportTimes } = session.chat;
    const reportedAt = typingReportTimes.get(conversationId) ?? 0;
    const isReportDue = isTyping ? Date.now() - reportedAt >= REPORT_INTERVAL_MS : reportedAt > 0;
    if (!isReportDue) {
        return;
    }
    typingReportTimes.set(conversationId, isTyping ? Date.now() : 0);
    if ((await getPreferences(session)).sendTypingIndicator) {
        emitTyping(session.socket, { conversationId, isTyping });
    }
}

/** Returns the members who are typing, each as a Person. */
export async function getTypingMembers(session, conversationId) {
    const { typingTimers } = session.chat;
    if (typingTimers.size === 0) {
        return [];
    }
    const members = await getMembers(session, conversationId);
    const typingMembers = members.filter(({ accountId }) => typingTimers.has(getTypingKey({ conversationId, accountId })));
    return describeMembers(session, typingMembers);
}

/** `member` is `{conversationId, accountId}`. */
export function clearTypingMember(session, member) {
    const { typingTimers } = session.chat;
    clearTimeout(typingTimers.get(getTypingKey(member)));
    if (typingTimers.delete(getTypingKey(member))) {
        session.notify(getTypingTopic(member.conversationId));
    }
}

function addTypingMember(session, member) {
    const { typingTimers } = session.chat;
    const timer = setTimeout(() => clearTypingMember(session, member), TYPING_TIMEOUT_MS);
    clearTimeout(typingTimers.get(getTypingKey(member)));
    typingTimers.set(getTypingKey(member), timer);
    session.notify(getTypingTopic(member.conversationId));
}

export function startTypingListener(session) {
    session.socket.on(TYPING_EVENT, event => (event.isTyping ? addTypingMember : clearTypingMember)(session, event));
    session.onClose(() => session.chat.typingTimers.forEach(timer => clearTimeout(timer)));
}
