function createListenerSet() {
    const listeners = new Set();
    return {
        emit: value => [...listeners].forEach(listener => listener(value)),
        subscribe(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
    };
}

export function createNetworkMonitor() {
    const listeners = createListenerSet();
    let isOnline = true;
    return {
        subscribe(listener) {
            listener(isOnline);
            return listeners.subscribe(listener);
        },
        setOnline(nextIsOnline) {
            isOnline = nextIsOnline;
            listeners.emit(isOnline);
        },
    };
}

export function createAppState() {
    const listeners = createListenerSet();
    let state = 'active';
    return {
        isForeground: () => state === 'active',
        subscribe: listeners.subscribe,
        setState(nextState) {
            state = nextState;
            listeners.emit(state);
        },
    };
}

export function createLinking() {
    const listeners = createListenerSet();
    const openedUrls = [];
    let initialUrl = null;
    return {
        openedUrls,
        async openUrl(url) {
            openedUrls.push(url);
        },
        async openSettings() {
            openedUrls.push('app-settings:');
        },
        getInitialUrl: async () => initialUrl,
        subscribe: listeners.subscribe,
        receiveUrl: listeners.emit,
        setInitialUrl(url) {
            initialUrl = url;
        },
    };
}

export function createClipboard() {
    let content = '';
    return {
        getString: async () => content,
        async setString(text) {
            content = text;
        },
    };
}
