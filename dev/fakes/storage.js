// The key syntax that expo-secure-store enforces.
const SECURE_STORE_KEY_PATTERN = /^[\w.-]+$/;

export function createKeyValueStore() {
    const items = new Map();
    return {
        getItem: async key => items.get(key) ?? null,
        async setItem(key, value) {
            if (typeof value !== 'string') {
                throw new TypeError(`value for key=${key} must be a string, not ${typeof value}`);
            }
            items.set(key, value);
        },
        async removeItem(key) {
            items.delete(key);
        },
        getAllKeys: async () => [...items.keys()],
        clear: async () => items.clear(),
    };
}

export function createSecureStore() {
    const { getItem, setItem, removeItem } = createKeyValueStore();
    return {
        getItem,
        removeItem,
        async setItem(key, value) {
            if (!SECURE_STORE_KEY_PATTERN.test(key)) {
                throw new Error(`key=${key} does not match ${SECURE_STORE_KEY_PATTERN}`);
            }
            await setItem(key, value);
        },
    };
}
