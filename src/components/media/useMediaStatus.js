import { skipToken } from '@reduxjs/toolkit/query/react';
import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { formatTimeLeft } from '~/global/i18n/formatters';
import { useNow } from '~/hooks/useNow';
import { useGetMediaStatusQuery } from '~/store/queries/media';

/** Describes where the files of `message` are. `isExpired` and `needsDownload` refer to those that the device lacks. */
export function useMediaStatus(message) {
    const { t } = useTranslation('media');
    const now = useNow(millisecondsInMinute);
    const { currentData: status } = useGetMediaStatusQuery(message.files.length > 0 ? message.id : skipToken);
    const isIncomplete = status?.isComplete === false;
    const needsDownload = isIncomplete && now < status.availableUntil;
    const isExpired = isIncomplete && !needsDownload;
    const isLocal = reference => Boolean(status?.localKeys.includes(reference?.storageKey));

    return {
        needsDownload,
        isDownloading: Boolean(status?.isDownloading),
        isQueued: needsDownload && status.isQueued,
        isExpired,
        isUnavailable: isExpired && !message.files.some(isLocal),
        isLocal,
        timeLeftText: needsDownload ? t('timeLeft', { time: formatTimeLeft(status.availableUntil, now) }) : null,
    };
}
