import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { deleteSavedDraft } from '~/store/actions/compose';

export function getDeletionDialog(t, draftCount) {
    return {
        title: t('compose:drafts.deleteTitle', { count: draftCount }),
        message: t('compose:drafts.deleteMessage', { count: draftCount }),
        confirmLabel: t('actions.delete'),
    };
}

/** Returns the `useAsyncAction` that deletes the drafts `draftIds` after a confirmation. */
export function useDraftDeletion(draftIds, { onDeleted } = {}) {
    const { t } = useTranslation('compose');
    const dispatch = useDispatch();
    const confirm = useConfirm();

    async function deleteDrafts() {
        if (await confirm(getDeletionDialog(t, draftIds.length))) {
            await Promise.all(draftIds.map(draftId => dispatch(deleteSavedDraft(draftId))));
            onDeleted?.();
        }
    }

    return useAsyncAction(deleteDrafts, { area: 'compose', showsSnackbar: true });
}
