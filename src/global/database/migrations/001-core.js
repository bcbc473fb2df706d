export const coreMigration = [
    `CREATE TABLE syncCursor (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        syncEpoch TEXT,
        sequenceNumber INTEGER NOT NULL,
        isInitialSync INTEGER NOT NULL
    )`,
    'INSERT INTO syncCursor VALUES (1, NULL, 0, 1)',
    `CREATE TABLE records (
        purpose TEXT NOT NULL,
        name TEXT NOT NULL,
        value TEXT NOT NULL,
        isProvisional INTEGER NOT NULL DEFAULT 0,
        PRIMARY KEY (purpose, name)
    ) WITHOUT ROWID`,
    'CREATE INDEX provisionalRecords ON records (purpose) WHERE isProvisional = 1',
    `CREATE TABLE keyChanges (
        address TEXT PRIMARY KEY,
        publicKey TEXT NOT NULL,
        signingPublicKey TEXT NOT NULL
    ) WITHOUT ROWID`,
];
