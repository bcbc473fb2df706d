import { useEffect, useRef, useSyncExternalStore } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { reportBackgroundError } from '~/global/logger';
import { useServices } from '~/hooks/useServices';
import { updateMail } from '~/store/actions/mail';

/** Marks each of `messages` as read when it is first on screen. It acts once, so a later "Mark as unread" holds. */
export function useMarkAsRead(messages) {
    const dispatch = useDispatch();
    const { appState } = useServices();
    const isFocused = useIsFocused();
    const isForeground = useSyncExternalStore(appState.subscribe, appState.isForeground);
    const seenIdsRef = useRef(new Set());

    useEffect(() => {
        if (!isFocused || !isForeground) {
            return;
        }
        const unreadIds = messages
            .filter(({ id, isRead }) => !isRead && !seenIdsRef.current.has(id))
            .flatMap(({ copyIds }) => copyIds);
        seenIdsRef.current = new Set(messages.map(({ id }) => id));
        if (unreadIds.length > 0) {
            dispatch(updateMail(unreadIds, { read: true })).catch(reportBackgroundError);
        }
    }, [messages, isFocused, isForeground, dispatch]);
}
