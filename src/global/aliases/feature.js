import { patchAlias, requestAliasDeletion } from '~/global/api/aliases';
import { reportBackgroundError } from '~/global/logger';

import { decryptAlias, sealLabel, updateCachedAliases } from './aliasCache';

function applyAliasChange(session, transaction, { entityId, entity }) {
    return updateCachedAliases(session, aliases => {
        const otherAliases = aliases.filter(alias => alias.id !== entityId);
        return entity ? [...otherAliases, decryptAlias(session, entity)] : otherAliases;
    });
}

// Both handlers sync before they resolve, so the cache holds the edit by the time its entry leaves the outbox.

async function sendAliasUpdate(session, { payload: { aliasId, changes } }) {
    const { label, ...fields } = changes;
    const request = label === undefined ? fields : { ...fields, encLabel: sealLabel(session, aliasId, label) };
    try {
        await patchAlias(session.api, aliasId, request);
    } catch (error) {
        // `not_found` means that another device deleted the alias, which leaves nothing to edit.
        if (error.code !== 'not_found') {
            throw error;
        }
    }
    await session.sync.fetchChanges();
}

async function sendAliasDeletion(session, { payload: { aliasId } }) {
    await requestAliasDeletion(session.api, aliasId);
    await session.sync.fetchChanges();
}

function clearCacheOnSyncReset(session) {
    session.events.on('sync:reset', () => updateCachedAliases(session, () => []).catch(reportBackgroundError));
}

export const aliasesFeature = {
    syncHandlers: { alias: applyAliasChange },
    outboxHandlers: { 'alias.update': { send: sendAliasUpdate }, 'alias.delete': { send: sendAliasDeletion } },
    start: clearCacheOnSyncReset,
};
