import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes VoiceOver read `text` whenever it is set. `aria-live` does this only on Android. */
export function useAnnouncement(text) {
    useEffect(() => {
        if (text && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
        }
    }, [text]);
}
