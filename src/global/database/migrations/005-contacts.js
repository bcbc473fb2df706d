export const contactsMigration = [
    `CREATE TABLE contacts (
        id TEXT PRIMARY KEY,
        address TEXT NOT NULL UNIQUE,
        name TEXT NOT NULL
    )`,
    `CREATE TABLE blockedAddresses (
        id TEXT PRIMARY KEY,
        address TEXT NOT NULL UNIQUE
    )`,
    `CREATE TABLE privacySettings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        whoCanMessage TEXT NOT NULL,
        whoCanAddToGroups TEXT NOT NULL,
        biometricLock INTEGER NOT NULL
    )`,
    "INSERT INTO privacySettings VALUES (1, 'everyone', 'everyone', 0)",
];
