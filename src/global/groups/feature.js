import { requestOutboxHandlers } from '~/global/conversations/requests';
import { applyConversationChange } from '~/global/conversations/syncHandler';

export const groupsFeature = {
    syncHandlers: { conversation: applyConversationChange },
    outboxHandlers: requestOutboxHandlers,
};
