import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the `services` object that the entry point passed to `App`. */
export function useServices() {
    return useContext(ServicesContext);
}
