import { useTranslation } from 'react-i18next';

import { useBlockToggle } from '~/components/contacts/useBlockToggle';
import { useGetPersonQuery } from '~/store/queries/contacts';

/** Returns the ActionSheet entry that blocks or unblocks `address`, or null for an empty or the user's own address. */
export function useBlockSenderAction(address) {
    const { t } = useTranslation('message');
    const toggleBlock = useBlockToggle();
    const { currentData: sender } = useGetPersonQuery(address, { skip: !address });

    if (!sender || sender.isSelf) {
        return null;
    }
    const appearance = sender.isBlocked
        ? { icon: 'account-check-outline', label: t('block.undoAction') }
        : { icon: 'account-cancel-outline', label: t('block.action'), description: t('block.description') };
    return { ...appearance, onPress: () => toggleBlock(sender) };
}
