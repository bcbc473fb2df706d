import { createContext } from 'react';

/** Holds the result of `useMarkVisibleRead` for the rows of a `MessageList`. */
export const ReadTrackerContext = createContext(null);
