import { CryptoError } from '~/global/crypto/errors';
import { createDeviceStorageError } from '~/global/errors';
import { reportBackgroundError } from '~/global/logger';
import { getAccountDirectories } from '~/global/session/accountStorage';

const KEY_PREFIX = 'outbox/';
// Android limits AsyncStorage to about 2 MB a value and 64 MB in total, so a longer payload record goes in a file.
const MAX_INLINE_PAYLOAD_LENGTH = 4096;

/** Persists outbox entries as encrypted records. */
export function createEntryStorage({ services, cipher, keyring }) {
    const { keyValueStore, fileSystem } = services;
    const directory = `${getAccountDirectories(fileSystem).documents}/outbox`;
    const key = keyring.metadataKey;
    // For each entry id: the payload object last written, and its `{record}` or `{fileName}`.
    const storedPayloads = new Map();

    async function writePayload({ id, payload }) {
        const record = cipher.sealJson({ key, purpose: 'outbox-payload', id, content: payload });
        if (record.length <= MAX_INLINE_PAYLOAD_LENGTH) {
            return { record };
        }
        // A new name for each write leaves the previous payload intact if this one is interrupted.
        const fileName = cipher.createId();
        try {
            await fileSystem.makeDirectory(directory);
            await fileSystem.writeText(`${directory}/${fileName}`, record);
        } catch (error) {
            await removePayloadFile({ fileName });
            throw createDeviceStorageError(error);
        }
        return { fileName };
    }

    async function removePayloadFile(location) {
        if (location?.fileName) {
            await fileSystem.remove(`${directory}/${location.fileName}`);
        }
    }

    async function saveEntry(entry) {
        const { id, payload, ...fields } = entry;
        const previous = storedPayloads.get(id);
        const isNewPayload = !previous || previous.payload !== payload;
        const location = isNewPayload ? await writePayload(entry) : previous.location;
        const record = cipher.sealJson({ key, purpose: 'outbox-entry', id, content: { ...fields, location } });
        try {
            await keyValueStore.setItem(KEY_PREFIX + id, record);
        } catch (error) {
            if (isNewPayload) {
                await removePayloadFile(location);
            }
            throw createDeviceStorageError(error);
        }
        storedPayloads.set(id, { payload, location });
        if (isNewPayload) {
            await removePayloadFile(previous?.location);
        }
    }

    async function removeEntry(id) {
        await keyValueStore.removeItem(KEY_PREFIX + id);
        await removePayloadFile(storedPayloads.get(id)?.location);
        storedPayloads.delete(id);
    }

    /** A power failure can lose a file that was written just before it. Its empty record then counts as corrupt. */
    async function readPayloadFile(fileName) {
        const path = `${directory}/${fileName}`;
        return (await fileSystem.exists(path)) ? fileSystem.readText(path) : '';
    }

    async function loadEntry(id) {
        const entryRecord = await keyValueStore.getItem(KEY_PREFIX + id);
        const { location, ...fields } = cipher.openJson({ key, purpose: 'outbox-entry', id, record: entryRecord });
        const record = location.record ?? (await readPayloadFile(location.fileName));
        const payload = cipher.openJson({ key, purpose: 'outbox-payload', id, record });
        storedPayloads.set(id, { payload, location });
        return { ...fields, id, payload };
    }

    /** Returns the entries in enqueue order. A corrupt record is skipped, so that it cannot lock the user out of the app. */
    async function loadEntries() {
        const storageKeys = await keyValueStore.getAllKeys();
        const entries = [];
        for (const storageKey of storageKeys.filter(candidate => candidate.startsWith(KEY_PREFIX))) {
            try {
                entries.push(await loadEntry(storageKey.slice(KEY_PREFIX.length)));
            } catch (error) {
                if (!(error instanceof CryptoError)) {
                    throw error;
                }
                reportBackgroundError(error);
            }
        }
        return entries.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    }

    return { saveEntry, removeEntry, loadEntries };
}
