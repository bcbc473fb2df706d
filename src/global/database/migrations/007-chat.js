// No foreign keys: sync can deliver a message before its conversation, and a receipt or reaction before its message.
export const chatMigration = [
    `CREATE TABLE chatMessages (
        searchKey INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        conversationId TEXT NOT NULL,
        position INTEGER NOT NULL,
        senderAddress TEXT NOT NULL,
        senderSigningKey TEXT NOT NULL,
        sentAt INTEGER NOT NULL,
        latestJoinedAt INTEGER NOT NULL,
        kind TEXT NOT NULL,
        contentState TEXT NOT NULL,
        text TEXT NOT NULL,
        files TEXT NOT NULL,
        replyToId TEXT,
        sessionKey TEXT,
        expiresAfterSec INTEGER,
        viewOnce INTEGER NOT NULL,
        isUnread INTEGER NOT NULL,
        needsDeliveryReceipt INTEGER NOT NULL,
        editRevisionNumber INTEGER NOT NULL DEFAULT 0,
        expiresAt INTEGER,
        viewedAt INTEGER
    )`,
    'CREATE INDEX chatMessagesByPosition ON chatMessages (conversationId, position)',
    'CREATE INDEX unreadChatMessages ON chatMessages (conversationId, isUnread, position) WHERE isUnread = 1',
    'CREATE INDEX unreportedChatMessages ON chatMessages (needsDeliveryReceipt, conversationId) WHERE needsDeliveryReceipt = 1',
    'CREATE INDEX expiringChatMessages ON chatMessages (expiresAt) WHERE expiresAt IS NOT NULL',
    // Keeps a late or repeated change from restoring a message that was deleted or has expired.
    'CREATE TABLE chatTombstones (messageId TEXT PRIMARY KEY) WITHOUT ROWID',
    `CREATE TABLE chatReceipts (
        messageId TEXT NOT NULL,
        accountId TEXT NOT NULL,
        state TEXT NOT NULL,
        at INTEGER NOT NULL,
        viewedAt INTEGER,
        PRIMARY KEY (messageId, accountId)
    ) WITHOUT ROWID`,
    // A removed reaction keeps its row with an empty `emoji`, so that an older revision cannot be replayed.
    `CREATE TABLE chatReactions (
        messageId TEXT NOT NULL,
        authorAddress TEXT NOT NULL,
        authorSigningKey TEXT NOT NULL,
        emoji TEXT NOT NULL,
        revisionNumber INTEGER NOT NULL,
        PRIMARY KEY (messageId, authorAddress)
    ) WITHOUT ROWID`,
    // Reactions that cannot be decrypted until their message arrives.
    `CREATE TABLE deferredChatReactions (
        messageId TEXT NOT NULL,
        id TEXT NOT NULL,
        entity TEXT NOT NULL,
        PRIMARY KEY (messageId, id)
    ) WITHOUT ROWID`,
    'CREATE TABLE chatDrafts (conversationId TEXT PRIMARY KEY, text TEXT NOT NULL, updatedAt INTEGER NOT NULL) WITHOUT ROWID',
    "CREATE VIRTUAL TABLE chatSearch USING fts5(text, prefix = '1 2')",
    // Without this option, the words of a deleted row stay in the index until its next merge.
    "INSERT INTO chatSearch (chatSearch, rank) VALUES ('secure-delete', 1)",
    `CREATE TRIGGER chatMessageDeleted AFTER DELETE ON chatMessages BEGIN
        DELETE FROM chatSearch WHERE rowid = old.searchKey;
        DELETE FROM chatReceipts WHERE messageId = old.id;
        DELETE FROM chatReactions WHERE messageId = old.id;
    END`,
];
