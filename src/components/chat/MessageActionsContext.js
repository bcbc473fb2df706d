import { createContext } from 'react';

/**
 * What a bubble asks of its screen: `{openMenu, openDetails, startReply}`, which take a message, and `openLink(href)`.
 * The value never changes, so it renders no row again.
 */
export const MessageActionsContext = createContext(null);
