import { fetchMailPage, patchMail, postMailDeletion } from '~/global/api/mail';
import { reportBackgroundError } from '~/global/logger';

import { deleteMailRows, insertMail, updateMailRows } from './storage';

const PREFETCH_MESSAGE_COUNT = 30;

async function applyMailChange(session, transaction, { entityId, entity, isInitialSync }) {
    if (!entity) {
        await deleteMailRows(transaction, [entityId]);
        return;
    }
    // Content is immutable, so a stored message is never decrypted again.
    const isStored = (await updateMailRows(transaction, [entityId], entity)) > 0;
    if (isStored) {
        return;
    }
    const { fromName, fromAddress, subject, preview } = await insertMail(session, transaction, entity);
    if (!isInitialSync && !entity.read && entity.folder === 'inbox') {
        const summary = { id: entityId, from: { name: fromName, address: fromAddress }, subject, preview };
        transaction.afterCommit(() => session.events.emit('mail:received', summary));
    }
}

// The change log runs from oldest to newest, so a new device fetches the top of the Inbox ahead of it.
function prefetchNewestMail(session) {
    async function loadChanges() {
        const { items } = await fetchMailPage(session.api, { folder: 'inbox', limit: PREFETCH_MESSAGE_COUNT });
        return items.map(entity => ({ entityType: 'mail', entityId: entity.id, entity })).reverse();
    }

    if (session.sync.getProgress().isInitialSync) {
        session.sync.prefetchChanges(loadChanges).catch(reportBackgroundError);
    }
}

export const mailFeature = {
    syncHandlers: { mail: applyMailChange },
    outboxHandlers: {
        'mail.update': {
            apply: (session, transaction, { payload, entityIds }) => updateMailRows(transaction, entityIds, payload),
            send: (session, { payload, entityIds }) => patchMail(session.api, { ids: entityIds, ...payload }),
        },
        'mail.delete': {
            apply: (session, transaction, { entityIds }) => deleteMailRows(transaction, entityIds),
            send: (session, { entityIds }) => postMailDeletion(session.api, entityIds),
        },
    },
    start: prefetchNewestMail,
};
