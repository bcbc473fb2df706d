import { createContext, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardEvents } from 'react-native-keyboard-controller';

import { sizes, spacing } from '~/global/theme';

/** Holds `revealField(view)`, which scrolls the enclosing form to a field. */
export const RevealFieldContext = createContext(() => {});

/** Changes only after the keyboard's animation, during which `KeyboardAwareScrollView` overrides any other scrolling. */
function useSettledKeyboardHeight() {
    const [height, setHeight] = useState(0);

    useEffect(() => {
        const subscriptions = [
            KeyboardEvents.addListener('keyboardDidShow', event => setHeight(event.height)),
            KeyboardEvents.addListener('keyboardDidHide', () => setHeight(0)),
        ];
        return () => subscriptions.forEach(subscription => subscription.remove());
    }, []);

    return height;
}

/**
 * Keeps the last focused field visible from its label to its message; `KeyboardAwareScrollView` follows only the caret.
 * `bottomInset` is the height between the footer and the window's edge, which the keyboard covers first.
 */
export default function FormScrollView({ footerHeight, bottomInset, children }) {
    const scrollViewRef = useRef(null);
    const contentRef = useRef(null);
    const scrollOffsetRef = useRef(0);
    const [target, setTarget] = useState(null);
    const [viewportHeight, setViewportHeight] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    const revealField = useCallback(view => setTarget({ view }), []);
    const visibleHeight = viewportHeight - Math.max(0, useSettledKeyboardHeight() - bottomInset);
    // A form without a footer has its button below the field.
    const bottomMargin = footerHeight > 0 ? spacing.sm : sizes.button + spacing.xl;

    useEffect(() => {
        target?.view.measureLayout(contentRef.current, (left, top, width, height) => {
            const minOffset = top + height + bottomMargin - visibleHeight;
            const offset = Math.max(Math.min(scrollOffsetRef.current, top), minOffset);
            // An animation would continue to this target after the focus has moved to a field that is still visible.
            scrollViewRef.current.scrollTo({ y: offset, animated: false });
        });
    }, [target, visibleHeight, contentHeight, bottomMargin]);

    function storeScrollOffset(event) {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    }

    return (
        <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={footerHeight + bottomMargin + sizes.touchTarget}
            keyboardShouldPersistTaps="handled"
            onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(width, height) => setContentHeight(height)}
            onScroll={storeScrollOffset}
            style={styles.scrollView}
            contentContainerStyle={styles.container}
        >
            <View ref={contentRef} collapsable={false} style={styles.content}>
                <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
            </View>
        </KeyboardAwareScrollView>
    );
}

const styles = StyleSheet.create({
    scrollView: { flex: 1 },
    container: { flexGrow: 1 },
    content: {
        flexGrow: 1,
        gap: spacing.lg,
        paddingHorizontal: spacing.xl,
        paddingTop: spacing.xs,
        paddingBottom: spacing.lg,
    },
});
