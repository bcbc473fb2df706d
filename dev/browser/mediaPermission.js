export function stopTracks(stream) {
    stream.getTracks().forEach(track => track.stop());
}

/** `name` is a Permissions API name, and `constraints` is the `getUserMedia` argument that prompts for it. */
export function createMediaPermission(name, constraints) {
    async function getPermission() {
        const { state } = await navigator.permissions.query({ name });
        return state === 'prompt' ? 'undetermined' : state;
    }

    async function requestPermission() {
        try {
            stopTracks(await navigator.mediaDevices.getUserMedia(constraints));
            return 'granted';
        } catch {
            return 'denied';
        }
    }

    return { getPermission, requestPermission };
}
