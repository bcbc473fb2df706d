import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { deleteSavedDraft } from '~/store/actions/compose';

/** Returns the `useAsyncAction` that deletes the drafts `draftIds` after a confirmation. */
export function useDraftDeletion(draftIds) {
    const { t } = useTranslation('compose');
    const dispatch = useDispatch();
    const confirm = useConfirm();

    async function deleteDrafts() {
        const isConfirmed = await confirm({
            title: t('drafts.deleteTitle', { count: draftIds.length }),
            message: t('drafts.deleteMessage', { count: draftIds.length }),
            confirmLabel: t('actions.delete'),
        });
        if (isConfirmed) {
            await Promise.all(draftIds.map(draftId => dispatch(deleteSavedDraft(draftId))));
        }
    }

    return useAsyncAction(deleteDrafts, { area: 'compose', showsSnackbar: true });
}
