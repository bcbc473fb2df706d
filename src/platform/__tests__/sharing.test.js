import { Platform } from 'react-native';
import { shareAsync } from 'expo-sharing';

import { createSharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test.each([
    ['android', { mimeType: 'image/jpeg' }],
    ['ios', {}],
])('%s shares a file with the options %j', async (platformName, expectedOptions) => {
    jest.replaceProperty(Platform, 'OS', platformName);

    await createSharing().shareFile({ path: '/cache/photo #1.jpg', contentType: 'image/jpeg' });

    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/photo%20%231.jpg', expectedOptions);
});
