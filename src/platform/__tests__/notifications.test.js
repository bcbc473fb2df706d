import { Platform } from 'react-native';
import { setBadgeCountAsync } from 'expo-notifications';

import { createNotifications } from '../notifications';

jest.mock('expo-notifications', () => ({ setBadgeCountAsync: jest.fn(), setNotificationHandler: jest.fn() }));

beforeEach(() => setBadgeCountAsync.mockClear());

test('iOS receives the badge count', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createNotifications().setBadgeCount(3);

    expect(setBadgeCountAsync).toHaveBeenCalledWith(3);
});

test('Android does not receive a badge count of 0, which would cancel every notification', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNotifications().setBadgeCount(0);

    expect(setBadgeCountAsync).not.toHaveBeenCalled();
});
