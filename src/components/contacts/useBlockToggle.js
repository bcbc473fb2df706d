import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useSnackbar } from '~/hooks/useSnackbar';
import { blockAddress, unblockAddress } from '~/store/actions/contacts';

/** Returns `toggleBlock(person)`, which blocks or unblocks at once and offers Undo. */
export function useBlockToggle() {
    const { t } = useTranslation('contacts');
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();

    async function toggleBlock({ address, displayName, isBlocked }) {
        const [applyChange, revertChange] = isBlocked ? [unblockAddress, blockAddress] : [blockAddress, unblockAddress];
        await dispatch(applyChange(address));
        showSnackbar({
            message: t(isBlocked ? 'blocked.unblockedNotice' : 'blocked.blockedNotice', { name: displayName }),
            onUndo: () => dispatch(revertChange(address)),
        });
    }

    return useAsyncAction(toggleBlock, { showsSnackbar: true }).run;
}
