import { Mutex } from 'async-mutex';

export function getCacheKey(name) {
    return `cache/${name}`;
}

/** Creates the store of small JSON values, kept on this device as encrypted records. A write notifies the topic `name`. */
export function createCache({ services, cipher, keyring, notify }) {
    const mutex = new Mutex();
    const recordOptions = { key: keyring.metadataKey, purpose: 'cache' };

    async function get(name) {
        const record = await services.keyValueStore.getItem(getCacheKey(name));
        return record === null ? null : cipher.openJson({ ...recordOptions, id: name, record });
    }

    /** Atomically replaces the value with `getNextValue(currentValue)`, where `currentValue` is null at first. */
    function update(name, getNextValue) {
        return mutex.runExclusive(async () => {
            const content = getNextValue(await get(name));
            await services.keyValueStore.setItem(
                getCacheKey(name),
                cipher.sealJson({ ...recordOptions, id: name, content }),
            );
            notify(name);
        });
    }

    return { get, update, set: (name, value) => update(name, () => value) };
}
