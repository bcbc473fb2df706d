import { patchPrivacySettings } from '~/global/api/contacts';

import { CONTACT_QUEUE } from './addressList';

export const PRIVACY_TOPIC = 'privacySettings';
export const AUDIENCES = ['everyone', 'contacts', 'nobody'];

/** @returns {Promise<{whoCanMessage: string, whoCanAddToGroups: string, biometricLock: boolean}>} */
export async function getPrivacySettings({ database }) {
    const row = await database.queryOne('SELECT whoCanMessage, whoCanAddToGroups, biometricLock FROM privacySettings');
    return { ...row, biometricLock: row.biometricLock === 1 };
}

/** `changes` holds any subset of the settings. */
export async function updatePrivacySettings(session, changes) {
    await session.outbox.enqueue({
        type: 'privacy.update',
        queue: CONTACT_QUEUE,
        payload: changes,
        entityIds: [session.accountId],
    });
}

async function storePrivacySettings(session, transaction, changes) {
    const { whoCanMessage, whoCanAddToGroups, biometricLock } = { ...(await getPrivacySettings(session)), ...changes };
    await transaction.query('UPDATE privacySettings SET whoCanMessage = ?, whoCanAddToGroups = ?, biometricLock = ?', [
        whoCanMessage,
        whoCanAddToGroups,
        Number(biometricLock),
    ]);
    transaction.notify(PRIVACY_TOPIC);
}

export function applyPrivacyChange(session, transaction, { entity }) {
    return storePrivacySettings(session, transaction, entity);
}

export const privacyOutboxHandlers = {
    'privacy.update': {
        apply: (session, transaction, { payload }) => storePrivacySettings(session, transaction, payload),
        send: (session, { payload }) => patchPrivacySettings(session.api, payload),
    },
};
