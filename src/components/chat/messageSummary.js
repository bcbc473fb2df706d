import { getSafeFileName } from '~/global/files/fileNames';
import { formatDuration } from '~/global/i18n/formatters';

const PLACEHOLDER_ICONS = { deleted: 'cancel', unreadable: 'lock-alert-outline', untrusted: 'shield-alert-outline' };

export function isPlaceholder(message) {
    return message.contentState in PLACEHOLDER_ICONS;
}

export function getSenderName(t, { sender }) {
    return sender.isSelf ? t('chat:you') : sender.displayName;
}

/** Returns the one-line `{icon, text}` that stands for `message` in a preview or a quote. It never reveals timed content. */
export function getMessageSummary(t, message) {
    const { contentState, kind, text, files } = message;
    if (isPlaceholder(message)) {
        return { icon: PLACEHOLDER_ICONS[contentState], text: t(`chat:summary.${contentState}`) };
    }
    if (message.viewOnce) {
        return { icon: 'numeric-1-circle-outline', text: t('chat:summary.viewOnce') };
    }
    if (message.expiresAfterSec) {
        return { icon: 'timer-outline', text: t('chat:summary.timed') };
    }
    switch (kind) {
        case 'voice':
            return {
                icon: 'microphone',
                text: t('chat:summary.voice', { duration: formatDuration((files[0].durationMs ?? 0) / 1000) }),
            };
        case 'album':
            return { icon: 'image-multiple', text: text || t('chat:summary.album', { count: files.length }) };
        case 'file':
            return { icon: 'file-outline', text: getSafeFileName(files[0]) };
        default:
            return { icon: null, text: text.replace(/\s+/g, ' ') };
    }
}
