const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

// The default of 6 MB fills up after about a thousand outbox entries.
const ASYNC_STORAGE_SIZE_MB = 64;

function setApplicationAttributes(config) {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
        // The app is in English only. With a right-to-left system language, Android would mirror its layout but not its gestures.
        'android:supportsRtl': 'false',
        // TAndroidLame, a dependency of react-native-compressor, sets both to true, which fails the manifest merger.
        'tools:replace': 'android:allowBackup,android:supportsRtl',
    });
    return config;
}

function setAsyncStorageSize(config) {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(config.modResults, 'AsyncStorage_db_size_in_MB', String(ASYNC_STORAGE_SIZE_MB));
    return config;
}

/** Expo config plugin for the Android settings that app.json has no key for. */
module.exports = function withAndroidSettings(config) {
    return withGradleProperties(withAndroidManifest(config, setApplicationAttributes), setAsyncStorageSize);
};
