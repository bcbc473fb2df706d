import { useEffect } from 'react';
import { Modal } from 'react-native';
import { registerDevMenuItems } from 'expo-dev-client';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createTheme, DEFAULT_ACCENT_NAME } from '~/global/theme';
import { useDisclosure } from '~/hooks/useDisclosure';

import SelfTestScreen from './SelfTestScreen';

const THEME = createTheme('dark', DEFAULT_ACCENT_NAME);

/** Opens from the developer menu. It is mounted beside the app, so it works when a native module keeps the app from starting. */
export default function SelfTestModal({ services }) {
    const { isVisible, open, close } = useDisclosure();

    useEffect(() => {
        registerDevMenuItems([{ name: 'Device self-test', callback: open, shouldCollapse: true }]);
    }, [open]);

    return (
        <Modal visible={isVisible} animationType="slide" onRequestClose={close}>
            <SafeAreaProvider>
                <ThemeProvider theme={THEME}>
                    <SelfTestScreen services={services} onClose={close} />
                </ThemeProvider>
            </SafeAreaProvider>
        </Modal>
    );
}
