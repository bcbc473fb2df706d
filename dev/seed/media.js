import { startDirectChat } from '~/global/conversations/conversations';
import { sendAttachments } from '~/global/media/attachments';

import { createSampleFile, createSamplePhotos, createSampleVoice } from './sampleAttachments';

const CHECKLIST_TEXT = ['Read the meters', 'Label the kitchen boxes', 'Collect the van at nine'].join('\n');

export async function seedMedia({ robin, mara, jonas }) {
    const conversationId = await startDirectChat(jonas, robin.address);
    const messages = [
        { kind: 'album', files: await createSamplePhotos(jonas, 2), text: 'The view from the top' },
        { kind: 'voice', files: [await createSampleVoice(jonas, 42_000)] },
        { kind: 'album', files: await createSamplePhotos(jonas, 1), viewOnce: true },
    ];
    for (const message of messages) {
        await sendAttachments(jonas, { conversationId, ...message });
    }

    const checklist = { fileName: 'Moving day.txt', contentType: 'text/plain', bytes: Buffer.from(CHECKLIST_TEXT) };
    await sendAttachments(mara, {
        conversationId: await startDirectChat(mara, robin.address),
        kind: 'file',
        files: [await createSampleFile(mara, checklist)],
    });
}
