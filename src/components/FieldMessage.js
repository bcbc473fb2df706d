import { StyleSheet, View } from 'react-native';

import { spacing } from '~/global/theme';
import { useAnnouncement } from '~/hooks/useAnnouncement';

import Icon from './Icon';
import Text from './Text';

/** The line under a field or form: the first that is set of `errorText`, `successText` and `helperText`. */
export default function FieldMessage({ errorText, successText, helperText }) {
    const message = [
        { text: errorText, color: 'error', icon: 'alert-circle', role: 'alert' },
        { text: successText, color: 'primary', icon: 'check-circle' },
        { text: helperText, color: 'onSurfaceVariant' },
    ].find(candidate => candidate.text);

    useAnnouncement(errorText);

    if (!message) {
        return null;
    }
    return (
        <View style={styles.message}>
            {message.icon && <Icon name={message.icon} size={16} color={message.color} style={styles.icon} />}
            <Text variant="secondary" color={message.color} role={message.role} aria-live="polite" style={styles.text}>
                {message.text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    message: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
    icon: { marginTop: 2 },
    text: { flex: 1 },
});
