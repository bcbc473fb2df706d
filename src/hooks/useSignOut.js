import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getOutboxCount, signOut } from '~/store/actions/session';

import { useAsyncAction } from './useAsyncAction';
import { useConfirm } from './useConfirm';

/** Returns an async action that signs out after a confirmation, which warns about unsent outbox entries. */
export function useSignOut() {
    const { t } = useTranslation('auth');
    const dispatch = useDispatch();
    const confirm = useConfirm();

    return useAsyncAction(
        async () => {
            const count = await dispatch(getOutboxCount());
            const isConfirmed = await confirm({
                title: t('signOut.title'),
                message: count > 0 ? t('signOut.unsentMessage', { count }) : t('signOut.message'),
                confirmLabel: t(count > 0 ? 'signOut.confirmUnsent' : 'signOut.action'),
            });
            if (isConfirmed) {
                await dispatch(signOut());
            }
        },
        { showsSnackbar: true },
    );
}
