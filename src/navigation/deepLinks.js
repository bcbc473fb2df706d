import { useCallback, useEffect, useState } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';

import { reportBackgroundError } from '~/global/logger';
import { useServices } from '~/hooks/useServices';

import { resolveLink } from './routes';

/** Holds the URL that opened the app until `clearPendingUrl` is called, so that it outlasts start-up and sign-in. */
export function usePendingUrl() {
    const { linking } = useServices();
    const [pendingUrl, setPendingUrl] = useState(null);
    const clearPendingUrl = useCallback(() => setPendingUrl(null), []);

    useEffect(() => {
        linking
            .getInitialUrl()
            .then(initialUrl => setPendingUrl(laterUrl => laterUrl ?? initialUrl))
            .catch(reportBackgroundError);
        return linking.subscribe(setPendingUrl);
    }, [linking]);

    return { pendingUrl, clearPendingUrl };
}

/** Opens the screen for `url`, if there is one. Must be rendered after the signed-in navigator. */
export function DeepLinkOpener({ url, onOpened }) {
    const navigation = useNavigation();

    useEffect(() => {
        const route = resolveLink(url);
        if (route) {
            // A push keeps an open screen of the same name, such as a half-written mail.
            navigation.dispatch(StackActions.push(route.name, route.params));
        }
        onOpened();
    }, [url, navigation, onOpened]);

    return null;
}
