import { createDatabaseServices } from '../database';

const OPTIONS = { name: 'test.db', encryptionKey: 'first-key' };

async function createPopulatedServices() {
    const services = createDatabaseServices();
    const connection = await services.openDatabase(OPTIONS);
    await connection.execute("CREATE TABLE notes AS SELECT 'saved' AS title");
    await connection.close();
    return services;
}

test('rows survive closing the connection', async () => {
    const services = await createPopulatedServices();

    const connection = await services.openDatabase(OPTIONS);

    expect(await connection.execute('SELECT title FROM notes')).toEqual([{ title: 'saved' }]);
});

test('a different encryption key is refused', async () => {
    const services = await createPopulatedServices();

    await expect(services.openDatabase({ ...OPTIONS, encryptionKey: 'second-key' })).rejects.toThrow('wrong encryptionKey');
});

test('a deleted database reopens empty', async () => {
    const services = await createPopulatedServices();

    await services.deleteDatabase(OPTIONS.name);

    const connection = await services.openDatabase(OPTIONS);
    expect(await connection.execute('SELECT name FROM sqlite_schema')).toEqual([]);
});
