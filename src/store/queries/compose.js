import { listDraftRows, searchDraftRows } from '~/global/compose/draftRows';
import { countDrafts, DRAFT_TOPIC } from '~/global/compose/drafts';
import { getOutboxItems } from '~/global/compose/outboxItems';
import { findUnknownAddresses, suggestRecipients } from '~/global/compose/recipientLookup';

import { defineSessionQuery, localQueries, serverQueries } from './baseQueries';

export const {
    useListDraftsQuery,
    useSearchDraftsQuery,
    useGetDraftCountQuery,
    useGetOutboxQuery,
    useSuggestRecipientsQuery,
} = localQueries.injectEndpoints({
    endpoints: build => ({
        listDrafts: build.query(defineSessionQuery(listDraftRows, [DRAFT_TOPIC, 'outbox'])),
        searchDrafts: build.query(defineSessionQuery(searchDraftRows, [DRAFT_TOPIC, 'outbox'])),
        getDraftCount: build.query(defineSessionQuery(countDrafts, [DRAFT_TOPIC, 'outbox'])),
        getOutbox: build.query(defineSessionQuery(getOutboxItems, ['outbox'])),
        suggestRecipients: build.query(defineSessionQuery(suggestRecipients)),
    }),
});

export const { useFindUnknownAddressesQuery } = serverQueries.injectEndpoints({
    endpoints: build => ({
        findUnknownAddresses: build.query(defineSessionQuery(findUnknownAddresses)),
    }),
});
