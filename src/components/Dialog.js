import { ScrollView, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';

import { makeStyles, radii, spacing } from '~/global/theme';

import { useModalLayer } from './ModalStack';
import Text from './Text';

/** The frame of the confirmation and prompt dialogs. It is centred above the keyboard, and its `buttons` never scroll. */
export default function Dialog({ isVisible, onClose, title, message, buttons, children }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const keyboardHeight = useKeyboardState(state => state.height);
    const layerProps = useModalLayer(isVisible);

    return (
        <Modal
            visible={isVisible}
            onDismiss={onClose}
            overlayAccessibilityLabel={t('actions.dismiss')}
            style={[styles.wrapper, { paddingBottom: keyboardHeight + spacing.xl }]}
            contentContainerStyle={styles.dialog}
        >
            <View {...layerProps} role="dialog" aria-hidden={!isVisible} style={styles.body}>
                <ScrollView
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    <Text variant="title" role="heading">
                        {title}
                    </Text>
                    {Boolean(message) && <Text color="onSurfaceVariant">{message}</Text>}
                    {children}
                </ScrollView>
                <View style={styles.buttons}>{buttons}</View>
            </View>
        </Modal>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    wrapper: { alignItems: 'center', paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
    dialog: {
        width: '100%',
        maxWidth: 400,
        maxHeight: '100%',
        borderRadius: radii.sheet,
        backgroundColor: colors.overlaySurface,
    },
    body: { flexShrink: 1 },
    content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        paddingHorizontal: spacing.md,
        paddingBottom: spacing.md,
    },
}));
