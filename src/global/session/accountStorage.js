import { DATABASE_NAME } from '~/global/database/database';

const CREDENTIALS_KEY = 'credentials';

/**
 * @typedef {object} Credentials
 * @property {string} accountId
 * @property {string} username
 * @property {string} address
 * @property {string | null} token Null after the server rejected it.
 * @property {string} [revokedToken] The rejected token, with which the device still asks whether it must erase its data.
 * @property {string} accountSeed Base64.
 * @property {string} databaseKey Base64.
 */

export function getAccountDirectories(fileSystem) {
    return { documents: `${fileSystem.documentDirectory}/letterlock`, cache: `${fileSystem.cacheDirectory}/letterlock` };
}

/** @returns {Promise<Credentials | null>} Rejects if the secure store cannot be read, which does not mean that it is empty. */
export async function loadCredentials({ secureStore }) {
    return JSON.parse(await secureStore.getItem(CREDENTIALS_KEY));
}

/** Resolves to the token of the expired session whose data this device still holds, if there is one. */
export async function loadRevokedToken(services) {
    return (await loadCredentials(services))?.revokedToken;
}

export function saveCredentials({ secureStore }, credentials) {
    return secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials({ secureStore }) {
    return secureStore.removeItem(CREDENTIALS_KEY);
}

/** Erases the account from the device. The keys go first, so whatever an interruption leaves is unreadable. */
export async function eraseAccountData(services) {
    await removeCredentials(services);
    await services.keyValueStore.clear();
    await services.deleteDatabase(DATABASE_NAME);
    for (const directory of Object.values(getAccountDirectories(services.fileSystem))) {
        await services.fileSystem.remove(directory);
    }
}
