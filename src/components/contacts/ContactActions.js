import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDirectChatStart } from '~/components/groups/useDirectChatStart';
import { canChatWith } from '~/global/chat/candidates';
import { formatMailto } from '~/global/compose/mailto';
import { useCopyText } from '~/hooks/useCopyText';

import ActionTiles from './ActionTiles';

export default function ContactActions({ person }) {
    const { address } = person;
    const { t } = useTranslation('contacts');
    const navigation = useNavigation();
    const copyText = useCopyText();
    const chatStart = useDirectChatStart();
    const actions = [
        canChatWith(person) && {
            icon: 'message-outline',
            label: t('details.chat'),
            isBusy: chatStart.isBusy,
            onPress: () => chatStart.run(address),
        },
        {
            icon: 'email-outline',
            label: t('details.mail'),
            onPress: () => navigation.navigate('Compose', { mailto: formatMailto(address) }),
        },
        { icon: 'content-copy', label: t('actions.copy'), onPress: () => copyText(address, t('drawer.addressCopied')) },
    ];

    return <ActionTiles actions={actions} />;
}
