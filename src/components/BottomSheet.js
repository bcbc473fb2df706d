import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import GorhomBottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, motion, radii, spacing } from '~/global/theme';
import { useBackHandler } from '~/hooks/useBackHandler';
import { useDebouncedValue } from '~/hooks/useDebouncedValue';

import { useModalLayer } from './ModalStack';
import Text from './Text';

const ANIMATION_CONFIG = { duration: motion.standard };

/**
 * A modal sheet sized to its content. The content is mounted only while the sheet is open or closing.
 * Text whose state is outside `children` needs a `SheetTextField`.
 * Opening dismisses the keyboard, which undoes `autoFocus`, so the field in `initialFocusRef` is focused afterwards.
 */
export default function BottomSheet(props) {
    const wasVisible = useDebouncedValue(props.isVisible, motion.standard);

    if (!props.isVisible && !wasVisible) {
        return null;
    }
    return (
        <Portal>
            <SheetOverlay {...props} />
        </Portal>
    );
}

function SheetOverlay({ isVisible, onClose, title, description, isPadded = true, initialFocusRef, children }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const layerProps = useModalLayer(isVisible);
    const sheetRef = useRef(null);
    const animatedIndex = useSharedValue(-1);
    const backdropOpacity = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

    useBackHandler(isVisible, onClose);
    useEffect(() => {
        if (isVisible) {
            KeyboardController.dismiss();
            sheetRef.current?.expand();
        } else {
            sheetRef.current?.close();
        }
    }, [isVisible]);

    return (
        <View
            {...layerProps}
            aria-modal={isVisible}
            aria-hidden={!isVisible}
            onAccessibilityEscape={onClose}
            style={[StyleSheet.absoluteFill, !isVisible && styles.closing]}
        >
            <Animated.View style={[StyleSheet.absoluteFill, backdropOpacity]}>
                <Pressable
                    role="button"
                    aria-label={t('actions.dismiss')}
                    onPress={() => onClose()}
                    style={styles.backdrop}
                />
            </Animated.View>
            <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
                <View style={styles.container}>
                    <GorhomBottomSheet
                        ref={sheetRef}
                        accessible={false}
                        accessibilityRole="none"
                        accessibilityLabel={null}
                        enablePanDownToClose
                        animatedIndex={animatedIndex}
                        animationConfigs={ANIMATION_CONFIG}
                        topInset={insets.top + spacing.xl}
                        backgroundComponent={SheetBackground}
                        handleComponent={SheetHandle}
                        onChange={index => index === 0 && initialFocusRef?.current?.focus()}
                        onClose={isVisible ? onClose : undefined}
                    >
                        <BottomSheetScrollView
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
                        >
                            {Boolean(title) && (
                                <View style={styles.titles}>
                                    <Text
                                        variant={isPadded ? 'title' : 'heading'}
                                        align="center"
                                        role="heading"
                                        numberOfLines={3}
                                    >
                                        {title}
                                    </Text>
                                    {Boolean(description) && (
                                        <Text variant="secondary" color="onSurfaceVariant" align="center">
                                            {description}
                                        </Text>
                                    )}
                                </View>
                            )}
                            <View style={isPadded && styles.paddedContent}>{children}</View>
                        </BottomSheetScrollView>
                    </GorhomBottomSheet>
                </View>
            </KeyboardAvoidingView>
        </View>
    );
}

// The library's own background and handle announce themselves to screen readers as untranslated sliders.
function SheetBackground({ style }) {
    return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
    const styles = useStyles();

    return (
        <View style={styles.handleArea}>
            <View style={styles.handle} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    closing: { pointerEvents: 'none' },
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    container: { flex: 1, pointerEvents: 'box-none' },
    background: {
        pointerEvents: 'none',
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.overlaySurface,
    },
    handleArea: { alignItems: 'center', paddingVertical: spacing.md },
    handle: { width: 36, height: 4, borderRadius: radii.full, backgroundColor: colors.outline },
    titles: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.lg },
    paddedContent: { gap: spacing.md, paddingHorizontal: spacing.xl },
}));
