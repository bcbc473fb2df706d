import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { eraseDeviceData } from '~/store/actions/session';

/** Returns an async action that, after a confirmation, erases the data of an account without an open session. */
export function useEraseDeviceData() {
    const { t } = useTranslation('auth');
    const dispatch = useDispatch();
    const confirm = useConfirm();

    return useAsyncAction(
        async () => {
            if (await confirm({ title: t('erase.title'), message: t('erase.message'), confirmLabel: t('erase.confirm') })) {
                await dispatch(eraseDeviceData());
            }
        },
        { showsSnackbar: true },
    );
}
