import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import Header from '~/components/Header';
import TextInput from '~/components/TextInput';
import { goBackIfFocused } from '~/global/focusedNavigation';
import { getErrorText } from '~/global/i18n/errorText';
import { sizes, spacing, typography } from '~/global/theme';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '~/global/vault/noteEditor';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useCopyText } from '~/hooks/useCopyText';

import { useConfirmDeletion } from './useConfirmDeletion';

/** `lastSave` is the latest `{draft, error}` that `editor` reported. */
export default function NoteForm({ editor, lastSave }) {
    const { t } = useTranslation('vault');
    const navigation = useNavigation();
    const confirm = useConfirm();
    const confirmDeletion = useConfirmDeletion();
    const copyText = useCopyText();
    const textInputRef = useRef(null);
    const [draft, setDraft] = useState(editor.initialNote);
    const { title, text } = draft;
    const isEdited = draft !== editor.initialNote;
    const hasUnsavedChanges = isEdited && (lastSave?.draft !== draft || lastSave.error !== null);

    const deletion = useAsyncAction(
        async () => {
            if (await confirmDeletion('note')) {
                await editor.remove();
                goBackIfFocused(navigation);
            }
        },
        { area: 'vault', showsSnackbar: true },
    );

    usePreventRemove(hasUnsavedChanges && !deletion.isBusy, async ({ data }) => {
        if ((await editor.save()) || (await confirm(t('note.leaveUnsaved', { returnObjects: true })))) {
            navigation.dispatch(data.action);
        }
    });

    function getSaveStatus() {
        if (lastSave?.error) {
            return t('note.notSaved');
        }
        return isEdited && t(hasUnsavedChanges ? 'note.saving' : 'note.saved');
    }

    return (
        <>
            <Header
                title={t('item.note')}
                subtitle={getSaveStatus()}
                actions={[
                    { icon: 'content-copy', label: t('note.copy'), disabled: text === '', onPress: () => copyText(text) },
                    { icon: 'trash-can-outline', label: t('note.delete'), onPress: deletion.run },
                ]}
            />
            {lastSave?.error && (
                <Banner
                    tone="error"
                    icon="alert-circle-outline"
                    message={getErrorText(lastSave.error, 'vault')}
                    actionLabel={t('actions.retry')}
                    onAction={editor.save}
                />
            )}
            {text.length >= MAX_NOTE_LENGTH && <Banner tone="warning" icon="alert-outline" message={t('note.full')} />}
            <TextInput
                aria-label={t('note.title')}
                placeholder={t('note.title')}
                value={title}
                onChangeText={nextTitle => setDraft(editor.update({ title: nextTitle }))}
                maxLength={MAX_TITLE_LENGTH}
                autoFocus={editor.initialNote.revisionId === null}
                autoComplete="off"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => textInputRef.current.focus()}
                style={styles.title}
            />
            <TextInput
                ref={textInputRef}
                multiline
                aria-label={t('note.text')}
                placeholder={t('note.placeholder')}
                value={text}
                onChangeText={nextText => setDraft(editor.update({ text: nextText }))}
                maxLength={MAX_NOTE_LENGTH}
                autoComplete="off"
                // Autocorrection would add the note's words to the keyboard's dictionary.
                autoCorrect={false}
                style={styles.text}
            />
        </>
    );
}

const styles = StyleSheet.create({
    title: {
        minHeight: sizes.field,
        paddingLeft: spacing.lg,
        paddingRight: spacing.lg,
        fontFamily: typography.title.fontFamily,
        fontSize: typography.title.fontSize,
    },
    text: {
        flex: 1,
        paddingLeft: spacing.lg,
        paddingRight: spacing.lg,
        paddingBottom: spacing.lg,
        lineHeight: 24,
        textAlignVertical: 'top',
    },
});
