import { useTranslation } from 'react-i18next';

import { formatTimeLeft } from '~/global/i18n/formatters';
import { useConfirm } from '~/hooks/useConfirm';

/** Returns a function that runs `signIn(cancelDeletion)`, and repeats it with `true` if the user keeps an account that is being deleted. */
export function usePendingDeletionPrompt() {
    const { t } = useTranslation('billing');
    const confirm = useConfirm();

    return async function signInOrKeepAccount(signIn) {
        try {
            return await signIn(false);
        } catch (error) {
            if (error.code !== 'account_deletion_pending') {
                throw error;
            }
            const keepsAccount = await confirm({
                title: t('pendingDeletion.title'),
                message: t('pendingDeletion.message', { timeLeft: formatTimeLeft(error.details.purgeAt) }),
                confirmLabel: t('pendingDeletion.keep'),
                cancelLabel: t('pendingDeletion.proceed'),
                isDestructive: false,
            });
            if (!keepsAccount) {
                throw error;
            }
            return signIn(true);
        }
    };
}
