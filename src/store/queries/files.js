import { getLocalFileUsage, hasLocalFile, LOCAL_FILES_TOPIC } from '~/global/files/localFiles';
import { readThumbnail } from '~/global/files/thumbnails';
import { getTransfer, getTransferTopic } from '~/global/files/transfers';

import { defineSessionQuery, localQueries } from './baseQueries';

export const { useGetTransferQuery, useHasLocalFileQuery, useGetLocalFileUsageQuery, useReadThumbnailQuery } =
    localQueries.injectEndpoints({
        endpoints: build => ({
            getTransfer: build.query(defineSessionQuery(getTransfer, storageKey => [getTransferTopic(storageKey)])),
            hasLocalFile: build.query(defineSessionQuery(hasLocalFile, [LOCAL_FILES_TOPIC])),
            getLocalFileUsage: build.query(defineSessionQuery(getLocalFileUsage, [LOCAL_FILES_TOPIC])),
            readThumbnail: build.query(defineSessionQuery(readThumbnail)),
        }),
    });
