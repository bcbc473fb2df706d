import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';

import Button from './Button';
import Dialog from './Dialog';
import PasswordField from './PasswordField';
import TextField from './TextField';

/** Asks for one value. It closes when `onSubmit` resolves; a rejection shows beside the field and keeps the input. */
export default function TextPromptDialog({ isVisible, ...promptProps }) {
    if (!isVisible) {
        return null;
    }
    return (
        <Portal>
            <PromptForm {...promptProps} />
        </Portal>
    );
}

function PromptForm({
    onClose,
    onSubmit,
    title,
    message,
    initialValue,
    submitLabel,
    area,
    allowsEmpty = false,
    isPassword = false,
    isDestructive = false,
    ...fieldProps
}) {
    const { t } = useTranslation();
    const confirm = useConfirm();
    const [text, setText] = useState(initialValue ?? '');
    const value = isPassword ? text : text.trim();
    const canSubmit = allowsEmpty || value !== '';
    const Field = isPassword ? PasswordField : TextField;
    const submission = useAsyncAction(
        async () => {
            await onSubmit(value);
            onClose();
        },
        { area },
    );

    // A tap outside the dialog or Android's Back may be meant only to hide the keyboard.
    async function handleDismiss() {
        const hasUnsavedText = !isPassword && text !== (initialValue ?? '');
        if (!hasUnsavedText || (await confirm(t('discardText', { returnObjects: true })))) {
            onClose();
        }
    }

    function handleChangeText(nextText) {
        setText(nextText);
        submission.clearError();
    }

    return (
        <Dialog
            isVisible
            onClose={handleDismiss}
            title={title}
            message={message}
            buttons={
                <>
                    <Button variant="text" label={t('actions.cancel')} onPress={() => onClose()} />
                    <Button
                        variant={isDestructive ? 'dangerText' : 'text'}
                        label={submitLabel ?? t('actions.save')}
                        disabled={!canSubmit}
                        isBusy={submission.isBusy}
                        onPress={submission.run}
                    />
                </>
            }
        >
            <Field
                autoFocus
                value={text}
                onChangeText={handleChangeText}
                errorText={submission.errorText}
                returnKeyType={fieldProps.multiline ? 'default' : 'done'}
                onSubmitEditing={canSubmit && !fieldProps.multiline ? submission.run : undefined}
                style={styles.field}
                {...fieldProps}
            />
        </Dialog>
    );
}

const styles = StyleSheet.create({
    field: { marginTop: spacing.sm },
});
