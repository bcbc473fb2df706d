import { requestOutboxHandlers } from '~/global/conversations/requests';

export const groupsFeature = {
    outboxHandlers: requestOutboxHandlers,
};
