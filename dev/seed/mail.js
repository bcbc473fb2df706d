import { sendMail } from '~/global/compose/sending';
import { encryptFile } from '~/global/files/encryption';
import { createTemporaryFile } from '~/global/files/temporaryFiles';
import { updateMail } from '~/global/mail/actions';
import { getMail } from '~/global/mail/messages';
import { setPreference } from '~/global/records/preferences';

import { queryServerDatabase } from '../environment/database';
import { synchronizeSessions } from '../environment/sessions';
import { sendExternalMail } from '../environment/smtp';
import { drawSamplePhoto } from '../fakes/sampleMedia';
import { DISPLAY_NAMES, MAILBOX } from './mailbox';

async function createAttachment(session, { fileName, text }, variantIndex) {
    const file = text
        ? { contentType: 'text/plain', bytes: session.cipher.encodeUtf8(text) }
        : { contentType: 'image/jpeg', bytes: await drawSamplePhoto({ variantIndex }) };
    return encryptFile(session, await createTemporaryFile(session, { fileName, ...file }));
}

async function sendInternalMail(sessions, { sender, recipient, subject, text, files = [], isReply }, previousMail) {
    const session = sessions[sender];
    const { messageId, references } = isReply ? previousMail.content : {};
    await sendMail(session, {
        to: [{ name: DISPLAY_NAMES[recipient], address: sessions[recipient].address }],
        subject,
        text,
        attachments: await Promise.all(files.map((file, index) => createAttachment(session, file, index))),
        ...(isReply && { inReplyTo: messageId, references: [...references, messageId] }),
    });
}

async function getNewestMail(session) {
    const { id } = await session.database.queryOne('SELECT id FROM mail ORDER BY sortKey DESC LIMIT 1');
    return getMail(session, id);
}

// The server stamps mail with its own clock, so only the database can give it an age.
function backdateMail({ envelopeId }, ageHours) {
    return queryServerDatabase(
        "UPDATE mail_messages SET received_at = now() - $1 * interval '1 hour' WHERE envelope_id = $2",
        [ageHours, envelopeId],
    );
}

export async function seedMail(sessions) {
    for (const [key, displayName] of Object.entries(DISPLAY_NAMES)) {
        await setPreference(sessions[key], 'displayName', displayName);
    }
    let mail = null;
    for (const { ageHours, state = { read: true }, ...message } of MAILBOX) {
        await (message.sender
            ? sendInternalMail(sessions, message, mail)
            : sendExternalMail({ to: sessions.robin.address, ...message }));
        await synchronizeSessions(...Object.values(sessions));
        mail = await getNewestMail(sessions.robin);
        await updateMail(sessions.robin, [mail.id], state);
        await backdateMail(mail, ageHours);
    }
}
