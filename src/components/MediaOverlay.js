import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createTheme, makeStyles, sizes, spacing, useTheme } from '~/global/theme';
import { useBackHandler } from '~/hooks/useBackHandler';

import IconButton from './IconButton';
import { useModalLayer } from './ModalStack';
import Text from './Text';

/** Covers its screen with `children` on black and in the dark theme, under a translucent toolbar that ends in the `actions` element. */
export default function MediaOverlay({ title, subtitle, actions, onClose, children }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { accentName } = useTheme();
    const darkTheme = useMemo(() => createTheme('dark', accentName), [accentName]);
    // A notification or a link can open another screen, which a portal would cover.
    const isFocused = useIsFocused();
    const layerProps = useModalLayer(isFocused);

    useBackHandler(isFocused, onClose);
    useEffect(() => {
        KeyboardController.dismiss();
    }, []);

    return (
        <Portal theme={darkTheme}>
            <View
                {...layerProps}
                aria-modal={isFocused}
                onAccessibilityEscape={onClose}
                style={[StyleSheet.absoluteFill, styles.overlay, !isFocused && styles.hidden]}
            >
                {isFocused && <StatusBar style="light" />}
                {children}
                <View style={[styles.toolbar, { paddingTop: insets.top }]}>
                    <IconButton icon="close" color="onMedia" label={t('actions.close')} onPress={() => onClose()} />
                    <View style={styles.titles}>
                        <Text weight="semibold" color="onMedia" numberOfLines={1} ellipsizeMode="middle">
                            {title}
                        </Text>
                        {Boolean(subtitle) && (
                            <Text variant="caption" color="onMedia" numberOfLines={1}>
                                {subtitle}
                            </Text>
                        )}
                    </View>
                    {actions}
                </View>
            </View>
        </Portal>
    );
}

/** Returns the padding that keeps an overlay's content clear of its toolbar and the home bar. */
export function useOverlayPadding() {
    const insets = useSafeAreaInsets();
    return { paddingTop: insets.top + sizes.header, paddingBottom: insets.bottom };
}

const useStyles = makeStyles(({ colors }) => ({
    overlay: { backgroundColor: colors.mediaBackground },
    hidden: { display: 'none' },
    toolbar: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.xs,
        backgroundColor: colors.mediaScrim,
    },
    titles: { flex: 1, justifyContent: 'center', minHeight: sizes.header, paddingHorizontal: spacing.sm },
}));
