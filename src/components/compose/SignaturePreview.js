import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import IconButton from '~/components/IconButton';
import Text from '~/components/Text';
import { getDraftSignature } from '~/global/compose/content';
import { spacing } from '~/global/theme';
import { useSnackbar } from '~/hooks/useSnackbar';
import { selectPreferences } from '~/store/reducers/session';

/** The signature stays outside the editor, so that choosing an alias removes it without touching the user's text. */
function SignaturePreview({ editor, alias, includesSignature }) {
    const { t } = useTranslation('compose');
    const showSnackbar = useSnackbar();
    const signature = getDraftSignature({ alias, includesSignature }, useSelector(selectPreferences));
    if (!signature) {
        return null;
    }

    function removeSignature() {
        editor.setFields({ includesSignature: false });
        showSnackbar({ message: t('signature.removed'), onUndo: () => editor.setFields({ includesSignature: true }) });
    }

    return (
        <View style={styles.row}>
            <View style={styles.signature}>
                <Text variant="caption" weight="semibold" color="onSurfaceVariant">
                    {t('signature.title')}
                </Text>
                <Text>{signature}</Text>
            </View>
            <IconButton
                icon="close"
                size={20}
                color="onSurfaceVariant"
                label={t('signature.remove')}
                onPress={removeSignature}
            />
        </View>
    );
}

export default memo(SignaturePreview);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
    signature: { flex: 1 },
});
