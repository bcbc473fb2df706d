export const groupRequestsMigration = ['ALTER TABLE conversations ADD COLUMN addedByAddress TEXT'];
