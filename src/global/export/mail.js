import { iterateMail } from '~/global/mail/messages';

import { writeMimeBody } from './mimeBody';
import { formatMessageHeaders } from './mimeHeaders';
import { writeTextFile } from './textFile';

/** Returns the RFC 4155 line that starts a message, with `timestamp` in UTC in the format of C's `asctime`. */
function formatSeparator(timestamp) {
    const [weekday, day, month, year, time] = new Date(timestamp).toUTCString().split(/,? /);
    return `From MAILER-DAEMON ${weekday} ${month} ${day} ${time} ${year}\n`;
}

export async function exportMail(session, { signal, onProgress }) {
    const { messageCount } = await session.database.queryOne('SELECT count(*) AS messageCount FROM mail');
    const description = { fileName: 'letterlock-mail.mbox', contentType: 'application/mbox', signal };
    let visitedCount = 0;
    let skippedCount = 0;

    const file = await writeTextFile(session, description, async writeText => {
        for await (const message of iterateMail(session)) {
            if (message.content) {
                await writeText(formatSeparator(message.receivedAt) + formatMessageHeaders(session.cipher, message));
                skippedCount += await writeMimeBody(session, message.content, { writeText, signal });
                await writeText('\n');
            } else {
                skippedCount += 1;
            }
            visitedCount += 1;
            onProgress(visitedCount / messageCount);
        }
    });
    return { files: [file], skippedCount };
}
