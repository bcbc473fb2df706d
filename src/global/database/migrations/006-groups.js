export const groupsMigration = [];
