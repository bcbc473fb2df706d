import { useCallback, useRef, useState, useSyncExternalStore } from 'react';
import { Pressable, View } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView, KeyboardController, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ConnectionBanner from '~/components/ConnectionBanner';
import Screen from '~/components/Screen';
import TextInput from '~/components/TextInput';
import { commitTypedText } from '~/global/compose/draft';
import { RECIPIENT_FIELDS } from '~/global/compose/recipients';
import { isForward } from '~/global/compose/replies';
import { MAX_SUBJECT_LENGTH } from '~/global/compose/sendChecks';
import { fontFamilies, makeStyles, sizes, spacing, typography, useTheme } from '~/global/theme';
import { useServices } from '~/hooks/useServices';

import ComposeHeader from './ComposeHeader';
import DraftAttachments from './DraftAttachments';
import FormatToolbar from './FormatToolbar';
import ProtectionNotice from './ProtectionNotice';
import QuotePreview from './QuotePreview';
import RecipientField from './RecipientField';
import SenderField from './SenderField';
import SignaturePreview from './SignaturePreview';
import { useRecipientStatus } from './useRecipientStatus';
import { useSaveOnLeave } from './useSaveOnLeave';

// Keeps the caret, and the first recipient suggestions, above the keyboard and the toolbar.
const CARET_CLEARANCE = 2 * sizes.header;

function getInitialField({ to, bodyHtml }) {
    if (to.length === 0) {
        return 'to';
    }
    return bodyHtml ? null : 'body';
}

function getTitle(t, draft, saveStatus) {
    if (saveStatus !== 'new') {
        return t('titles.draft');
    }
    if (!draft.quote) {
        return t('titles.new');
    }
    return isForward(draft) ? t('titles.forward') : t('titles.reply');
}

export default function ComposeForm({ editor }) {
    const { t } = useTranslation('compose');
    const styles = useStyles();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const { RichTextEditor } = useServices();
    const { draft, saveStatus } = useSyncExternalStore(editor.subscribe, editor.getState);
    const getRecipientStatus = useRecipientStatus(draft);
    const toFieldRef = useRef(null);
    const subjectRef = useRef(null);
    const bodyRef = useRef(null);
    const [title] = useState(getTitle(t, draft, saveStatus));
    const [initialField] = useState(getInitialField(draft));
    const [activeField, setActiveField] = useState(initialField);
    const [activeFormats, setActiveFormats] = useState([]);
    const [isBccRequested, setIsBccRequested] = useState(false);
    const [hasInitialBcc] = useState(draft.bcc.length > 0 || draft.typedText.bcc !== '');
    const [isRecipientRequired, setIsRecipientRequired] = useState(false);
    const hasRecipientInput = RECIPIENT_FIELDS.some(field => draft[field].length > 0 || draft.typedText[field] !== '');
    const isBccShown = isBccRequested || hasInitialBcc;
    useSaveOnLeave(editor, saveStatus);
    // The navigator dismisses the keyboard only for a TextInput, which the rich text editor is not.
    useFocusEffect(useCallback(() => () => KeyboardController.dismiss(), []));

    // Typed text is committed when another field takes the focus, not on blur, which a tap on a suggestion can also cause.
    const activateField = useCallback(
        field => {
            setActiveField(field);
            const otherFields = RECIPIENT_FIELDS.filter(otherField => otherField !== field);
            editor.updateDraft(currentDraft => otherFields.reduce(commitTypedText, currentDraft));
        },
        [editor],
    );
    const focusSubject = useCallback(() => subjectRef.current.focus(), []);
    const focusBody = () => bodyRef.current.focus();
    const showBcc = useCallback(() => setIsBccRequested(true), []);
    const requestRecipient = useCallback(() => {
        setIsRecipientRequired(true);
        toFieldRef.current.focus();
    }, []);

    const getRecipientFieldProps = field => ({
        editor,
        field,
        recipients: draft[field],
        text: draft.typedText[field],
        isActive: activeField === field,
        getRecipientStatus,
        onFocus: activateField,
        onSubmitEmpty: focusSubject,
    });

    return (
        <Screen>
            <ComposeHeader
                editor={editor}
                title={title}
                saveStatus={saveStatus}
                getRecipientStatus={getRecipientStatus}
                onMissingRecipient={requestRecipient}
            />
            <ConnectionBanner offlineMessage={t('offline')} />
            <KeyboardAwareScrollView
                bottomOffset={CARET_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                style={styles.scrollView}
                contentContainerStyle={styles.content}
            >
                <SenderField editor={editor} alias={draft.alias} />
                <RecipientField
                    {...getRecipientFieldProps('to')}
                    ref={toFieldRef}
                    isMissing={isRecipientRequired && !hasRecipientInput}
                    autoFocus={initialField === 'to'}
                    onShowBcc={isBccShown ? undefined : showBcc}
                />
                <RecipientField {...getRecipientFieldProps('cc')} />
                {isBccShown && <RecipientField {...getRecipientFieldProps('bcc')} autoFocus={isBccRequested} />}
                <TextInput
                    ref={subjectRef}
                    aria-label={t('fields.subject')}
                    placeholder={t('fields.subject')}
                    value={draft.subject}
                    maxLength={MAX_SUBJECT_LENGTH}
                    autoComplete="off"
                    returnKeyType="next"
                    submitBehavior="submit"
                    onChangeText={subject => editor.setFields({ subject })}
                    onFocus={() => activateField('subject')}
                    onSubmitEditing={focusBody}
                    style={styles.subject}
                />
                <ProtectionNotice
                    to={draft.to}
                    cc={draft.cc}
                    bcc={draft.bcc}
                    typedText={draft.typedText}
                    getRecipientStatus={getRecipientStatus}
                />
                <RichTextEditor
                    ref={bodyRef}
                    accessibilityLabel={t('fields.body')}
                    placeholder={t('bodyPlaceholder')}
                    initialHtml={draft.bodyHtml}
                    autoFocus={initialField === 'body'}
                    colors={colors}
                    onChangeHtml={editor.setBodyHtml}
                    onChangeFormats={setActiveFormats}
                    onFocus={() => activateField('body')}
                    style={styles.body}
                />
                <View style={styles.extras}>
                    <SignaturePreview editor={editor} alias={draft.alias} includesSignature={draft.includesSignature} />
                    <DraftAttachments editor={editor} attachments={draft.attachments} quote={draft.quote} />
                    {draft.quote && <QuotePreview editor={editor} quote={draft.quote} alias={draft.alias} />}
                </View>
                <Pressable aria-hidden tabIndex={-1} onPress={focusBody} style={styles.remainingSpace} />
            </KeyboardAwareScrollView>
            {activeField === 'body' && (
                <KeyboardStickyView offset={{ opened: insets.bottom }}>
                    <FormatToolbar bodyRef={bodyRef} activeFormats={activeFormats} />
                </KeyboardStickyView>
            )}
        </Screen>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    scrollView: { flex: 1 },
    content: { flexGrow: 1 },
    subject: {
        minHeight: sizes.button,
        paddingHorizontal: spacing.lg,
        borderBottomWidth: 1,
        borderBottomColor: colors.outlineVariant,
        fontFamily: fontFamilies.semibold,
    },
    body: { ...typography.body, minHeight: 120, padding: spacing.lg, color: colors.onSurface },
    remainingSpace: { flexGrow: 1 },
    extras: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
