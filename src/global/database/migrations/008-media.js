export const mediaMigration = [
    // The final result of downloading a message's media: `downloaded`, `expired`, or `stopped` by the user or an error.
    `CREATE TABLE chatDownloads (
        messageId TEXT PRIMARY KEY REFERENCES chatMessages (id) ON DELETE CASCADE,
        result TEXT NOT NULL
    ) WITHOUT ROWID`,
    "CREATE INDEX chatMediaBySentAt ON chatMessages (sentAt) WHERE kind IN ('album', 'voice')",
];
