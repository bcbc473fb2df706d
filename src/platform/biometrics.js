import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** The system prompt falls back to the device passcode, so a passcode alone counts as available. */
export function createBiometrics() {
    return {
        isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
        authenticate: async ({ promptMessage, cancelLabel }) =>
            (await authenticateAsync({ promptMessage, cancelLabel })).success,
    };
}
