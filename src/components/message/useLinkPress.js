import { useCallback, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { inspectLink } from '~/global/html/links';
import { useDisclosure } from '~/hooks/useDisclosure';

/**
 * A web link opens the `LinkSheet` that takes `linkSheetProps`, mailto opens Compose, and other schemes do nothing.
 * Compose starts from `alias` (`{id, address}`), or from the main address if that is null.
 */
export function useLinkPress(alias = null) {
    const navigation = useNavigation();
    const { isVisible, open, close } = useDisclosure();
    const [link, setLink] = useState(null);

    const handleLinkPress = useCallback(
        href => {
            const pressedLink = inspectLink(href);
            if (pressedLink?.kind === 'mailto') {
                navigation.push('Compose', { mailto: pressedLink.url, alias });
            } else if (pressedLink) {
                setLink(pressedLink);
                open();
            }
        },
        [alias, navigation, open],
    );

    return { handleLinkPress, linkSheetProps: { link, isVisible, onClose: close } };
}
