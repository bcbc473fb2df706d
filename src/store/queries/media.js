import { getDownloadTopic, getMediaStatus } from '~/global/media/downloads';
import { CHAT_TIMER_TOPIC, getChatTimer } from '~/global/media/timers';
import { getMessageTransfer, listTransferTopics } from '~/global/media/transferProgress';

import { defineSessionQuery, localQueries } from './baseQueries';

export const { useGetChatTimerQuery, useGetMediaStatusQuery, useGetMessageTransferQuery } = localQueries.injectEndpoints({
    endpoints: build => ({
        getChatTimer: build.query(defineSessionQuery(getChatTimer, [CHAT_TIMER_TOPIC])),
        getMediaStatus: build.query(defineSessionQuery(getMediaStatus, messageId => [getDownloadTopic(messageId)])),
        getMessageTransfer: build.query(defineSessionQuery(getMessageTransfer, listTransferTopics)),
    }),
});
