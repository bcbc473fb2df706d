import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getOutboxCount, signOut } from '~/store/actions/session';

import { useAsyncAction } from './useAsyncAction';
import { useConfirm } from './useConfirm';

/** Signs out after a confirmation, which warns about unsent outbox entries. */
export function useSignOut() {
    const { t } = useTranslation('auth');
    const dispatch = useDispatch();
    const confirm = useConfirm();
    const signOutAction = useAsyncAction(() => dispatch(signOut()), { showsSnackbar: true });

    async function confirmSignOut() {
        const count = dispatch(getOutboxCount());
        const isConfirmed = await confirm({
            title: t('signOut.title'),
            message: count > 0 ? t('signOut.unsentMessage', { count }) : t('signOut.message'),
            confirmLabel: t(count > 0 ? 'signOut.confirmUnsent' : 'signOut.action'),
        });
        if (isConfirmed) {
            await signOutAction.run();
        }
    }

    return { confirmSignOut, isBusy: signOutAction.isBusy };
}
