import { createContext } from 'react';

/**
 * A row's callbacks: `{openMenu, openDetails, openSender, startReply}`, which take a message, and `openLink(href)`.
 * The value never changes, so it renders no row again.
 */
export const MessageActionsContext = createContext(null);
