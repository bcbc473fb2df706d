import { countUnreadMail, listThreads } from '~/global/mail/mailList';
import { getThread } from '~/global/mail/messages';
import { searchMail } from '~/global/mail/search';
import { MAIL_TOPIC } from '~/global/mail/storage';
import { KEY_PIN_TOPIC } from '~/global/trust/keyPins';

import { defineSessionQuery, localQueries } from './baseQueries';

const TOPICS = [MAIL_TOPIC, KEY_PIN_TOPIC];

export const mailQueries = localQueries.injectEndpoints({
    endpoints: build => ({
        listThreads: build.query(defineSessionQuery(listThreads, TOPICS)),
        countUnreadMail: build.query(defineSessionQuery(countUnreadMail, [MAIL_TOPIC])),
        searchMail: build.query(defineSessionQuery(searchMail, TOPICS)),
        getThread: build.query(defineSessionQuery(getThread, TOPICS)),
    }),
});

export const { useListThreadsQuery, useCountUnreadMailQuery, useSearchMailQuery, useGetThreadQuery } = mailQueries;
