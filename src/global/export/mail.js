import { buildMailContent } from '~/global/compose/content';
import { commitAllTypedText } from '~/global/compose/draft';
import { listSavedDrafts } from '~/global/compose/drafts';
import { iterateMail } from '~/global/mail/messages';
import { getPreferences } from '~/global/records/preferences';

import { writeMimeBody } from './mimeBody';
import { formatMessageHeaders } from './mimeHeaders';
import { writeTextFile } from './textFile';

/** Returns the RFC 4155 line that starts a message, with `timestamp` in UTC in the format of C's `asctime`. */
function formatSeparator(timestamp) {
    const [weekday, day, month, year, time] = new Date(timestamp).toUTCString().split(/,? /);
    return `From MAILER-DAEMON ${weekday} ${month} ${day} ${time} ${year}\n`;
}

function convertDraftToMessage({ draft, updatedAt }, { mainAddress, preferences }) {
    if (!draft) {
        return { content: null };
    }
    const committedDraft = commitAllTypedText(draft);
    const content = buildMailContent(committedDraft, { mainAddress, preferences, sentAt: new Date(updatedAt) });
    return {
        folder: 'drafts',
        receivedAt: updatedAt,
        isRead: true,
        bcc: committedDraft.bcc,
        content: { ...content, headers: [] },
    };
}

export async function exportMail(session, { signal, onProgress }) {
    const { messageCount } = await session.database.queryOne('SELECT count(*) AS messageCount FROM mail');
    const savedDrafts = await listSavedDrafts(session);
    const sender = { mainAddress: session.address, preferences: await getPreferences(session) };
    const description = { fileName: 'letterlock-mail.mbox', contentType: 'application/mbox', signal };
    let visitedCount = 0;
    let skippedCount = 0;

    async function writeMessage(message, writeText) {
        if (message.content) {
            await writeText(formatSeparator(message.receivedAt) + formatMessageHeaders(session.cipher, message));
            skippedCount += await writeMimeBody(session, message.content, { writeText, signal });
            await writeText('\n');
        } else {
            skippedCount += 1;
        }
        visitedCount += 1;
        onProgress(visitedCount / (messageCount + savedDrafts.length));
    }

    const file = await writeTextFile(session, description, async writeText => {
        for await (const message of iterateMail(session)) {
            await writeMessage(message, writeText);
        }
        for (const savedDraft of savedDrafts) {
            await writeMessage(convertDraftToMessage(savedDraft, sender), writeText);
        }
    });
    return { files: [file], skippedCount };
}
