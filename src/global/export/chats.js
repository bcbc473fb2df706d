import { format } from 'date-fns/format';

import { getChats } from '~/global/chat/chatList';
import { isChatLocked, unlockChats } from '~/global/chat/lock';
import { iterateMessages } from '~/global/chat/messages';
import { AppError } from '~/global/errors';
import { getSafeFileName } from '~/global/files/fileNames';

import { writeTextFile } from './textFile';

function isExportable({ contentState, expiresAfterSec, viewOnce }) {
    return contentState === 'readable' && !expiresAfterSec && !viewOnce;
}

/** Indents every line after the first, so that a sender's text cannot pass as another message or heading. */
function formatEntry(text) {
    return `${text.replace(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/g, '\n    ')}\n`;
}

function formatHeading({ id, title, peer }) {
    return formatEntry(`# ${peer?.name ? `${peer.name} <${peer.address}>` : (peer?.address ?? title ?? id)}`);
}

function formatMessage({ sentAt, sender, text, files }) {
    const content = [...files.map(file => `[${getSafeFileName(file)}]`), text].filter(Boolean).join(' ');
    return formatEntry(`${format(sentAt, 'yyyy-MM-dd HH:mm xxx')} ${sender.address}: ${content}`);
}

/** With the biometric lock on, it first shows the system prompt with `promptTexts`. */
export async function exportChats(session, { signal, onProgress, promptTexts }) {
    if ((await isChatLocked(session)) && !(await unlockChats(session, promptTexts))) {
        throw new AppError('chats_locked', 'The biometric prompt was not passed');
    }
    const chats = (await getChats(session)).filter(chat => chat.lastMessage !== null);
    const description = { fileName: 'letterlock-chats.txt', contentType: 'text/plain', signal };
    let skippedCount = 0;

    const file = await writeTextFile(session, description, async writeText => {
        for (const [chatIndex, chat] of chats.entries()) {
            await writeText(`${formatHeading(chat)}\n`);
            for await (const message of iterateMessages(session, chat.id)) {
                if (isExportable(message)) {
                    await writeText(formatMessage(message));
                } else if (['unreadable', 'untrusted'].includes(message.contentState)) {
                    skippedCount += 1;
                }
            }
            await writeText('\n');
            onProgress((chatIndex + 1) / chats.length);
        }
    });
    return { files: [file], skippedCount };
}
