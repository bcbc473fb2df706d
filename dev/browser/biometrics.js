/** A confirmation dialog replaces the system prompt: OK succeeds and Cancel fails. */
export function createBiometrics() {
    return {
        isAvailable: async () => true,
        authenticate: async ({ promptMessage }) => window.confirm(promptMessage),
    };
}
