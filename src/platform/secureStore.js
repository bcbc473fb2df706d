import * as SecureStore from 'expo-secure-store';

// The background task reads keys while the phone is locked. `THIS_DEVICE_ONLY` keeps them off other devices.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore = {
    getItem: key => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
};
