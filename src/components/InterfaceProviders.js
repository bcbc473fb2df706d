import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '~/global/i18n';

import ConfirmProvider from './ConfirmProvider';
import ErrorBoundary from './ErrorBoundary';
import ModalStack from './ModalStack';
import SnackbarProvider from './SnackbarProvider';
import ThemeProvider from './ThemeProvider';

/** Everything that the shared components need around them, apart from the store and the services. */
export default function InterfaceProviders({ children }) {
    return (
        <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <KeyboardProvider>
                        <ModalStack>
                            <ThemeProvider>
                                <ErrorBoundary>
                                    <SnackbarProvider>
                                        <ConfirmProvider>{children}</ConfirmProvider>
                                    </SnackbarProvider>
                                </ErrorBoundary>
                            </ThemeProvider>
                        </ModalStack>
                    </KeyboardProvider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </I18nextProvider>
    );
}
