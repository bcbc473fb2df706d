import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { discardOutboxItem, retryOutboxItem, withdrawMail } from '~/store/actions/compose';

const ACTION_OPTIONS = { area: 'compose', showsSnackbar: true };

/** Returns the `useAsyncAction`s `editing`, `retrying` and `discarding` for an outbox item. */
export function useOutboxActions(item) {
    const { t } = useTranslation('compose');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const confirm = useConfirm();
    // A request without a response can have reached the server.
    const isOutcomeUnknown = item.wasAttempted && !item.error;

    async function editMail() {
        const dialog = {
            title: t('outbox.editDialog.title'),
            message: t('outbox.editDialog.message'),
            confirmLabel: t('outbox.editDialog.confirm'),
        };
        if (!isOutcomeUnknown || (await confirm({ ...dialog, isDestructive: false }))) {
            navigation.navigate('Compose', { draftId: await dispatch(withdrawMail(item.id)) });
        }
    }

    async function discardItem() {
        const message = t(isOutcomeUnknown ? 'outbox.discardDialog.attempted' : 'outbox.discardDialog.message');
        const dialog = { title: t('outbox.discardDialog.title'), message, confirmLabel: t('actions.discard') };
        if (item.state === 'partlyDelivered' || (await confirm(dialog))) {
            await dispatch(discardOutboxItem(item));
        }
    }

    return {
        editing: useAsyncAction(editMail, ACTION_OPTIONS),
        retrying: useAsyncAction(() => dispatch(retryOutboxItem(item.id)), ACTION_OPTIONS),
        discarding: useAsyncAction(discardItem, ACTION_OPTIONS),
    };
}
