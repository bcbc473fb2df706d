import { createTemporaryFile } from '~/global/files/temporaryFiles';
import { createAttachment, createPhotoAttachment } from '~/global/media/attachments';

import { createSampleAudio, drawSamplePhoto } from '../fakes/sampleMedia';

export async function createSampleFile(session, { fileName, contentType, bytes }) {
    return createAttachment(session, await createTemporaryFile(session, { fileName, contentType, bytes }));
}

export async function createSampleVoice(session, durationMs) {
    const file = { fileName: 'voice.wav', contentType: 'audio/wav', bytes: createSampleAudio(durationMs) };
    const waveform = Array.from({ length: 28 }, (_, index) => Math.round(25 + 75 * Math.abs(Math.sin(index * index))));
    return { ...(await createSampleFile(session, file)), durationMs, waveform };
}

/** `size` is the `{width, height}` of each photo. */
export async function createSamplePhotos(session, photoCount, size) {
    const photos = [];
    for (let variantIndex = 0; variantIndex < photoCount; variantIndex += 1) {
        const bytes = await drawSamplePhoto({ ...size, variantIndex });
        const file = { fileName: `ridge-${variantIndex + 1}.jpg`, contentType: 'image/jpeg', bytes };
        photos.push(await createPhotoAttachment(session, await createTemporaryFile(session, file)));
    }
    return photos;
}
