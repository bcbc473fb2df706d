import { putRecord } from '~/global/api/sync';
import { CryptoError } from '~/global/crypto/errors';
import { createSerialTask } from '~/global/serialTask';
import { KEY_PIN_TOPIC, reconcileSyncedPin } from '~/global/trust/keyPins';

import { enqueueProvisionalRecords } from './records';

/** Sync returns every upload as a change, so an unchanged `value` notifies no query. */
async function storeRecord(transaction, { purpose, name, value }) {
    const json = JSON.stringify(value);
    const storedRow = await transaction.queryOne('SELECT value FROM records WHERE purpose = ? AND name = ?', [
        purpose,
        name,
    ]);
    await transaction.query('INSERT OR REPLACE INTO records VALUES (?, ?, ?, 0)', [purpose, name, json]);
    if (json !== storedRow?.value) {
        transaction.notify(purpose);
    }
}

async function applyRecordChange(session, transaction, { entity }) {
    // The app never deletes a record, so a deletion cannot remove a key pin.
    if (!entity) {
        return;
    }
    const { cipher, keyring } = session;
    const { id, purpose, encContent } = entity;
    try {
        const { name, value } = cipher.openJson({ key: keyring.metadataKey, purpose, id, record: encContent });
        if (purpose === KEY_PIN_TOPIC) {
            await reconcileSyncedPin(session, transaction, name, value);
        }
        await storeRecord(transaction, { purpose, name, value });
    } catch (error) {
        // A record that fails authentication leaves the stored value in place.
        if (!(error instanceof CryptoError)) {
            throw error;
        }
    }
}

function uploadRecord({ api, cipher, keyring }, { id, purpose, name, value }, { createOnly }) {
    const encContent = cipher.sealJson({ key: keyring.metadataKey, purpose, id, content: { name, value } });
    return putRecord(api, id, { purpose, encContent, createOnly });
}

function clearProvisionalFlag(transaction, { purpose, name }) {
    return transaction.query('UPDATE records SET isProvisional = 0 WHERE purpose = ? AND name = ?', [purpose, name]);
}

function startProvisionalUploads(session) {
    const uploadTask = createSerialTask(session, async () => {
        // During the initial sync, the server's copy of most provisional records is still to come.
        if (!session.sync.getProgress().isInitialSync) {
            await enqueueProvisionalRecords(session);
        }
    });
    session.events.on('sync:completed', uploadTask.schedule);
    uploadTask.scheduleOnChange(['provisionalRecords']);
}

export const recordsFeature = {
    syncHandlers: { record: applyRecordChange },
    outboxHandlers: {
        'record.set': {
            apply: (session, transaction, { payload }) => storeRecord(transaction, payload),
            send: (session, { payload }) => uploadRecord(session, payload, { createOnly: false }),
        },
        'record.create': {
            apply: (session, transaction, { payload }) => clearProvisionalFlag(transaction, payload),
            send: (session, { payload }) => uploadRecord(session, payload, { createOnly: true }),
        },
    },
    start: startProvisionalUploads,
};
