import { useTranslation } from 'react-i18next';

import { useAliasActions } from '~/components/aliases/useAliasActions';
import { formatWrappingAddress } from '~/components/contacts/addressText';
import { useBlockSenderAction } from '~/components/mail/useBlockSenderAction';
import { useGetAliasesQuery } from '~/store/queries/aliases';

/** Returns the ActionSheet entries that stop further mail like `message`: blocking its sender and disabling its alias. */
export function useSenderActions(message) {
    const { t } = useTranslation('message');
    const blockAction = useBlockSenderAction(message.from.address);
    const aliasActions = useAliasActions();
    const { data: aliases } = useGetAliasesQuery();
    const alias = aliases?.find(({ id }) => id === message.aliasId);

    if (message.isOutgoing) {
        return [];
    }
    return [
        blockAction,
        alias?.state === 'active' && {
            icon: 'shield-off-outline',
            label: t('commands.disableAlias'),
            description: formatWrappingAddress(alias.address),
            onPress: () => aliasActions.setActive(alias, false),
        },
    ];
}
