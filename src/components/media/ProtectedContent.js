import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import BubbleLabel from './BubbleLabel';
import { useIsConcealed } from './useIsConcealed';
import { useMessageProtection } from './useMessageProtection';

/** Draws `children`, the body of a timed `message`, once capture is blocked. Until then they only reserve their space. */
export default function ProtectedContent({ message, children }) {
    const { t } = useTranslation('media');
    const protection = useMessageProtection(message);
    const isConcealed = useIsConcealed(message);

    if (protection === 'failed') {
        return <BubbleLabel message={message} icon="eye-off-outline" label={t('capture.failed')} />;
    }
    return <View style={(protection !== 'on' || isConcealed) && styles.invisible}>{children}</View>;
}

const styles = StyleSheet.create({
    invisible: { opacity: 0, pointerEvents: 'none' },
});
