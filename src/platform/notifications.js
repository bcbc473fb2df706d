import { Platform } from 'react-native';
import * as Notifications from 'expo-notifications';

import { getPermissionState } from './permissions';

const FOREGROUND_BEHAVIOR = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };

/** A notification replaces an earlier one with the same `id`. */
async function show({ id, channel, title, body, data }) {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid) {
        await Notifications.setNotificationChannelAsync(channel.id, {
            name: channel.name,
            importance: Notifications.AndroidImportance.HIGH,
            lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
        });
    }
    await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: isAndroid ? { channelId: channel.id } : null,
    });
}

async function listPresented() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.map(({ request }) => ({ id: request.identifier, data: request.content.data }));
}

/** Android's launchers derive the badge from the notifications, and there the library cancels them all for a `count` of 0. */
async function setBadgeCount(count) {
    if (Platform.OS === 'ios') {
        await Notifications.setBadgeCountAsync(count);
    }
}

function subscribe(listener) {
    function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
        handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
}

export function createNotifications() {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

    return {
        getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),
        requestPermission: async () => ((await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied'),
        show,
        dismiss: Notifications.dismissNotificationAsync,
        dismissAll: Notifications.dismissAllNotificationsAsync,
        setBadgeCount,
        listPresented,
        subscribe,
    };
}
