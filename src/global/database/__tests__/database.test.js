import { createDatabaseServices } from '../../../../dev/fakes/database';
import { createDatabase, migrateDatabase } from '../database';

const CREATE_NOTES = ['CREATE TABLE notes (text TEXT)'];
const ADD_TITLE = ["ALTER TABLE notes ADD COLUMN title TEXT DEFAULT 'untitled'"];

async function openNotesDatabase(onCommit = () => {}) {
    const connection = await createDatabaseServices().openDatabase({ name: 'test.db', encryptionKey: 'key' });
    const database = createDatabase(connection, onCommit);
    await migrateDatabase(database, [CREATE_NOTES]);
    return database;
}

async function insertNoteAndFail(transaction) {
    await transaction.query("INSERT INTO notes VALUES ('rolled back')");
    transaction.notify('notes');
    throw new Error('Simulated failure');
}

function insertNote(transaction) {
    transaction.notify('notes');
    return transaction.query("INSERT INTO notes VALUES ('kept')");
}

test('a failed transaction does not roll back a concurrent one', async () => {
    const database = await openNotesDatabase();

    await Promise.allSettled([database.runTransaction(insertNoteAndFail), database.runTransaction(insertNote)]);

    expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});

test('only a committed transaction notifies its topics', async () => {
    const onCommit = jest.fn();
    const database = await openNotesDatabase(onCommit);

    await Promise.allSettled([database.runTransaction(insertNoteAndFail), database.runTransaction(insertNote)]);

    expect(onCommit.mock.calls).toEqual([[['notes']]]);
});

test('a full disk is reported as device_storage_failed', async () => {
    const database = await openNotesDatabase();
    await database.query('PRAGMA max_page_count = 2');

    const insertion = database.runTransaction(transaction =>
        transaction.query('INSERT INTO notes VALUES (zeroblob(100000))'),
    );

    await expect(insertion).rejects.toMatchObject({ code: 'device_storage_failed' });
});

test('a later migration keeps the stored rows', async () => {
    const database = await openNotesDatabase();
    await database.runTransaction(insertNote);

    await migrateDatabase(database, [CREATE_NOTES, ADD_TITLE]);

    expect(await database.query('SELECT * FROM notes')).toEqual([{ text: 'kept', title: 'untitled' }]);
});

test('an interrupted migration can run again', async () => {
    const database = await openNotesDatabase();
    await expect(migrateDatabase(database, [CREATE_NOTES, [...ADD_TITLE, 'INVALID SQL']])).rejects.toThrow();

    await migrateDatabase(database, [CREATE_NOTES, ADD_TITLE]);

    expect(await database.queryOne('PRAGMA user_version')).toEqual({ user_version: 2 });
});

test('a database from a newer app version is refused', async () => {
    const database = await openNotesDatabase();

    await expect(migrateDatabase(database, [])).rejects.toThrow('user_version 1 is newer');
});
