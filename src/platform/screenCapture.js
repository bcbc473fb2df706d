import { Platform } from 'react-native';
import * as ScreenCapture from 'expo-screen-capture';

const MAX_BLUR_INTENSITY = 1;

/** Capture stays blocked until every `key` is unblocked. Android's secure flag also blanks the app switcher preview. */
export function createScreenCapture() {
    const activeKeys = new Set();

    async function block(key) {
        activeKeys.add(key);
        await ScreenCapture.preventScreenCaptureAsync(key);
        if (Platform.OS === 'ios' && activeKeys.size > 0) {
            await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
        }
    }

    async function unblock(key) {
        activeKeys.delete(key);
        await ScreenCapture.allowScreenCaptureAsync(key);
        if (Platform.OS === 'ios' && activeKeys.size === 0) {
            await ScreenCapture.disableAppSwitcherProtectionAsync();
        }
    }

    function subscribe(listener) {
        const subscription = ScreenCapture.addScreenshotListener(listener);
        return () => subscription.remove();
    }

    return { block, unblock, subscribe };
}
