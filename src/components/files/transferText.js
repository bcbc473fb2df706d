export function getTransferText(t, { direction, progress, isQueued = false }) {
    return t(`files:transfer.${isQueued ? 'queued' : direction}`, { percent: Math.round(progress * 100) });
}
