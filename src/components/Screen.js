import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '~/global/theme';

/** The root of every screen. With `isTab` the tab bar provides the bottom inset. */
export default function Screen({ isTab = false, avoidsKeyboard = false, style, children }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const safeAreaStyle = {
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isTab ? 0 : insets.bottom,
    };

    return (
        <View style={[styles.screen, safeAreaStyle, style]}>
            {avoidsKeyboard ? (
                <KeyboardAvoidingView behavior="padding" style={styles.content}>
                    {children}
                </KeyboardAvoidingView>
            ) : (
                <View style={styles.content}>{children}</View>
            )}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flex: 1 },
}));
