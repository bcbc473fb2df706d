export const mailMigration = [
    // `sortKey` orders by arrival. It is also the rowid of the search index, which can then return the newest matches first.
    `CREATE TABLE mail (
        sortKey INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        envelopeId TEXT NOT NULL,
        threadId TEXT NOT NULL,
        folder TEXT NOT NULL,
        isRead INTEGER NOT NULL,
        isStarred INTEGER NOT NULL,
        aliasId TEXT,
        deliveredTo TEXT,
        receivedAt INTEGER NOT NULL,
        fromName TEXT NOT NULL,
        fromAddress TEXT NOT NULL,
        title TEXT NOT NULL,
        avatarAddress TEXT NOT NULL,
        subject TEXT NOT NULL,
        preview TEXT NOT NULL,
        hasAttachments INTEGER NOT NULL,
        sizeBytes INTEGER NOT NULL,
        spamReason TEXT,
        protection TEXT NOT NULL,
        senderSigningKey TEXT
    )`,
    'CREATE INDEX mailByFolder ON mail (folder)',
    'CREATE INDEX mailByAlias ON mail (aliasId, folder) WHERE aliasId IS NOT NULL',
    'CREATE INDEX mailByThread ON mail (threadId, folder)',
    'CREATE INDEX unreadMail ON mail (folder, isRead) WHERE isRead = 0',
    `CREATE TABLE mailContents (
        sortKey INTEGER PRIMARY KEY REFERENCES mail ON DELETE CASCADE,
        people TEXT NOT NULL,
        bcc TEXT NOT NULL,
        fileNames TEXT NOT NULL,
        bodyText TEXT NOT NULL,
        content TEXT NOT NULL
    )`,
    'CREATE TABLE mailThreads (messageId TEXT PRIMARY KEY, threadId TEXT NOT NULL) WITHOUT ROWID',
    'CREATE INDEX mailThreadsById ON mailThreads (threadId)',
    `CREATE VIRTUAL TABLE mailSearch USING fts5(
        subject, people, body, fileNames, content = '', contentless_delete = 1, prefix = '1 2'
    )`,
    `CREATE TRIGGER mailDeleted AFTER DELETE ON mail BEGIN
        DELETE FROM mailSearch WHERE rowid = old.sortKey;
        DELETE FROM mailThreads WHERE threadId = old.threadId AND NOT EXISTS (SELECT 1 FROM mail WHERE threadId = old.threadId);
    END`,
];
