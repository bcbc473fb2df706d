// Both tables mirror the server, so their content stays encrypted under the vault key. Unsent changes are in the outbox.
export const filesMigration = [
    `CREATE TABLE vaultKey (
        id TEXT PRIMARY KEY,
        salt TEXT NOT NULL,
        kdfVersion INTEGER NOT NULL,
        encVaultKey TEXT NOT NULL
    )`,
    `CREATE TABLE vaultItems (
        id TEXT PRIMARY KEY,
        vaultKeyId TEXT NOT NULL,
        revisionId TEXT NOT NULL,
        encTitle TEXT NOT NULL,
        encContent TEXT NOT NULL,
        storageKey TEXT,
        updatedAt INTEGER NOT NULL
    )`,
];
