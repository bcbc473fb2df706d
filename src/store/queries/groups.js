import { getConversation } from '~/global/conversations/conversations';
import { CONVERSATION_TOPICS } from '~/global/conversations/topics';
import { previewInvite } from '~/global/groups/invites';

import { defineSessionQuery, localQueries, serverQueries } from './baseQueries';

export const { useGetConversationQuery } = localQueries.injectEndpoints({
    endpoints: build => ({
        getConversation: build.query(defineSessionQuery(getConversation, CONVERSATION_TOPICS)),
    }),
});

export const { usePreviewInviteQuery } = serverQueries.injectEndpoints({
    endpoints: build => ({
        previewInvite: build.query(defineSessionQuery(previewInvite)),
    }),
});
