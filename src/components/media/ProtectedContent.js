import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { ReadTrackerContext } from '~/components/chat/ReadTrackerContext';

import BubbleLabel from './BubbleLabel';
import { useIsConcealed } from './useIsConcealed';
import { useMessageProtection } from './useMessageProtection';

/** Draws `children`, the body of a timed `message`, once capture is blocked. Until then they only reserve their space. */
export default function ProtectedContent({ message, children }) {
    const { t } = useTranslation('media');
    const protection = useMessageProtection(message);
    const isConcealed = useIsConcealed(message);
    const readTracker = useContext(ReadTrackerContext);

    // Reading starts the timer, so a message that is not drawn stays unread.
    useEffect(() => {
        if (protection !== 'on') {
            return readTracker.excludeMessage(message.id);
        }
        readTracker.markRead();
        return undefined;
    }, [protection, message.id, readTracker]);

    if (protection === 'failed') {
        return <BubbleLabel message={message} icon="eye-off-outline" label={t('capture.failed')} />;
    }
    return <View style={(protection !== 'on' || isConcealed) && styles.invisible}>{children}</View>;
}

const styles = StyleSheet.create({
    invisible: { opacity: 0, pointerEvents: 'none' },
});
