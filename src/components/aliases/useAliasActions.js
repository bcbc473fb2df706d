import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { formatWrappingAddress } from '~/components/contacts/addressText';
import { getErrorText } from '~/global/i18n/errorText';
import { useConfirm } from '~/hooks/useConfirm';
import { useSnackbar } from '~/hooks/useSnackbar';
import { deleteAlias, restoreAliasState, setAliasActive, setAliasAutoDisable } from '~/store/actions/aliases';

function createAliasActions({ t, dispatch, confirm, showSnackbar }) {
    function showFailure(error) {
        showSnackbar({ message: getErrorText(error, 'aliases') });
    }

    async function setActiveWithUndo(alias, isActive) {
        await dispatch(setAliasActive(alias.id, isActive));
        showSnackbar({
            message: isActive ? t('results.enabled') : t('results.disabled'),
            onUndo: () => dispatch(restoreAliasState(alias)).catch(showFailure),
        });
    }

    async function deleteAfterConfirmation(alias) {
        const isConfirmed = await confirm({
            title: t('deleteDialog.title'),
            message: t('deleteDialog.message', { address: formatWrappingAddress(alias.address) }),
            confirmLabel: t('actions.delete'),
        });
        if (isConfirmed) {
            await dispatch(deleteAlias(alias.id));
            showSnackbar({ message: t('results.deleted') });
        }
    }

    return {
        setActive: (alias, isActive) => setActiveWithUndo(alias, isActive).catch(showFailure),
        setAutoDisable: (alias, autoDisable) => dispatch(setAliasAutoDisable(alias.id, autoDisable)).catch(showFailure),
        deleteAlias: alias => deleteAfterConfirmation(alias).catch(showFailure),
    };
}

/** Edits to an alias, each with its confirmation, snackbar and error report. */
export function useAliasActions() {
    const { t } = useTranslation('aliases');
    const dispatch = useDispatch();
    const confirm = useConfirm();
    const showSnackbar = useSnackbar();

    return useMemo(() => createAliasActions({ t, dispatch, confirm, showSnackbar }), [t, dispatch, confirm, showSnackbar]);
}
