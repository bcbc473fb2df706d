import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { selectSessionStatus } from '~/store/reducers/session';

/** Calls `onSessionEnd` when the user is no longer signed in, for whatever reason. */
export function useSessionEnd(onSessionEnd) {
    const isSignedIn = useSelector(selectSessionStatus) === 'signedIn';
    const handleSessionEnd = useEffectEvent(onSessionEnd);

    useEffect(() => (isSignedIn ? () => handleSessionEnd() : undefined), [isSignedIn]);
}
