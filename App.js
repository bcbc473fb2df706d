import { useState } from 'react';
import { useFonts } from 'expo-font';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import ConfirmProvider from '~/components/ConfirmProvider';
import ErrorBoundary from '~/components/ErrorBoundary';
import SnackbarProvider from '~/components/SnackbarProvider';
import ThemeProvider from '~/components/ThemeProvider';
import { i18n } from '~/global/i18n';
import { fontSources } from '~/global/theme/fontSources';
import { ServicesContext } from '~/hooks/useServices';
import RootNavigator from '~/navigation/RootNavigator';
import { createStore } from '~/store/createStore';

/** `services` holds everything that differs off the phone; the entry point builds it. */
export default function App({ services }) {
    const [store] = useState(() => createStore(services));
    const [areFontsLoaded, fontError] = useFonts(fontSources);

    if (!areFontsLoaded && !fontError) {
        return null;
    }
    return (
        <ServicesContext value={services}>
            <StoreProvider store={store}>
                <I18nextProvider i18n={i18n}>
                    <InterfaceProviders>
                        <RootNavigator />
                    </InterfaceProviders>
                </I18nextProvider>
            </StoreProvider>
        </ServicesContext>
    );
}

function InterfaceProviders({ children }) {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                    <ThemeProvider>
                        <ErrorBoundary>
                            <SnackbarProvider>
                                <ConfirmProvider>{children}</ConfirmProvider>
                            </SnackbarProvider>
                        </ErrorBoundary>
                    </ThemeProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
