import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { radii, spacing } from '~/global/theme';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useSessionEnd } from '~/hooks/useSessionEnd';
import { HideSnackbarContext, SnackbarContext, SnackbarVisibilityContext } from '~/hooks/useSnackbar';

import { useHasLaterModal } from './ModalStack';

const DEFAULT_DURATION_MS = 5000;
// Keeps the tab bar, a composer or a form's button usable while a snackbar shows.
const BOTTOM_OFFSET = 72;

/** Draws the app's one snackbar above `children`. Screens show it with `useSnackbar`. */
export default function SnackbarProvider({ children }) {
    const [snackbar, setSnackbar] = useState({ id: 0, isVisible: false });
    const showSnackbar = useCallback(options => setSnackbar(({ id }) => ({ ...options, id: id + 1, isVisible: true })), []);
    const hideSnackbar = useCallback(() => setSnackbar(current => ({ ...current, isVisible: false })), []);
    // An action may show the next snackbar before its own is dismissed, so only the dismissed `id` is hidden.
    const handleDismiss = id => setSnackbar(current => (current.id === id ? { ...current, isVisible: false } : current));
    // The snackbar is drawn above every modal, so it would cover the content of one that opens after it.
    const hasLaterModal = useHasLaterModal(snackbar.id);

    useSessionEnd(hideSnackbar);

    return (
        <SnackbarContext value={showSnackbar}>
            <HideSnackbarContext value={hideSnackbar}>
                <SnackbarVisibilityContext value={snackbar.isVisible && !hasLaterModal}>
                    {children}
                </SnackbarVisibilityContext>
            </HideSnackbarContext>
            <TimedSnackbar
                key={snackbar.id}
                {...snackbar}
                hasLaterModal={hasLaterModal}
                onDismiss={() => handleDismiss(snackbar.id)}
            />
        </SnackbarContext>
    );
}

function TimedSnackbar({
    isVisible,
    hasLaterModal,
    message,
    onUndo,
    actionLabel,
    onAction,
    durationMs = DEFAULT_DURATION_MS,
    onDismiss,
}) {
    const { t } = useTranslation();
    const keyboardHeight = useKeyboardState(state => state.height);
    const handleAction = onUndo ?? onAction;
    const label = onUndo ? t('actions.undo') : actionLabel;

    useAnnouncement(isVisible && message);

    return (
        <Snackbar
            visible={isVisible}
            duration={durationMs}
            action={handleAction ? { label, onPress: () => handleAction() } : undefined}
            onDismiss={onDismiss}
            wrapperStyle={[{ bottom: keyboardHeight + BOTTOM_OFFSET }, hasLaterModal && styles.hidden]}
            style={styles.snackbar}
        >
            {message}
        </Snackbar>
    );
}

const styles = StyleSheet.create({
    hidden: { display: 'none' },
    snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.field },
});
