export const filesMigration = [];
