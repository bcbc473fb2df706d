export const groupsMigration = [
    // `profile` is null for a group whose latest profile failed verification. `lastPosition` is the position of the newest
    // message on this device.
    `CREATE TABLE conversations (
        id TEXT PRIMARY KEY,
        type TEXT NOT NULL,
        state TEXT NOT NULL,
        isRequest INTEGER NOT NULL,
        peerAddress TEXT,
        groupName TEXT,
        joinPolicy TEXT,
        profile TEXT,
        profileVersion INTEGER NOT NULL,
        invite TEXT,
        createdAt INTEGER NOT NULL,
        clearedPosition INTEGER NOT NULL,
        lastPosition INTEGER NOT NULL DEFAULT 0
    )`,
    `CREATE TABLE conversationMembers (
        conversationId TEXT NOT NULL REFERENCES conversations ON DELETE CASCADE,
        address TEXT NOT NULL,
        accountId TEXT NOT NULL,
        role TEXT NOT NULL,
        joinedAt INTEGER NOT NULL,
        PRIMARY KEY (conversationId, address)
    ) WITHOUT ROWID`,
    'CREATE INDEX conversationMembersByAddress ON conversationMembers (address)',
    `CREATE TABLE conversationEvents (
        id INTEGER PRIMARY KEY,
        conversationId TEXT NOT NULL REFERENCES conversations ON DELETE CASCADE,
        type TEXT NOT NULL,
        addresses TEXT NOT NULL,
        groupName TEXT,
        afterPosition INTEGER NOT NULL,
        observedAt INTEGER NOT NULL
    )`,
    'CREATE INDEX conversationEventsByPosition ON conversationEvents (conversationId, afterPosition)',
];
