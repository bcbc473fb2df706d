export const composeMigration = [];
