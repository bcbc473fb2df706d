import { useEffect } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useHideSnackbar, useSnackbar } from '~/hooks/useSnackbar';

import { getDeletionDialog } from './useDraftDeletion';

const RETRY_SNACKBAR_DURATION_MS = 60000;

/** Saves the draft when the screen closes, and offers to discard it. After a failed save, closing needs a confirmation. */
export function useSaveOnLeave(editor, saveStatus) {
    const { t } = useTranslation('compose');
    const navigation = useNavigation();
    const confirm = useConfirm();
    const showSnackbar = useSnackbar();
    const hideSnackbar = useHideSnackbar();
    const hasSaveFailed = saveStatus === 'failed';

    async function discardAfterConfirmation() {
        if (await confirm(getDeletionDialog(t, 1))) {
            await editor.discard();
        }
    }
    const { run: discardDraft } = useAsyncAction(discardAfterConfirmation, { area: 'compose', showsSnackbar: true });

    // The Discard action from the previous closing of this draft must not stay above its editor.
    useEffect(() => {
        if (editor.getState().saveStatus === 'saved') {
            hideSnackbar();
        }
    }, [editor, hideSnackbar]);

    useEffect(() => {
        async function saveDraft() {
            try {
                if (await editor.save()) {
                    showSnackbar({ message: t('savedToDrafts'), actionLabel: t('actions.discard'), onAction: discardDraft });
                }
            } catch {
                showSnackbar({
                    message: t('errors.draft_not_saved'),
                    durationMs: RETRY_SNACKBAR_DURATION_MS,
                    actionLabel: t('actions.retry'),
                    onAction: saveDraft,
                });
            }
        }
        return hasSaveFailed ? undefined : navigation.addListener('beforeRemove', saveDraft);
    }, [discardDraft, editor, hasSaveFailed, navigation, showSnackbar, t]);

    usePreventRemove(hasSaveFailed, async ({ data }) => {
        const isConfirmed = await confirm({
            title: t('leaveUnsaved.title'),
            message: t('leaveUnsaved.message'),
            confirmLabel: t('leaveUnsaved.confirm'),
            cancelLabel: t('keepEditing'),
        });
        if (isConfirmed) {
            navigation.dispatch(data.action);
        }
    });
}
