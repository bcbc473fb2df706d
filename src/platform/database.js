import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { toByteArray } from 'react-native-quick-base64';

const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/database`;

/** SQLCipher treats any other form as a passphrase, and runs 256,000 PBKDF2 iterations on it at each start. */
function formatRawKey(encryptionKey) {
    return `x'${Array.from(toByteArray(encryptionKey), byte => byte.toString(16).padStart(2, '0')).join('')}'`;
}

/** `encryptionKey` is 32 random bytes in base64. */
export async function openDatabase({ name, encryptionKey }) {
    // A build without SQLCipher ignores `encryptionKey` and writes plaintext.
    if (!isSQLCipher()) {
        throw new Error('op-sqlite was built without SQLCipher: set "op-sqlite.sqlcipher" to true in package.json.');
    }
    await mkdir(DATABASE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    const connection = open({ name, encryptionKey: formatRawKey(encryptionKey), location: DATABASE_DIRECTORY });
    return {
        execute: async (sql, params) => (await connection.execute(sql, params)).rows,
        close: () => connection.closeAsync(),
    };
}

export async function deleteDatabase(name) {
    // SQLite reads no page until the first statement, so deleting needs no key.
    open({ name, location: DATABASE_DIRECTORY }).delete();
}
