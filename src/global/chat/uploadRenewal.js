import { copyFile } from '~/global/files/encryption';

import { deleteMessageFiles } from './storage';
import { CHAT_TOPIC } from './topics';

async function copyAttachment(session, file) {
    const thumbnail = file.thumbnail && (await copyFile(session, file.thumbnail));
    return { ...file, ...(await copyFile(session, file)), thumbnail };
}

/**
 * Encrypts the files of an unsent message again under new storage keys, and returns the entry's new payload.
 * The server never accepts a `storageKey` again once 24 hours have passed since its upload.
 */
export async function renewUploads(session, payload, savePayload) {
    const { content } = payload;
    const files = [];
    for (const file of content.files) {
        files.push(await copyAttachment(session, file));
    }
    const renewedPayload = { ...payload, content: { ...content, files } };
    await savePayload(renewedPayload);
    await session.database.runTransaction(async transaction => {
        await transaction.query("UPDATE chatMessages SET files = ? WHERE id = ? AND contentState = 'readable'", [
            JSON.stringify(files),
            content.messageId,
        ]);
        transaction.notify(CHAT_TOPIC);
    });
    await deleteMessageFiles(session, content.files);
    return renewedPayload;
}
