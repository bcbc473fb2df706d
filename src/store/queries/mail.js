import { PERSON_TOPICS } from '~/global/contacts/people';
import { countUnreadMail, listThreads, listThreadStates } from '~/global/mail/mailList';
import { getThread } from '~/global/mail/messages';
import { listSearchResultStates, searchMail } from '~/global/mail/search';
import { MAIL_TOPIC } from '~/global/mail/storage';

import { defineSessionQuery, localQueries } from './baseQueries';

const TOPICS = [MAIL_TOPIC, ...PERSON_TOPICS];

/** `list` is a folder (`{folder, aliasId}`) or a search (`{searchText, filter}`). */
function listRowStates(session, list) {
    return list.folder ? listThreadStates(session, list) : listSearchResultStates(session, list);
}

export const mailQueries = localQueries.injectEndpoints({
    endpoints: build => ({
        listThreads: build.query(defineSessionQuery(listThreads, TOPICS)),
        countUnreadMail: build.query(defineSessionQuery(countUnreadMail, [MAIL_TOPIC])),
        searchMail: build.query(defineSessionQuery(searchMail, TOPICS)),
        listRowStates: build.query(defineSessionQuery(listRowStates, [MAIL_TOPIC])),
        getThread: build.query(defineSessionQuery(getThread, TOPICS)),
    }),
});

export const {
    useListThreadsQuery,
    useCountUnreadMailQuery,
    useSearchMailQuery,
    useLazyListRowStatesQuery,
    useGetThreadQuery,
} = mailQueries;
