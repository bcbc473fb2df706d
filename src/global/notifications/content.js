import { countUnreadMessages } from '~/global/chat/chatList';
import { getMessage } from '~/global/chat/messages';
import { getPrivacySettings } from '~/global/contacts/privacy';
import { getConversation } from '~/global/conversations/conversations';
import { i18n } from '~/global/i18n';
import { getPreferences } from '~/global/records/preferences';

/**
 * The mail or chat message that a notification refers to.
 * The system stores it with the notification, so it holds ids only.
 *
 * @typedef {{type: 'mail', mailId: string} | {type: 'chat', conversationId: string, messageId: string}} Target
 */

const t = i18n.getFixedT(null, 'notifications');

async function describeMail({ database }, { mailId }, contentLevel) {
    const mail = await database.queryOne("SELECT * FROM mail WHERE id = ? AND folder = 'inbox' AND isRead = 0", [mailId]);
    if (!mail) {
        return null;
    }
    const preview = [mail.subject, mail.preview].filter(Boolean).join('\n');
    return {
        id: `mail/${mailId}`,
        contentLevel,
        sender: mail.fromName || mail.fromAddress,
        summary: t('newMail'),
        preview: preview || t('newMail'),
    };
}

/** The system keeps a notification's text after the app has erased the message, so disappearing content is never included. */
function getChatPreview({ viewOnce, expiresAfterSec, contentState, kind, text, files }) {
    if (viewOnce || expiresAfterSec) {
        return t(viewOnce ? 'previews.viewOnce' : 'previews.timed');
    }
    if (contentState !== 'readable') {
        return t('previews.text');
    }
    return text || t(`previews.${kind}`, { count: files.length });
}

async function describeChatMessage(session, { conversationId, messageId }, contentLevel) {
    const [message, conversation, { biometricLock }, unreadCount] = await Promise.all([
        getMessage(session, messageId),
        getConversation(session, conversationId),
        getPrivacySettings(session),
        countUnreadMessages(session, conversationId),
    ]);
    if (!message?.isUnread || !conversation || conversation.isMuted) {
        return null;
    }
    const { isRequest, type, title: groupName } = conversation;
    const name = message.sender.displayName;
    return {
        id: `chat/${conversationId}`,
        contentLevel: biometricLock ? 'none' : contentLevel,
        sender: type === 'group' && groupName ? t('groupSender', { name, groupName }) : name,
        summary: isRequest ? t('newRequest') : t('newMessages', { count: unreadCount }),
        preview: isRequest ? t('newRequest') : getChatPreview(message),
    };
}

/** Returns the notification for the Target `target`, or null if it is read, deleted or muted. */
export async function buildNotification(session, target) {
    const describeTarget = target.type === 'mail' ? describeMail : describeChatMessage;
    const description = await describeTarget(session, target, (await getPreferences(session)).notificationContent);
    if (!description) {
        return null;
    }
    const { id, contentLevel, sender, summary, preview } = description;
    return {
        id,
        channel: { id: target.type, name: t(`channels.${target.type}`) },
        title: ['sender', 'preview'].includes(contentLevel) ? sender : t('appName'),
        body: contentLevel === 'preview' ? preview : summary,
        data: { ...target, contentLevel },
    };
}
