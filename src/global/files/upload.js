import { AppError } from '~/global/errors';

import { findLocalPath } from './localFiles';
import { runTransfer } from './transfers';

/** Uploads the stored ciphertext under its `storageKey`, so a retry is idempotent. `fields` are further form fields. */
export async function uploadFile(session, { storageKey }, { signal, ...fields }) {
    const { api, services } = session;
    const path = await findLocalPath(session, storageKey);
    if (path === null) {
        throw new AppError('file_missing', `No local file has storageKey ${storageKey}`);
    }
    const request = { url: `${api.baseUrl}/media`, headers: api.headers, path, fields: { ...fields, storageKey } };
    await runTransfer(session, { storageKey, direction: 'upload', signal }, controls =>
        services.fileTransfer.upload({ ...request, ...controls }),
    );
}
