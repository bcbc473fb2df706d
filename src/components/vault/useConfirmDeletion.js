import { useTranslation } from 'react-i18next';

import { useConfirm } from '~/hooks/useConfirm';

/** Returns a function that asks whether to delete a vault item of `type`. */
export function useConfirmDeletion() {
    const { t } = useTranslation('vault');
    const confirm = useConfirm();

    return type =>
        confirm({ title: t(`deletion.${type}`), message: t('deletion.message'), confirmLabel: t('actions.delete') });
}
