import { useContext, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';

import { sizes, spacing } from '~/global/theme';
import { useWindowLayout } from '~/hooks/useWindowLayout';

import Button from './Button';
import StateIcon from './StateIcon';
import Text from './Text';

// Below this height the icon would push the text under the floating action button or the keyboard.
const MIN_HEIGHT_WITH_ICON = 360;

/** Fills the space of the missing content, and scrolls when a small screen or large text needs it. */
export default function EmptyState({
    icon,
    tone,
    title,
    message,
    actionLabel,
    actionIcon,
    onAction,
    refreshControl,
    style,
    children,
}) {
    const [hasIcon, setHasIcon] = useState(true);
    const { isCompact } = useWindowLayout();
    const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

    return (
        <ScrollView
            alwaysBounceVertical={Boolean(refreshControl)}
            refreshControl={refreshControl}
            onLayout={({ nativeEvent }) => setHasIcon(nativeEvent.layout.height >= MIN_HEIGHT_WITH_ICON)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isCompact && isAboveTabBar && styles.aboveRaisedFab, style]}
        >
            {hasIcon && <StateIcon icon={icon} tone={tone} />}
            <View style={styles.texts}>
                <Text variant="title" align="center" role="heading">
                    {title}
                </Text>
                {Boolean(message) && (
                    <Text color="onSurfaceVariant" align="center">
                        {message}
                    </Text>
                )}
            </View>
            {Boolean(actionLabel) && onAction && (
                <Button
                    variant="secondary"
                    icon={actionIcon}
                    label={actionLabel}
                    onPress={() => onAction()}
                    style={styles.action}
                />
            )}
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.xl,
        paddingTop: spacing.lg,
        paddingBottom: sizes.fabClearance,
    },
    aboveRaisedFab: { paddingBottom: sizes.fabClearance + sizes.snackbarClearance },
    texts: { gap: spacing.sm, width: '100%', maxWidth: 320, marginVertical: spacing.xs },
    action: { minWidth: 128, maxWidth: '100%', paddingHorizontal: spacing.xl },
});
