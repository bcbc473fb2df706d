import AsyncStorage from '@react-native-async-storage/async-storage';

export const keyValueStore = {
    getItem: key => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: key => AsyncStorage.removeItem(key),
    getAllKeys: () => AsyncStorage.getAllKeys(),
    // On iOS, `AsyncStorage.clear()` deletes the storage directory, and with it the directory's backup exclusion.
    clear: async () => AsyncStorage.multiRemove(await AsyncStorage.getAllKeys()),
};
