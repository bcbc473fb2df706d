import { useContext, useState } from 'react';
import { View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, sizes, spacing } from '~/global/theme';

import Screen from './Screen';
import Text from './Text';

/** A scrolling form. The keyboard covers neither the focused field nor `footer`. */
export default function FormScreen({ header, eyebrow, title, description, footer, isTab = false, children }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const tabBarHeight = useContext(BottomTabBarHeightContext);
    const [footerHeight, setFooterHeight] = useState(0);

    return (
        <Screen isTab={isTab}>
            {header}
            <KeyboardAwareScrollView
                bottomOffset={footerHeight + sizes.field}
                keyboardShouldPersistTaps="handled"
                style={styles.scrollView}
                contentContainerStyle={styles.content}
            >
                {Boolean(title) && (
                    <View style={styles.introduction}>
                        {Boolean(eyebrow) && (
                            <Text variant="secondary" weight="semibold" color="primary">
                                {eyebrow}
                            </Text>
                        )}
                        <Text variant="display" role="heading">
                            {title}
                        </Text>
                        {Boolean(description) && <Text color="onSurfaceVariant">{description}</Text>}
                    </View>
                )}
                {!title && Boolean(description) && <Text color="onSurfaceVariant">{description}</Text>}
                {children}
            </KeyboardAwareScrollView>
            {footer && (
                <KeyboardStickyView offset={{ opened: isTab ? tabBarHeight : insets.bottom }}>
                    <View style={styles.footer} onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
                        {footer}
                    </View>
                </KeyboardStickyView>
            )}
        </Screen>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    scrollView: { flex: 1 },
    content: {
        flexGrow: 1,
        gap: spacing.lg,
        paddingHorizontal: spacing.xl,
        paddingTop: spacing.xs,
        paddingBottom: spacing.lg,
    },
    introduction: { gap: spacing.md, marginBottom: spacing.xs },
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.xl,
        paddingTop: spacing.sm,
        paddingBottom: spacing.lg,
        backgroundColor: colors.background,
    },
}));
