import { coreMigration } from './001-core';
import { filesMigration } from './002-files';
import { mailMigration } from './003-mail';
import { composeMigration } from './004-compose';
import { contactsMigration } from './005-contacts';
import { groupsMigration } from './006-groups';
import { chatMigration } from './007-chat';
import { mediaMigration } from './008-media';
import { groupRequestsMigration } from './009-group-requests';

// A migration's index is its version. Append new migrations; never edit or reorder a released one.
export const migrations = [
    coreMigration,
    filesMigration,
    mailMigration,
    composeMigration,
    contactsMigration,
    groupsMigration,
    chatMigration,
    mediaMigration,
    groupRequestsMigration,
];
