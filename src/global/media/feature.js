import { applyCaptureNotice, captureOutboxHandlers } from './captureNotices';
import { createDownloadTask, startAutomaticDownloads } from './downloads';
import { createExpiryTask, startMessageExpiry } from './timers';

export const mediaFeature = {
    syncHandlers: { captureNotice: applyCaptureNotice },
    outboxHandlers: captureOutboxHandlers,
    extendSession: session => ({
        media: {
            activeDownloads: new Map(),
            expiryTask: createExpiryTask(session),
            downloadTask: createDownloadTask(session),
        },
    }),
    async start(session) {
        await startMessageExpiry(session);
        startAutomaticDownloads(session);
    },
};
