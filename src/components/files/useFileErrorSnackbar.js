import { useTranslation } from 'react-i18next';

import { getErrorText } from '~/global/i18n/errorText';
import { useServices } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';

/** Returns a function that reports a failed file operation. A cancellation is not reported. */
export function useFileErrorSnackbar() {
    const { t } = useTranslation('files');
    const { linking } = useServices();
    const showSnackbar = useSnackbar();

    return error => {
        const message = getErrorText(error, 'files');
        if (error.code === 'camera_denied') {
            showSnackbar({ message, actionLabel: t('actions.openSettings'), onAction: linking.openSettings });
        } else if (error.code !== 'transfer_cancelled') {
            showSnackbar({ message });
        }
    };
}
