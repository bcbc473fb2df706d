import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useEraseDeviceData } from '~/components/auth/useEraseDeviceData';
import Button from '~/components/Button';
import ErrorState from '~/components/ErrorState';
import Screen from '~/components/Screen';
import { restoreSession } from '~/store/actions/session';
import { sessionLoading } from '~/store/reducers/session';

/** Shown when the secure store or the database cannot be read. The keys may still exist, so nothing is erased unasked. */
export default function StorageErrorScreen() {
    const { t } = useTranslation('auth');
    const dispatch = useDispatch();
    const erasure = useEraseDeviceData();

    function retryRestore() {
        dispatch(sessionLoading());
        dispatch(restoreSession());
    }

    return (
        <Screen>
            <ErrorState
                icon="cellphone-key"
                tone="warning"
                title={t('storageError.title')}
                message={t('storageError.message')}
                onRetry={retryRestore}
            >
                <Button variant="dangerText" label={t('storageError.erase')} onPress={erasure.run} />
            </ErrorState>
        </Screen>
    );
}
