import { formatRecipientNames } from '~/global/compose/recipients';
import { buildIndexText } from '~/global/database/fullTextSearch';
import { insertRow } from '~/global/database/insertRow';
import { splitAttachments } from '~/global/message/attachments';
import { observeSenderKeys } from '~/global/trust/keyPins';

import { isOutgoingMail, openMail } from './decryption';
import { buildMailPreview, getBodyText } from './preview';
import { assignThread } from './threading';

export const MAIL_TOPIC = 'mail';

const SORT_KEYS_PER_MILLISECOND = 1000;
const MAX_TITLE_NAME_COUNT = 4;

async function allocateSortKey(transaction, receivedAt) {
    const firstKey = receivedAt * SORT_KEYS_PER_MILLISECOND;
    const { lastKey } = await transaction.queryOne(
        'SELECT MAX(sortKey) AS lastKey FROM mail WHERE sortKey >= ? AND sortKey < ?',
        [firstKey, firstKey + SORT_KEYS_PER_MILLISECOND],
    );
    return lastKey === null ? firstKey : lastKey + 1;
}

function buildMailRow(entity, { content, bcc, protection }) {
    const isOutgoing = isOutgoingMail(entity);
    const correspondents = isOutgoing ? [...content.to, ...content.cc, ...bcc] : [content.from];
    const isSignedByOther = !isOutgoing && ['endToEnd', 'standard'].includes(protection);
    return {
        id: entity.id,
        envelopeId: entity.envelopeId,
        folder: entity.folder,
        isRead: Number(entity.read),
        isStarred: Number(entity.starred),
        aliasId: entity.aliasId,
        deliveredTo: entity.deliveredTo,
        receivedAt: Date.parse(entity.receivedAt),
        fromName: content.from.name,
        fromAddress: content.from.address,
        title: formatRecipientNames(correspondents.slice(0, MAX_TITLE_NAME_COUNT)),
        avatarAddress: correspondents[0]?.address ?? '',
        subject: content.subject,
        hasAttachments: Number(splitAttachments(content).files.length > 0),
        sizeBytes: entity.sizeBytes,
        spamReason: entity.spamReason,
        protection,
        senderSigningKey: isSignedByOther ? entity.senderSigningPublicKey : null,
    };
}

async function insertContent(transaction, sortKey, { content, bcc }, bodyText) {
    const people = [content.from, ...content.to, ...content.cc, ...bcc];
    const fileNames = content.attachments.map(file => file.fileName).join(', ');
    await insertRow(transaction, 'mailContents', {
        sortKey,
        people: JSON.stringify(people),
        bcc: JSON.stringify(bcc),
        fileNames,
        bodyText,
        content: JSON.stringify(content),
    });
    await insertRow(transaction, 'mailSearch', {
        rowid: sortKey,
        subject: buildIndexText(content.subject),
        people: buildIndexText(people.map(person => `${person.name} ${person.address}`).join(' ')),
        body: buildIndexText(bodyText),
        fileNames: buildIndexText(fileNames),
    });
}

/** Decrypts and stores a mail entity that the device does not have yet, and returns its row. */
export async function insertMail(session, transaction, entity) {
    const openedMail = await openMail(session, entity);
    const bodyText = getBodyText(openedMail.content);
    const row = buildMailRow(entity, openedMail);
    row.preview = buildMailPreview(openedMail.content, bodyText);
    row.sortKey = await allocateSortKey(transaction, row.receivedAt);
    row.threadId = await assignThread(transaction, entity.id, openedMail.content);
    await insertRow(transaction, 'mail', row);
    await insertContent(transaction, row.sortKey, openedMail, bodyText);
    if (row.senderSigningKey) {
        const keys = { address: entity.fromAddr, publicKey: entity.senderPublicKey, signingPublicKey: row.senderSigningKey };
        await observeSenderKeys(session, transaction, keys);
    }
    transaction.notify(MAIL_TOPIC);
    return row;
}

/** Sets those of `folder`, `read` and `starred` that are defined, and returns the number of rows found. */
export async function updateMailRows(transaction, mailIds, { folder, read, starred }) {
    const rows = await transaction.query(
        `UPDATE mail SET folder = COALESCE(?, folder), isRead = COALESCE(?, isRead), isStarred = COALESCE(?, isStarred)
        WHERE id IN (SELECT value FROM json_each(?)) RETURNING id`,
        [
            folder ?? null,
            ...[read, starred].map(flag => (flag === undefined ? null : Number(flag))),
            JSON.stringify(mailIds),
        ],
    );
    transaction.notify(MAIL_TOPIC);
    return rows.length;
}

export async function deleteMailRows(transaction, mailIds) {
    await transaction.query('DELETE FROM mail WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(mailIds)]);
    transaction.notify(MAIL_TOPIC);
}
