import { getErrorText } from '~/global/i18n/errorText';

export const STATE_APPEARANCES = {
    queued: { icon: 'clock-outline', tone: 'neutral' },
    sending: { icon: 'send-outline', tone: 'accent' },
    failed: { icon: 'alert-circle-outline', tone: 'error' },
    partlyDelivered: { icon: 'alert-outline', tone: 'warning' },
};

/** Explains why `item` failed: one sentence for each recipient that refused it, or else the text of its error. */
export function listFailureTexts(t, { mail, error }) {
    if (mail?.refusedRecipients.length > 0) {
        return mail.refusedRecipients.map(({ name, address, status }) =>
            t(`refusedRecipient.${status}`, { recipient: name ? `${name} (${address})` : address }),
        );
    }
    return [getErrorText(error, mail ? 'compose' : undefined)];
}

/** Without a connection an entry is "Queued", also during an attempt that is about to time out. */
export function getShownState(item, connectionStatus) {
    if (item.error) {
        return item.state;
    }
    const isWaitingForRetry = item.state === 'queued' && item.wasAttempted;
    return connectionStatus === 'connected' && !isWaitingForRetry ? 'sending' : 'queued';
}
