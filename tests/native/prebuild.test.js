import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { PROJECT_DIRECTORY } from '../../dev/environment/settings';
import packageLock from '../../package-lock.json';
import { createTemporaryDirectory, runExpo } from './expo';

const EXPECTED_ANDROID_PERMISSIONS = [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
].map(name => `android.permission.${name}`);
const EXPECTED_USAGE_KEYS = [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
];
// Some libraries point Gradle at the second name.
const LIBRARY_MANIFEST_NAMES = ['AndroidManifest.xml', 'AndroidManifestNew.xml'];
// expo-dev-launcher adds this key, and a build phase that removes it from release builds.
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
const projectCopyDirectory = createTemporaryDirectory();

function runPrebuild(apiBaseUrl) {
    return runExpo(['prebuild', '--no-install'], { cwd: projectCopyDirectory, apiBaseUrl });
}

function listMissingFiles(directory, fileNames) {
    return fileNames.filter(fileName => !existsSync(path.join(projectCopyDirectory, directory, fileName)));
}

/** Merges the permissions of `appManifest` with those of every npm package, as Gradle does. */
async function listMergedPermissions(appManifest) {
    const libraryManifestPaths = Object.keys(packageLock.packages)
        .filter(packagePath => packagePath.startsWith('node_modules/'))
        .map(packagePath => path.join(PROJECT_DIRECTORY, packagePath, 'android/src/main'))
        .flatMap(directory => LIBRARY_MANIFEST_NAMES.map(name => path.join(directory, name)))
        .filter(existsSync);
    const manifests = [appManifest, ...(await Promise.all(libraryManifestPaths.map(readAndroidManifestAsync)))];
    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(element => element.$);
    const names = new Set(entries.map(entry => entry['android:name']));
    entries.filter(entry => entry['tools:node'] === 'remove').forEach(entry => names.delete(entry['android:name']));
    return [...names].sort();
}

describe('release prebuild', () => {
    let manifest;
    let infoPlist;

    before(async () => {
        for (const name of ['app.config.js', 'app.json', 'assets', 'package.json', 'plugins']) {
            cpSync(path.join(PROJECT_DIRECTORY, name), path.join(projectCopyDirectory, name), { recursive: true });
        }
        symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(projectCopyDirectory, 'node_modules'));
        await runPrebuild();
        manifest = await readAndroidManifestAsync(
            path.join(projectCopyDirectory, 'android/app/src/main/AndroidManifest.xml'),
        );
        infoPlist = plist.parse(readFileSync(path.join(projectCopyDirectory, 'ios/Letterlock/Info.plist'), 'utf8'));
    });

    for (const apiBaseUrl of ['', 'http://mail.example.com']) {
        test(`fails with API_BASE_URL="${apiBaseUrl}"`, async () => {
            await assert.rejects(runPrebuild(apiBaseUrl), /needs an https API_BASE_URL/);
        });
    }

    test('Android requests only the permissions in use', async () => {
        assert.deepEqual(await listMergedPermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);
    });

    test('Android excludes app data from cloud backups', () => {
        assert.equal(getMainApplicationOrThrow(manifest).$['android:allowBackup'], 'false');
    });

    test('Android excludes the database and files from device transfers', () => {
        assert.equal(
            getMainApplicationOrThrow(manifest).$['android:dataExtractionRules'],
            '@xml/secure_store_data_extraction_rules',
        );
    });

    test('Android keeps a left-to-right layout in every system language', () => {
        assert.equal(getMainApplicationOrThrow(manifest).$['android:supportsRtl'], 'false');
    });

    test("Android overrides the libraries' conflicting application attributes", () => {
        assert.equal(getMainApplicationOrThrow(manifest).$['tools:replace'], 'android:allowBackup,android:supportsRtl');
    });

    test('Android gives AsyncStorage 64 MB', () => {
        const properties = readFileSync(path.join(projectCopyDirectory, 'android/gradle.properties'), 'utf8');

        assert.match(properties, /^AsyncStorage_db_size_in_MB=64$/m);
    });

    test('Android refuses clear-text traffic', () => {
        assert.equal(getMainApplicationOrThrow(manifest).$['android:usesCleartextTraffic'], 'false');
    });

    test('Android opens letterlock and mailto links', () => {
        assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(manifest), ['letterlock', 'mailto']);
    });

    test('Android has its icons and splash image', () => {
        const fileNames = [
            'drawable-night-xxxhdpi/splashscreen_logo.png',
            'drawable-xxxhdpi/notification_icon.png',
            'drawable-xxxhdpi/splashscreen_logo.png',
            'mipmap-xxxhdpi/ic_launcher_foreground.webp',
        ];

        assert.deepEqual(listMissingFiles('android/app/src/main/res', fileNames), []);
    });

    test('iOS requests only the permissions in use', () => {
        const usageKeys = Object.keys(infoPlist).filter(
            key => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY,
        );

        assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
    });

    test("iOS explains each permission in the app's own words", () => {
        EXPECTED_USAGE_KEYS.forEach(key => assert.match(infoPlist[key], /^Letterlock /));
    });

    test('iOS has no push or iCloud entitlement', () => {
        const entitlementsPath = path.join(projectCopyDirectory, 'ios/Letterlock/Letterlock.entitlements');

        assert.deepEqual(Object.keys(plist.parse(readFileSync(entitlementsPath, 'utf8'))), []);
    });

    test('iOS excludes AsyncStorage from backups', () => {
        assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
    });

    test('iOS refuses clear-text traffic', () => {
        assert.deepEqual(
            { ...infoPlist.NSAppTransportSecurity },
            { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
        );
    });

    test('iOS opens letterlock links', () => {
        assert.ok(infoPlist.CFBundleURLTypes.some(urlType => urlType.CFBundleURLSchemes.includes('letterlock')));
    });

    test('iOS runs in the background only for the sync task', () => {
        assert.deepEqual(infoPlist.UIBackgroundModes, ['fetch', 'processing']);
        assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, ['com.expo.modules.backgroundtask.processing']);
    });

    test('iOS has its icon and splash image', () => {
        const fileNames = [
            'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
            'SplashScreenLogo.imageset/dark_image@3x.png',
            'SplashScreenLogo.imageset/image@3x.png',
        ];

        assert.deepEqual(listMissingFiles('ios/Letterlock/Images.xcassets', fileNames), []);
    });
});
