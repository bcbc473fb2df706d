import { throwIfCancelled } from '~/global/files/errors';
import { writeTemporaryFile } from '~/global/files/temporaryFiles';

const MAX_BUFFER_LENGTH = 2 ** 18;

/** Streams what `writeContent(writeText)` produces into a temporary UTF-8 file. */
export function writeTextFile(session, { signal, ...description }, writeContent) {
    return writeTemporaryFile(session, description, async writeBytes => {
        let buffer = '';

        async function flushBuffer() {
            await writeBytes(session.cipher.encodeUtf8(buffer));
            buffer = '';
        }

        await writeContent(async text => {
            throwIfCancelled(signal);
            buffer += text;
            if (buffer.length >= MAX_BUFFER_LENGTH) {
                await flushBuffer();
            }
        });
        await flushBuffer();
    });
}
