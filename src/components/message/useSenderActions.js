import { useTranslation } from 'react-i18next';

import { useAliasActions } from '~/components/aliases/useAliasActions';
import { useBlockToggle } from '~/components/contacts/useBlockToggle';
import { useGetAliasesQuery } from '~/store/queries/aliases';
import { useGetPersonQuery } from '~/store/queries/contacts';

/** Returns the ActionSheet entries that stop further mail like `message`: blocking its sender and disabling its alias. */
export function useSenderActions(message) {
    const { t } = useTranslation('message');
    const toggleBlock = useBlockToggle();
    const aliasActions = useAliasActions();
    const address = message.from.address.toLowerCase();
    const { currentData: sender } = useGetPersonQuery(address, { skip: !address });
    const { data: aliases } = useGetAliasesQuery();
    const alias = aliases?.find(({ id }) => id === message.aliasId);

    if (message.isOutgoing) {
        return [];
    }
    const blockEntry = sender?.isBlocked
        ? { icon: 'account-check-outline', label: t('block.undoAction') }
        : { icon: 'account-cancel-outline', label: t('block.action'), description: t('block.description') };

    return [
        sender && !sender.isSelf && { ...blockEntry, onPress: () => toggleBlock(sender) },
        alias?.state === 'active' && {
            icon: 'shield-off-outline',
            label: t('commands.disableAlias'),
            description: alias.address,
            onPress: () => aliasActions.setActive(alias, false),
        },
    ];
}
