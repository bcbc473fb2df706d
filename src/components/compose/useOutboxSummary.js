import { useTranslation } from 'react-i18next';

import { getMessageSummary } from '~/components/chat/messageSummary';
import { getConversationTitle } from '~/components/groups/conversationText';
import { formatRecipientNames } from '~/global/compose/recipients';
import { useGetChatLockStateQuery, useGetChatMessageQuery } from '~/store/queries/chat';
import { useGetConversationQuery } from '~/store/queries/groups';

/**
 * Returns the `title` of an outbox item and its `recipientNames` or null. The Outbox is outside the biometric lock, so with
 * the lock on it shows neither the text nor the recipient of a chat message.
 */
export function useOutboxSummary({ id, kind, mail, conversationId }) {
    const { t } = useTranslation('compose');
    const { data: lockState } = useGetChatLockStateQuery();
    const queryOptions = { skip: !conversationId || lockState !== 'off' };
    const { currentData: conversation } = useGetConversationQuery(conversationId, queryOptions);
    const { currentData: chatMessage } = useGetChatMessageQuery(id, queryOptions);

    if (mail) {
        return { title: mail.subject || t('mail:row.noSubject'), recipientNames: formatRecipientNames(mail.recipients) };
    }
    return {
        title: chatMessage ? getMessageSummary(t, chatMessage).text : t([`outbox.kinds.${kind}`, 'outbox.kinds.other']),
        recipientNames: conversation ? getConversationTitle(t, conversation) : null,
    };
}
