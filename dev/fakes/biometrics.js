export function createBiometrics() {
    let isAvailable = true;
    let isSuccessful = true;

    return {
        isAvailable: async () => isAvailable,
        authenticate: async () => isAvailable && isSuccessful,
        setAvailable(nextIsAvailable) {
            isAvailable = nextIsAvailable;
        },
        setResult(nextIsSuccessful) {
            isSuccessful = nextIsSuccessful;
        },
    };
}
