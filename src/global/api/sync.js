/** @typedef {import('./schema').components['schemas']} Schemas */

const PAGE_TIMEOUT_MS = 60000;

/** @returns {Promise<Schemas['SyncPage']>} */
export function fetchSyncPage(api, { syncEpoch, sequenceNumber, isInitialSync }) {
    const params = syncEpoch ? { cursor: `${syncEpoch}:${sequenceNumber}` } : {};
    // The pages of an initial sync are full, and take longer than the default timeout on a slow network.
    return api.get('/sync', isInitialSync ? { params, timeout: PAGE_TIMEOUT_MS } : { params });
}

/**
 * @param {Schemas['PutRecordRequest']} record
 * @returns {Promise<Schemas['RecordEntity']>}
 */
export function putRecord(api, recordId, record) {
    return api.put(`/records/${recordId}`, record);
}
