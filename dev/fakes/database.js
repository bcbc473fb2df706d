import { rm } from 'node:fs/promises';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';

function createDatabase(filePath) {
    const database = new Database(filePath);
    // node-sqlite3-wasm otherwise creates and removes a lock directory around every statement.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    return database;
}

function createConnection(database) {
    let isOpen = true;
    return {
        async execute(sql, params = []) {
            if (!isOpen) {
                throw new Error(`Connection is closed: sql=${sql}`);
            }
            // op-sqlite binds `undefined` as NULL.
            return database.all(
                sql,
                params.map(value => value ?? null),
            );
        },
        async close() {
            if (isOpen && database.isOpen && database.inTransaction) {
                database.exec('ROLLBACK');
            }
            isOpen = false;
        },
    };
}

/**
 * Unencrypted SQLite databases that outlive their connections and, like SQLCipher, refuse a different key.
 * They are held in memory unless `directory` is given.
 */
export function createDatabaseServices(directory) {
    const entries = new Map();
    return {
        async openDatabase({ name, encryptionKey }) {
            if (!entries.has(name)) {
                entries.set(name, { encryptionKey, database: createDatabase(directory && path.join(directory, name)) });
            }
            const entry = entries.get(name);
            if (entry.encryptionKey !== encryptionKey) {
                throw new Error(`file is not a database: wrong encryptionKey for name=${name}`);
            }
            return createConnection(entry.database);
        },
        async deleteDatabase(name) {
            entries.get(name)?.database.close();
            entries.delete(name);
            if (directory) {
                await rm(path.join(directory, name), { force: true });
            }
        },
    };
}
