import { createDatabase, migrateDatabase } from '~/global/database/database';
import { migrations } from '~/global/database/migrations';
import { groupRequestsMigration } from '~/global/database/migrations/009-group-requests';

import { createDatabaseServices } from '../../../../dev/fakes/database';
import { getConversations } from '../conversations';

test('a group request that was stored before addedByAddress existed has no requester', async () => {
    const connection = await createDatabaseServices().openDatabase({ name: 'test.db', encryptionKey: 'key' });
    const database = createDatabase(connection, () => {});
    await migrateDatabase(database, migrations.slice(0, migrations.indexOf(groupRequestsMigration)));
    await database.query(
        `INSERT INTO conversations (id, type, state, isRequest, groupName, profileVersion, createdAt, clearedPosition)
        VALUES ('1', 'group', 'active', 1, 'Ridge walkers', 1, 0, 0)`,
    );

    await migrateDatabase(database, migrations);

    expect(await getConversations({ database })).toMatchObject([
        { title: 'Ridge walkers', isRequest: true, requester: null },
    ]);
});
