import { AppState } from 'react-native';

export const appState = {
    isForeground: () => AppState.currentState === 'active',
    subscribe(listener) {
        const subscription = AppState.addEventListener('change', listener);
        return () => subscription.remove();
    },
};
