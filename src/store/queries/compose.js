import { findReplyDraftId, listDraftRows, searchDraftRows } from '~/global/compose/draftRows';
import { countDrafts, DRAFT_TOPIC } from '~/global/compose/drafts';
import { getDisplayedOutbox } from '~/global/compose/outboxItems';
import { findUnknownAddresses, suggestRecipients } from '~/global/compose/recipientLookup';
import { CONTACT_TOPIC } from '~/global/contacts/addressList';

import { defineSessionQuery, localQueries, serverQueries } from './baseQueries';

const DRAFT_TOPICS = [DRAFT_TOPIC, 'outbox'];
const DRAFT_ROW_TOPICS = [...DRAFT_TOPICS, CONTACT_TOPIC];

export const {
    useListDraftsQuery,
    useSearchDraftsQuery,
    useFindReplyDraftIdQuery,
    useGetDraftCountQuery,
    useGetOutboxQuery,
    useSuggestRecipientsQuery,
} = localQueries.injectEndpoints({
    endpoints: build => ({
        listDrafts: build.query(defineSessionQuery(listDraftRows, DRAFT_ROW_TOPICS)),
        searchDrafts: build.query(defineSessionQuery(searchDraftRows, DRAFT_ROW_TOPICS)),
        findReplyDraftId: build.query(defineSessionQuery(findReplyDraftId, DRAFT_TOPICS)),
        getDraftCount: build.query(defineSessionQuery(countDrafts, DRAFT_TOPICS)),
        getOutbox: build.query(defineSessionQuery(getDisplayedOutbox, ['outbox', CONTACT_TOPIC])),
        suggestRecipients: build.query(defineSessionQuery(suggestRecipients)),
    }),
});

export const { useFindUnknownAddressesQuery } = serverQueries.injectEndpoints({
    endpoints: build => ({
        findUnknownAddresses: build.query(defineSessionQuery(findUnknownAddresses)),
    }),
});
