export const composeMigration = [
    `CREATE TABLE drafts (
        id TEXT PRIMARY KEY,
        revisionId TEXT NOT NULL,
        updatedAt INTEGER NOT NULL,
        content TEXT NOT NULL
    )`,
];
