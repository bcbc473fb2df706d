export const STATE_APPEARANCES = {
    queued: { icon: 'clock-outline', tone: 'neutral' },
    sending: { icon: 'send-outline', tone: 'accent' },
    failed: { icon: 'alert-circle-outline', tone: 'error' },
    partlyDelivered: { icon: 'alert-outline', tone: 'warning' },
};

/** Without a connection an entry is "Queued", also during an attempt that is about to time out. */
export function getShownState(item, connectionStatus) {
    if (item.error) {
        return item.state;
    }
    const isWaitingForRetry = item.state === 'queued' && item.wasAttempted;
    return connectionStatus === 'connected' && !isWaitingForRetry ? 'sending' : 'queued';
}
