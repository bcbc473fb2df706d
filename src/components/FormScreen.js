import { useContext, useState } from 'react';
import { View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, spacing } from '~/global/theme';

import FormScrollView from './FormScrollView';
import Screen from './Screen';
import ScreenIntroduction from './ScreenIntroduction';

/** A scrolling form. The keyboard covers neither the focused field nor `footer`. */
export default function FormScreen({ header, overline, title, description, footer, isTab = false, children }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const tabBarHeight = useContext(BottomTabBarHeightContext);
    const [footerHeight, setFooterHeight] = useState(0);
    const bottomInset = isTab ? tabBarHeight : insets.bottom;

    return (
        <Screen isTab={isTab}>
            {header}
            <FormScrollView footerHeight={footerHeight} bottomInset={bottomInset}>
                {Boolean(title || description) && (
                    <ScreenIntroduction overline={overline} title={title} description={description} />
                )}
                {children}
            </FormScrollView>
            {footer && (
                <KeyboardStickyView offset={{ opened: bottomInset }}>
                    <View style={styles.footer} onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
                        {footer}
                    </View>
                </KeyboardStickyView>
            )}
        </Screen>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.xl,
        paddingTop: spacing.sm,
        paddingBottom: spacing.lg,
        backgroundColor: colors.background,
    },
}));
