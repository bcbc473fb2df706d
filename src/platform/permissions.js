/** Maps an Expo permission response to `granted`, `undetermined` (the system can still prompt) or `denied`. */
export function getPermissionState({ granted, canAskAgain }) {
    if (granted) {
        return 'granted';
    }
    return canAskAgain ? 'undetermined' : 'denied';
}
