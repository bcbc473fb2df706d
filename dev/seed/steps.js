import { seedAliases } from './aliases';
import { seedBilling } from './billing';
import { seedChat } from './chat';
import { seedCompose } from './compose';
import { seedContacts } from './contacts';
import { seedGroups } from './groups';
import { seedMail } from './mail';
import { seedMedia } from './media';
import { seedMessage } from './message';
import { seedVault } from './vault';

/** Run in this order. Each receives the open sessions, keyed like `SEED_USERNAMES`. */
export const SEED_STEPS = [
    seedBilling,
    seedAliases,
    seedContacts,
    seedMail,
    seedMessage,
    seedCompose,
    seedGroups,
    seedChat,
    seedMedia,
    seedVault,
];
