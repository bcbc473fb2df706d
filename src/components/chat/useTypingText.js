import { useTranslation } from 'react-i18next';

import { formatNames } from '~/components/groups/conversationText';
import { useGetTypingMembersQuery } from '~/store/queries/chat';

/** Returns the typing indicator's text, or null while no one is typing. */
export function useTypingText({ id, type }) {
    const { t } = useTranslation('chat');
    const { currentData: members } = useGetTypingMembersQuery(id);

    return members?.length ? t(`typing.${type}`, { count: members.length, names: formatNames(t, members) }) : null;
}
