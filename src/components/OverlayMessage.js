import { StyleSheet, View } from 'react-native';

import { spacing } from '~/global/theme';

import Icon from './Icon';
import Text from './Text';

/** Fills a MediaOverlay that has no media to show. `children` are its buttons. */
export default function OverlayMessage({ icon, message, children }) {
    return (
        <View style={styles.container}>
            <Icon name={icon} size={40} color="onMedia" />
            <Text color="onMedia" align="center">
                {message}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
});
