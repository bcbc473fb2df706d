import { useState } from 'react';
import { useFonts } from 'expo-font';
import { Provider as StoreProvider } from 'react-redux';

import InterfaceProviders from '~/components/InterfaceProviders';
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
                <InterfaceProviders>
                    <RootNavigator />
                </InterfaceProviders>
            </StoreProvider>
        </ServicesContext>
    );
}
