import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import BubbleLabel from './BubbleLabel';
import { useMessageProtection } from './useMessageProtection';

/** Draws `children`, the body of a timed `message`, once capture is blocked. Until then they only reserve their space. */
export default function ProtectedContent({ message, children }) {
    const { t } = useTranslation('media');
    const protection = useMessageProtection(message);

    if (protection === 'failed') {
        return <BubbleLabel message={message} icon="eye-off-outline" label={t('capture.failed')} />;
    }
    return <View style={protection !== 'on' && styles.invisible}>{children}</View>;
}

const styles = StyleSheet.create({
    invisible: { opacity: 0 },
});
