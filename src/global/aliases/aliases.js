import { add } from 'date-fns/add';
import { compareAsc } from 'date-fns/compareAsc';
import { isFuture } from 'date-fns/isFuture';

import { postAlias } from '~/global/api/aliases';
import { foldForMatching } from '~/global/textMatching';

import { decryptAlias, getCachedAliases, sealLabel, updateCachedAliases } from './aliasCache';

/**
 * @typedef {object} Alias
 * @property {string} id
 * @property {string} address
 * @property {string} label Empty if the user gave none.
 * @property {'active' | 'disabled'} state
 * @property {number} receivedCount
 * @property {string | null} disablesAt When an active alias is disabled automatically.
 * @property {string} createdAt
 * @property {boolean} isQueued Whether an edit is waiting for a connection.
 */

export const MAX_LABEL_LENGTH = 60;
export const TRIAL_ALIAS_LIMIT = 10;
export const PAID_ALIAS_LIMIT = 50;

const AUTO_DISABLE_DURATIONS = { never: null, day: { days: 1 }, week: { weeks: 1 }, month: { months: 1 } };
export const AUTO_DISABLE_OPTIONS = Object.keys(AUTO_DISABLE_DURATIONS);

export function getAliasLimit(plan) {
    return plan === 'paid' ? PAID_ALIAS_LIMIT : TRIAL_ALIAS_LIMIT;
}

/** Returns the `{code, details}` with which the server would refuse another alias, or null. */
export function predictCreationError(plan, aliasCount) {
    if (plan === 'expired') {
        return { code: 'subscription_needed', details: {} };
    }
    const limit = getAliasLimit(plan);
    return aliasCount >= limit ? { code: 'alias_limit_reached', details: { limit } } : null;
}

function computeDisablesAt(autoDisable) {
    const duration = AUTO_DISABLE_DURATIONS[autoDisable];
    return duration && add(Date.now(), duration).toISOString();
}

function applyAutoDisable(alias) {
    return alias.disablesAt && !isFuture(alias.disablesAt) ? { ...alias, state: 'disabled', disablesAt: null } : alias;
}

/**
 * Queued edits are applied here rather than stored, so an edit that the server refuses disappears by itself.
 *
 * @returns {Promise<Alias[]>} Oldest first.
 */
export async function getAliases(session) {
    const entries = session.outbox.getEntries().filter(entry => entry.type.startsWith('alias.') && entry.state !== 'failed');
    const isOffline = session.connection.getStatus() !== 'connected';
    const aliases = (await getCachedAliases(session)).flatMap(alias => {
        const aliasEntries = entries.filter(entry => entry.payload.aliasId === alias.id);
        if (aliasEntries.some(entry => entry.type === 'alias.delete')) {
            return [];
        }
        const editedAlias = Object.assign({}, alias, ...aliasEntries.map(entry => entry.payload.changes));
        return [{ ...applyAutoDisable(editedAlias), isQueued: isOffline && aliasEntries.length > 0 }];
    });
    return aliases.sort((first, second) => compareAsc(first.createdAt, second.createdAt));
}

export function filterAliases(aliases, searchText) {
    const foldedText = foldForMatching(searchText.trim());
    return aliases.filter(alias => foldForMatching(`${alias.label} ${alias.address}`).includes(foldedText));
}

/** Needs a connection, because the server picks the address. Repeating a call with the same `id` returns the same alias. */
export async function createAlias(session, { id = session.cipher.createId(), label = '', autoDisable = 'never' } = {}) {
    const { publicKey, signingPublicKey } = session.keyring.getAliasIdentity(id);
    const encLabel = sealLabel(session, id, label.trim());
    const entity = await postAlias(session.api, {
        id,
        publicKey,
        signingPublicKey,
        encLabel,
        disablesAt: computeDisablesAt(autoDisable),
    });
    const alias = decryptAlias(session, entity);
    // Sync may already have stored a newer version.
    await updateCachedAliases(session, aliases =>
        aliases.some(cached => cached.id === id) ? aliases : [...aliases, alias],
    );
    return alias;
}

function enqueueAliasEntry({ outbox }, type, payload) {
    return outbox.enqueue({ type, queue: 'aliases', payload });
}

export function setAliasLabel(session, aliasId, label) {
    return enqueueAliasEntry(session, 'alias.update', { aliasId, changes: { label: label.trim() } });
}

/** Also cancels automatic disabling. */
export function setAliasActive(session, aliasId, isActive) {
    return enqueueAliasEntry(session, 'alias.update', {
        aliasId,
        changes: { state: isActive ? 'active' : 'disabled', disablesAt: null },
    });
}

/** Undoes `setAliasActive`, given the alias as it was before. */
export function restoreAliasState(session, { id, state, disablesAt }) {
    return enqueueAliasEntry(session, 'alias.update', { aliasId: id, changes: { state, disablesAt } });
}

/** `autoDisable` is one of AUTO_DISABLE_OPTIONS, counted from now. */
export function setAliasAutoDisable(session, aliasId, autoDisable) {
    return enqueueAliasEntry(session, 'alias.update', { aliasId, changes: { disablesAt: computeDisablesAt(autoDisable) } });
}

export function deleteAlias(session, aliasId) {
    return enqueueAliasEntry(session, 'alias.delete', { aliasId });
}
