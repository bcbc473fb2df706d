import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '~/components/Button';
import IconButton from '~/components/IconButton';
import TextField from '~/components/TextField';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useServices } from '~/hooks/useServices';

/** Manual entry of what a QR code would contain, or of an address. A rejection of `onSubmit(text)` shows beside the field. */
export default function LinkForm({ fieldRef, onSubmit }) {
    const { t } = useTranslation('contacts');
    const { clipboard } = useServices();
    const [text, setText] = useState('');
    const submission = useAsyncAction(() => onSubmit(text.trim()), { area: 'contacts' });

    function handleChangeText(nextText) {
        setText(nextText);
        submission.clearError();
    }

    const paste = useAsyncAction(async () => handleChangeText(await clipboard.getString()), { showsSnackbar: true });

    return (
        <View style={styles.form}>
            <TextField
                ref={fieldRef}
                label={t('scan.linkLabel')}
                value={text}
                onChangeText={handleChangeText}
                errorText={submission.errorText}
                keyboardType="email-address"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="go"
                onSubmitEditing={submission.run}
                trailing={
                    <IconButton icon="content-paste" size={20} color="primary" label={t('scan.paste')} onPress={paste.run} />
                }
            />
            <Button
                label={t('actions.continue')}
                disabled={!text.trim()}
                isBusy={submission.isBusy}
                onPress={submission.run}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    form: { gap: spacing.lg },
});
