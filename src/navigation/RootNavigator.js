import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { ModalHost } from '~/components/ModalStack';
import Screen from '~/components/Screen';
import Spinner from '~/components/Spinner';
import { createNavigationTheme, useTheme } from '~/global/theme';
import { useServices } from '~/hooks/useServices';
import StorageErrorScreen from '~/pages/auth/StorageErrorScreen';
import { restoreSession } from '~/store/actions/session';
import { selectSessionStatus } from '~/store/reducers/session';

import { DeepLinkOpener, usePendingUrl } from './deepLinks';
import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';

/** Restores the stored session behind the splash screen, and returns the session status. */
function useRestoredSessionStatus() {
    const { splashScreen } = useServices();
    const store = useStore();
    const dispatch = useDispatch();
    const status = useSelector(selectSessionStatus);

    useEffect(() => {
        // After a render error the navigator mounts again with its session still open.
        if (selectSessionStatus(store.getState()) === 'loading') {
            dispatch(restoreSession());
        }
    }, [store, dispatch]);
    useEffect(() => {
        if (status !== 'loading') {
            splashScreen.hide();
        }
    }, [status, splashScreen]);

    return status;
}

export default function RootNavigator() {
    const status = useRestoredSessionStatus();
    const { pendingUrl, clearPendingUrl } = usePendingUrl();
    const theme = useTheme();
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

    if (status === 'loading') {
        return (
            <Screen>
                <Spinner size="large" style={styles.spinner} />
            </Screen>
        );
    }
    if (status === 'failed') {
        return <StorageErrorScreen />;
    }
    return (
        <NavigationContainer key={status} theme={navigationTheme}>
            <ModalHost>
                {status === 'signedIn' ? (
                    <SignedInNavigator />
                ) : (
                    <SignedOutNavigator isSessionExpired={status === 'expired'} />
                )}
                {status === 'signedIn' && pendingUrl !== null && (
                    <DeepLinkOpener url={pendingUrl} onOpened={clearPendingUrl} />
                )}
            </ModalHost>
        </NavigationContainer>
    );
}

const styles = StyleSheet.create({
    spinner: { flex: 1 },
});
