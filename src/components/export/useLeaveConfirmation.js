import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '~/hooks/useConfirm';

/** Asks before the screen closes while `hasUnsavedExport`. If several callers ask, only the last one's dialog shows. */
export function useLeaveConfirmation(hasUnsavedExport) {
    const { t } = useTranslation('export');
    const navigation = useNavigation();
    const confirm = useConfirm();

    usePreventRemove(hasUnsavedExport, async ({ data }) => {
        if (await confirm(t('leaveUnsaved', { returnObjects: true }))) {
            navigation.dispatch(data.action);
        }
    });
}
