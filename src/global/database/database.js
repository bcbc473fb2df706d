import { Mutex } from 'async-mutex';

import { AppError, createDeviceStorageError } from '~/global/errors';

import { migrations } from './migrations';

export const DATABASE_NAME = 'letterlock.db';
// op-sqlite reports SQLITE_FULL and SQLITE_IOERR only as SQLite's message text.
const STORAGE_FAILURE_PATTERN = /database or disk is full|disk I\/O error/;

/**
 * Wraps `connection` so that write transactions run one at a time.
 * `onCommit(topics)` receives the topics that a committed transaction passed to `notify`.
 */
export function createDatabase(connection, onCommit) {
    const writeMutex = new Mutex();
    let isClosed = false;

    async function query(sql, parameters = []) {
        if (isClosed) {
            throw new AppError('session_closed', 'Cannot execute a statement: database is closed');
        }
        try {
            return await connection.execute(sql, parameters);
        } catch (error) {
            throw STORAGE_FAILURE_PATTERN.test(error.message) ? createDeviceStorageError(error) : error;
        }
    }

    async function queryOne(sql, parameters) {
        const [row] = await query(sql, parameters);
        return row ?? null;
    }

    /** Runs `operation(transaction)` atomically. Transactions do not nest: start another from `transaction.afterCommit`. */
    async function runTransaction(operation) {
        const topics = new Set();
        const commitCallbacks = [];
        const transaction = {
            query,
            queryOne,
            notify: topic => topics.add(topic),
            afterCommit: callback => commitCallbacks.push(callback),
        };
        const result = await writeMutex.runExclusive(async () => {
            await query('BEGIN IMMEDIATE');
            try {
                const operationResult = await operation(transaction);
                await query('COMMIT');
                return operationResult;
            } catch (error) {
                // SQLite has already rolled back after some errors, such as a full disk, and then refuses ROLLBACK.
                await query('ROLLBACK').catch(() => {});
                throw error;
            }
        });
        if (topics.size > 0) {
            onCommit([...topics]);
        }
        for (const callback of commitCallbacks) {
            await callback();
        }
        return result;
    }

    function close() {
        return writeMutex.runExclusive(() => {
            isClosed = true;
            return connection.close();
        });
    }

    return { query, queryOne, runTransaction, close };
}

/** Applies each entry of `orderedMigrations` (a list of statements) that `user_version` does not count yet. */
export async function migrateDatabase(database, orderedMigrations) {
    const { user_version: appliedCount } = await database.queryOne('PRAGMA user_version');
    if (appliedCount > orderedMigrations.length) {
        throw new Error(`Database user_version ${appliedCount} is newer than the supported ${orderedMigrations.length}`);
    }
    for (let index = appliedCount; index < orderedMigrations.length; index += 1) {
        await database.runTransaction(async transaction => {
            for (const statement of orderedMigrations[index]) {
                await transaction.query(statement);
            }
            await transaction.query(`PRAGMA user_version = ${index + 1}`);
        });
    }
}

export async function openAccountDatabase({ services, encryptionKey, onCommit }) {
    const database = createDatabase(await services.openDatabase({ name: DATABASE_NAME, encryptionKey }), onCommit);
    try {
        await database.query('PRAGMA foreign_keys = ON');
        // Overwrites deleted content, so that an expired message cannot be read from free pages.
        await database.query('PRAGMA secure_delete = ON');
        await migrateDatabase(database, migrations);
    } catch (error) {
        await database.close();
        throw error;
    }
    return database;
}
