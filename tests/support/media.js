import { markMessagesRead } from '~/global/chat/receipts';
import { getLocalFileUsage } from '~/global/files/localFiles';
import { createTemporaryFile } from '~/global/files/temporaryFiles';
import { sendAttachments } from '~/global/media/attachments';

import { drawSamplePhoto } from '../../dev/fakes/sampleMedia';
import { createSamplePhotos } from '../../dev/seed/sampleAttachments';
import { queryServerDatabase } from './server';

export { createSampleFile, createSamplePhotos, createSampleVoice } from '../../dev/seed/sampleAttachments';

const SMALL_PHOTO_SIZE = { width: 48, height: 36 };

export async function createTemporaryPhoto(session, fileName = 'ridge.jpg') {
    return createTemporaryFile(session, {
        fileName,
        contentType: 'image/jpeg',
        bytes: await drawSamplePhoto(SMALL_PHOTO_SIZE),
    });
}

/** Sends a message with attachments, waits for the attempt to end, and returns the message's id. */
export async function sendMedia({ session }, conversationId, fields) {
    const messageId = await sendAttachments(session, { conversationId, ...fields });
    await session.outbox.flush();
    return messageId;
}

export async function sendPhotos(sender, conversationId, { photoCount = 1, size = SMALL_PHOTO_SIZE, ...fields } = {}) {
    const files = await createSamplePhotos(sender.session, photoCount, size);
    return sendMedia(sender, conversationId, { kind: 'album', files, ...fields });
}

export async function readChat({ session }, conversationId) {
    await session.sync.fetchChanges();
    await markMessagesRead(session, { conversationId });
    await session.outbox.flush();
}

/** Moves every upload of the device's account 24 hours into the past. */
export function backdateUploads({ accountId }) {
    return queryServerDatabase(
        "UPDATE media_objects SET expires_at = expires_at - interval '24 hours' WHERE uploader_id = $1",
        [accountId],
    );
}

export async function getStoredByteCount(session) {
    const { keptBytes, cachedBytes } = await getLocalFileUsage(session);
    return keptBytes + cachedBytes;
}
