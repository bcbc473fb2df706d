export const mailMigration = [];
