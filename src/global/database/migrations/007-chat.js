export const chatMigration = [];
