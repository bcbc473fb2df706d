import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useConfirm } from '~/hooks/useConfirm';

/** Returns a function that dispatches `createThunk(fields)`, and offers to keep an account that awaits deletion. */
export function useDispatchSignIn() {
    const { t } = useTranslation('auth');
    const dispatch = useDispatch();
    const confirm = useConfirm();

    return async function dispatchSignIn(createThunk, fields) {
        try {
            await dispatch(createThunk(fields));
        } catch (error) {
            if (error.code !== 'account_deletion_pending') {
                throw error;
            }
            const isConfirmed = await confirm({
                title: t('pendingDeletion.title'),
                message: t('pendingDeletion.message'),
                confirmLabel: t('pendingDeletion.keep'),
                cancelLabel: t('pendingDeletion.decline'),
                isDestructive: false,
            });
            if (isConfirmed) {
                await dispatch(createThunk({ ...fields, cancelDeletion: true }));
            }
        }
    };
}
