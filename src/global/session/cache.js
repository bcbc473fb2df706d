import { Mutex } from 'async-mutex';

import { AppError, createDeviceStorageError } from '~/global/errors';

export function getCacheKey(name) {
    return `cache/${name}`;
}

/** Creates the store of small JSON values, kept on this device as encrypted records. A write notifies the topic `name`. */
export function createCache({ services, cipher, keyring, notify }) {
    const mutex = new Mutex();
    const recordOptions = { key: keyring.metadataKey, purpose: 'cache' };
    let isClosed = false;

    async function get(name) {
        const record = await services.keyValueStore.getItem(getCacheKey(name));
        return record === null ? null : cipher.openJson({ ...recordOptions, id: name, record });
    }

    /** Atomically replaces the value with `getNextValue(currentValue)`, where `currentValue` is null at first. */
    function update(name, getNextValue) {
        return mutex.runExclusive(async () => {
            if (isClosed) {
                throw new AppError('session_closed', `Cannot write name=${name}: cache is closed`);
            }
            const record = cipher.sealJson({ ...recordOptions, id: name, content: getNextValue(await get(name)) });
            try {
                await services.keyValueStore.setItem(getCacheKey(name), record);
            } catch (error) {
                throw createDeviceStorageError(error);
            }
            notify(name);
        });
    }

    /** Awaits the pending writes and refuses later ones, so that none follows the erasure at sign-out. */
    function close() {
        return mutex.runExclusive(() => {
            isClosed = true;
        });
    }

    return { get, update, close, set: (name, value) => update(name, () => value) };
}
