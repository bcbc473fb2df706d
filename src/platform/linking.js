import * as Linking from 'expo-linking';

export const linking = {
    openUrl: url => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    getInitialUrl: () => Linking.getInitialURL(),
    subscribe(listener) {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
    },
};
