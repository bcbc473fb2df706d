import * as SplashScreen from 'expo-splash-screen';

/** Keeps the splash screen visible until `hide` is called. Must run before the first render. */
export function createSplashScreen() {
    SplashScreen.preventAutoHideAsync();
    return { hide: () => SplashScreen.hideAsync() };
}
