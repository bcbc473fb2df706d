export const contactsMigration = [];
