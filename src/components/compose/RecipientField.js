import { memo, useCallback, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Text from '~/components/Text';
import TextInput from '~/components/TextInput';
import Touchable from '~/components/Touchable';
import { addRecipients, commitTypedText, editRecipient, removeRecipient, setTypedText } from '~/global/compose/draft';
import { listAddresses } from '~/global/compose/recipients';
import { radii, sizes, spacing } from '~/global/theme';
import { useMailDomain } from '~/hooks/useMailDomain';
import { useSuggestRecipientsQuery } from '~/store/queries/compose';

import { useFieldStyles } from './fieldStyles';
import RecipientChip from './RecipientChip';
import RecipientSuggestions from './RecipientSuggestions';

const ERROR_STATUSES = ['invalid', 'unknown'];

/** Edits the draft's `field` (`to`, `cc` or `bcc`): its `recipients` as chips, and the `text` typed after them. */
function RecipientField({
    ref,
    editor,
    field,
    recipients,
    text,
    isActive,
    isMissing = false,
    autoFocus,
    getRecipientStatus,
    onFocus,
    onSubmitEmpty,
    onShowBcc,
}) {
    const { t } = useTranslation('compose');
    const fieldStyles = useFieldStyles();
    const mailDomain = useMailDomain();
    const inputRef = useRef(null);
    const suggestionQuery = useSuggestRecipientsQuery(
        { text, excludedAddresses: listAddresses(recipients) },
        { skip: !isActive },
    );
    const statuses = recipients.map(({ address }) => getRecipientStatus(address));
    const firstErrorAddresses = [...new Set(statuses)]
        .filter(status => ERROR_STATUSES.includes(status))
        .map(status => recipients[statuses.indexOf(status)].address);
    const errorTexts = isMissing ? [t('errors.no_recipients')] : firstErrorAddresses.map(getRecipientErrorText);
    useImperativeHandle(ref, () => ({ focus: () => inputRef.current.focus() }), []);

    const handleRemove = useCallback(
        recipient => editor.updateDraft(draft => removeRecipient(draft, field, recipient)),
        [editor, field],
    );
    const handleEdit = useCallback(
        recipient => {
            editor.updateDraft(draft => editRecipient(draft, field, recipient));
            inputRef.current.focus();
        },
        [editor, field],
    );

    function getRecipientErrorText(address) {
        const context = address.includes('@') ? undefined : 'noDomain';
        return t(`recipientError.${getRecipientStatus(address)}`, { address, mailDomain, context });
    }

    function addRecipient(recipient) {
        editor.updateDraft(draft => addRecipients(draft, field, [recipient]));
    }

    function handleSubmit() {
        const firstSuggestion = suggestionQuery.currentData?.[0];
        if (text === '') {
            onSubmitEmpty();
        } else if (firstSuggestion && !text.includes('@')) {
            addRecipient(firstSuggestion.recipient);
        } else {
            editor.updateDraft(draft => commitTypedText(draft, field));
        }
    }

    function handleKeyPress({ nativeEvent }) {
        if (nativeEvent.key === 'Backspace' && text === '' && recipients.length > 0) {
            handleRemove(recipients.at(-1));
        }
    }

    return (
        <View style={fieldStyles.divider}>
            <View style={fieldStyles.row}>
                <Text color="onSurfaceVariant" aria-hidden style={fieldStyles.label}>
                    {t(`fields.${field}`)}
                </Text>
                <View style={styles.chips}>
                    {recipients.map(recipient => (
                        <RecipientChip
                            key={recipient.address}
                            recipient={recipient}
                            status={getRecipientStatus(recipient.address)}
                            onEdit={handleEdit}
                            onRemove={handleRemove}
                        />
                    ))}
                    <TextInput
                        ref={inputRef}
                        aria-label={t(`fields.${field}`)}
                        value={text}
                        autoFocus={autoFocus}
                        autoCapitalize="none"
                        autoComplete="off"
                        autoCorrect={false}
                        inputMode="email"
                        returnKeyType="next"
                        submitBehavior="submit"
                        onChangeText={nextText => editor.updateDraft(draft => setTypedText(draft, field, nextText))}
                        onFocus={() => onFocus(field)}
                        onKeyPress={handleKeyPress}
                        onSubmitEditing={handleSubmit}
                        style={[styles.input, text !== '' && styles.filledInput]}
                    />
                </View>
                {onShowBcc && (
                    <Touchable label={t('addBcc')} onPress={onShowBcc} style={styles.bccButton}>
                        <Text variant="secondary" color="onSurfaceVariant">
                            {t('fields.bcc')}
                        </Text>
                    </Touchable>
                )}
            </View>
            {errorTexts.map(errorText => (
                <Text key={errorText} variant="caption" color="error" aria-live="polite" style={fieldStyles.error}>
                    {errorText}
                </Text>
            ))}
            {isActive && text !== '' && (
                <RecipientSuggestions suggestions={suggestionQuery.data ?? []} onSelect={addRecipient} />
            )}
        </View>
    );
}

export default memo(RecipientField);

const styles = StyleSheet.create({
    chips: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.xs,
        paddingVertical: 2,
    },
    input: { flexGrow: 1, width: spacing.sm, minHeight: sizes.touchTarget },
    filledInput: { width: '70%' },
    bccButton: {
        alignSelf: 'flex-start',
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: sizes.touchTarget,
        minHeight: sizes.button,
        marginRight: -spacing.md,
        borderRadius: radii.full,
    },
});
