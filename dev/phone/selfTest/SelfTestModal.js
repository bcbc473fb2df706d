import { useEffect } from 'react';
import { Modal, useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createTheme, DEFAULT_ACCENT_NAME } from '~/global/theme';
import { useDisclosure } from '~/hooks/useDisclosure';

import SelfTestScreen from './SelfTestScreen';

const DARK_THEME = createTheme('dark', DEFAULT_ACCENT_NAME);
const LIGHT_THEME = createTheme('light', DEFAULT_ACCENT_NAME);

/**
 * Mounted beside the app, so it works when a native module keeps the app from starting.
 * `onReady` receives the function that opens it.
 */
export default function SelfTestModal({ services, onReady }) {
    const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
    const { isVisible, open, close } = useDisclosure();

    useEffect(() => {
        onReady(open);
    }, [onReady, open]);

    return (
        <Modal visible={isVisible} animationType="slide" onRequestClose={close}>
            <SafeAreaProvider>
                <ThemeProvider theme={theme}>
                    <SelfTestScreen services={services} onClose={close} />
                </ThemeProvider>
            </SafeAreaProvider>
        </Modal>
    );
}
