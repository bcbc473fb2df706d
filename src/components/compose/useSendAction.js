import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { formatWrappingAddress } from '~/components/contacts/addressText';
import { UNDO_SEND_DELAY_MS } from '~/global/compose/draftEditor';
import { listRecipients } from '~/global/compose/recipients';
import { AppError } from '~/global/errors';
import { goBackIfFocused } from '~/global/focusedNavigation';
import { getErrorText } from '~/global/i18n/errorText';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useSnackbar } from '~/hooks/useSnackbar';
import { undoSend } from '~/store/actions/compose';
import { useGetConnectionStatusQuery } from '~/store/queries/account';
import { selectAddress } from '~/store/reducers/session';

/**
 * Returns the `useAsyncAction` that checks the draft, queues it, closes the screen and offers Undo. A draft without a
 * recipient is reported to `onMissingRecipient` instead of the action's `error`.
 */
export function useSendAction(editor, getRecipientStatus, onMissingRecipient) {
    const { t } = useTranslation('compose');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const showSnackbar = useSnackbar();
    const mainAddress = useSelector(selectAddress);
    const { data: connectionStatus } = useGetConnectionStatusQuery();

    function confirmWarnings({ mainAddressLeak, isEmpty, hasSubject }) {
        const labels = { confirmLabel: t('sendAnyway'), cancelLabel: t('keepEditing') };
        if (mainAddressLeak) {
            const message = t(`mainAddressLeak.${mainAddressLeak}`, { address: formatWrappingAddress(mainAddress) });
            return confirm({ ...labels, title: t('mainAddressLeak.title'), message });
        }
        if (hasSubject) {
            return true;
        }
        const texts = isEmpty
            ? { title: t('emptyMail.title'), message: t('emptyMail.message') }
            : { title: t('missingSubject.title'), message: t('missingSubject.message') };
        return confirm({ ...labels, ...texts, isDestructive: false });
    }

    async function reopenDraft(entryId) {
        try {
            navigation.navigate('Compose', { draftId: await dispatch(undoSend(entryId)) });
        } catch (error) {
            showSnackbar({ message: getErrorText(error, 'compose') });
        }
    }

    /** Uses only the lookups that have finished, so that Send never waits for the server. */
    function validateRecipientsExist() {
        const recipients = listRecipients(editor.getState().draft);
        const unknownRecipient = recipients.find(({ address }) => getRecipientStatus(address) === 'unknown');
        if (unknownRecipient) {
            throw new AppError('invalid_recipient', 'A recipient has no account', { address: unknownRecipient.address });
        }
    }

    async function sendDraft() {
        const warnings = await editor.checkDraft();
        validateRecipientsExist();
        if (!(await confirmWarnings(warnings))) {
            return;
        }
        const entryId = await editor.send();
        goBackIfFocused(navigation);
        showSnackbar({
            message: t(connectionStatus === 'connected' ? 'sendingSoon' : 'sendingLater'),
            durationMs: UNDO_SEND_DELAY_MS,
            onUndo: () => reopenDraft(entryId),
        });
    }

    function handleRefusal(error) {
        if (error.code !== 'no_recipients') {
            throw error;
        }
        onMissingRecipient();
    }

    return useAsyncAction(() => sendDraft().catch(handleRefusal), { area: 'compose' });
}
