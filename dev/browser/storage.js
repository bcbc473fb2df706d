import { clear, createStore, del, get, keys, set } from 'idb-keyval';

/** A key-value store in the IndexedDB database `name`. */
export function createBrowserStore(name) {
    const store = createStore(name, 'items');
    return {
        getItem: async key => (await get(key, store)) ?? null,
        setItem: (key, value) => set(key, value, store),
        removeItem: key => del(key, store),
        getAllKeys: () => keys(store),
        clear: () => clear(store),
    };
}
