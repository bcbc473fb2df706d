import { accountFeature } from './account/feature';
import { aliasesFeature } from './aliases/feature';
import { billingFeature } from './billing/feature';
import { chatFeature } from './chat/feature';
import { composeFeature } from './compose/feature';
import { contactsFeature } from './contacts/feature';
import { filesFeature } from './files/feature';
import { mailFeature } from './mail/feature';
import { mediaFeature } from './media/feature';
import { messageFeature } from './message/feature';
import { notificationsFeature } from './notifications/feature';
import { recordsFeature } from './records/feature';
import { vaultFeature } from './vault/feature';

/**
 * What an area adds to a session. Every member is optional.
 *
 * @typedef {object} Feature
 * @property {Object<string, import('./sync/sync').SyncHandler>} [syncHandlers] Keyed by `entityType`.
 * @property {Object<string, import('./outbox/outbox').OutboxHandler>} [outboxHandlers] Keyed by entry `type`.
 * @property {(session: object) => object} [extendSession] Returns in-memory state to add to the session's members.
 * @property {(session: object) => Promise<void> | void} [start] Runs before the first render, so it awaits no request.
 *     It stops its timers and subscriptions in `session.onClose`.
 */

/** @type {Feature[]} */
export const features = [
    accountFeature,
    recordsFeature,
    filesFeature,
    aliasesFeature,
    mailFeature,
    messageFeature,
    composeFeature,
    contactsFeature,
    chatFeature,
    mediaFeature,
    notificationsFeature,
    vaultFeature,
    billingFeature,
];
