import { createDownloadTasks, startAutomaticDownloads } from './automaticDownloads';
import { applyCaptureNotice, captureOutboxHandlers } from './captureNotices';
import { createExpiryTask, startMessageExpiry } from './timers';

export const mediaFeature = {
    syncHandlers: { captureNotice: applyCaptureNotice },
    outboxHandlers: captureOutboxHandlers,
    extendSession: session => ({
        media: {
            activeDownloads: new Map(),
            expiryTask: createExpiryTask(session),
            ...createDownloadTasks(session),
        },
    }),
    async start(session) {
        await startMessageExpiry(session);
        startAutomaticDownloads(session);
    },
};
