import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getErrorText } from '~/global/i18n/errorText';
import { isPurgedFolder } from '~/global/mail/folders';
import { useConfirm } from '~/hooks/useConfirm';
import { useSnackbar } from '~/hooks/useSnackbar';
import { assignMailFields, deleteMailPermanently, emptyFolder, getMailFolders, updateMail } from '~/store/actions/mail';

function createMailActions({ t, dispatch, confirm, showSnackbar }) {
    function showFailure(error) {
        showSnackbar({ message: getErrorText(error, 'mail') });
        return false;
    }

    async function updateWithUndo(mailIds, changes, message) {
        const undoAssignments = await dispatch(updateMail(mailIds, changes));
        showSnackbar({ message, onUndo: () => dispatch(assignMailFields(undoAssignments)).catch(showFailure) });
        return true;
    }

    async function deleteAfterConfirmation(title, deletionThunk) {
        const isConfirmed = await confirm({
            title,
            message: t('deleteDialog.message'),
            confirmLabel: t('mailActions.deleteForever'),
        });
        if (isConfirmed) {
            await dispatch(deletionThunk);
            showSnackbar({ message: t('results.deleted') });
        }
        return isConfirmed;
    }

    function moveMail(mailIds, folder) {
        return updateWithUndo(mailIds, { folder }, t('results.moved', { folder: t(`folders.${folder}`) }));
    }

    async function removeMail(mailIds) {
        const folders = await dispatch(getMailFolders(mailIds));
        return folders.every(isPurgedFolder)
            ? deleteAfterConfirmation(t('deleteDialog.title', { count: mailIds.length }), deleteMailPermanently(mailIds))
            : moveMail(mailIds, 'trash');
    }

    return {
        moveTo: (mailIds, folder) => moveMail(mailIds, folder).catch(showFailure),
        remove: mailIds => removeMail(mailIds).catch(showFailure),
        setRead: (mailIds, read) =>
            updateWithUndo(mailIds, { read }, t(read ? 'results.markedRead' : 'results.markedUnread')).catch(showFailure),
        setStarred: (mailIds, starred) =>
            updateWithUndo(mailIds, { starred }, t(starred ? 'results.starred' : 'results.unstarred')).catch(showFailure),
        emptyFolder: folder =>
            deleteAfterConfirmation(t('purge.title', { folder: t(`folders.${folder}`) }), emptyFolder(folder)).catch(
                showFailure,
            ),
    };
}

/** Each action reports its result in a snackbar, with Undo if it is reversible, and resolves to whether it took place. */
export function useMailActions() {
    const { t } = useTranslation('mail');
    const dispatch = useDispatch();
    const confirm = useConfirm();
    const showSnackbar = useSnackbar();

    return useMemo(() => createMailActions({ t, dispatch, confirm, showSnackbar }), [t, dispatch, confirm, showSnackbar]);
}
