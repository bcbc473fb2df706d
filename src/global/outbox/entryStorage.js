import { CryptoError } from '~/global/crypto/errors';
import { reportBackgroundError } from '~/global/logger';
import { getAccountDirectories } from '~/global/session/accountStorage';

const KEY_PREFIX = 'outbox/';
// AsyncStorage holds 6 MB in total on Android, so a longer payload record goes in a file.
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
        await fileSystem.makeDirectory(directory);
        await fileSystem.writeText(`${directory}/${fileName}`, record);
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
        const location = previous?.payload === payload ? previous.location : await writePayload(entry);
        const record = cipher.sealJson({ key, purpose: 'outbox-entry', id, content: { ...fields, location } });
        await keyValueStore.setItem(KEY_PREFIX + id, record);
        storedPayloads.set(id, { payload, location });
        if (previous?.location !== location) {
            await removePayloadFile(previous?.location);
        }
    }

    async function removeEntry(id) {
        await keyValueStore.removeItem(KEY_PREFIX + id);
        await removePayloadFile(storedPayloads.get(id)?.location);
        storedPayloads.delete(id);
    }

    async function loadEntry(id) {
        const entryRecord = await keyValueStore.getItem(KEY_PREFIX + id);
        const { location, ...fields } = cipher.openJson({ key, purpose: 'outbox-entry', id, record: entryRecord });
        const record = location.record ?? (await fileSystem.readText(`${directory}/${location.fileName}`));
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
