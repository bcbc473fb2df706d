function getReleaseApiBaseUrl() {
    const apiBaseUrl = process.env.API_BASE_URL;
    if (!URL.canParse(apiBaseUrl) || new URL(apiBaseUrl).protocol !== 'https:') {
        throw new Error(
            `A release build needs an https API_BASE_URL, got ${apiBaseUrl}. Set APP_VARIANT=development for a development build.`,
        );
    }
    return apiBaseUrl;
}

/** Adds what differs between development and release builds to the settings in app.json. */
module.exports = ({ config }) => {
    const isDevelopment = process.env.APP_VARIANT === 'development';
    return {
        ...config,
        extra: isDevelopment ? {} : { apiBaseUrl: getReleaseApiBaseUrl() },
        ios: {
            ...config.ios,
            infoPlist: {
                ...config.ios.infoPlist,
                NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
            },
        },
        plugins: [...config.plugins, ['expo-build-properties', { android: { usesCleartextTraffic: isDevelopment } }]],
    };
};
