function subscribeToWindow(eventNames, listener) {
    eventNames.forEach(eventName => window.addEventListener(eventName, listener));
    return () => eventNames.forEach(eventName => window.removeEventListener(eventName, listener));
}

export const networkMonitor = {
    subscribe(listener) {
        listener(navigator.onLine);
        return subscribeToWindow(['online', 'offline'], () => listener(navigator.onLine));
    },
};

export const clipboard = {
    getString: () => navigator.clipboard.readText(),
    setString: text => navigator.clipboard.writeText(text),
};

/** The page's fragment stands in for a deep link: `/#letterlock://join/…`. */
export const linking = {
    async openUrl(url) {
        window.open(url, '_blank', 'noopener,noreferrer');
    },
    openSettings: async () => window.alert('On a phone, this opens the system settings for Letterlock.'),
    getInitialUrl: async () => window.location.hash.slice(1) || null,
    subscribe: listener => subscribeToWindow(['hashchange'], () => listener(window.location.hash.slice(1))),
};
