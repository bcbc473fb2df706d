import { screen } from '@testing-library/react-native';

import { fetchConfig } from '~/global/api/accounts';

import { signUpDevice } from '../../../../tests/support/devices';
import { pressDrawerEntry } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

test("Privacy policy opens the server's address for it", async () => {
    const device = await signUpDevice();
    const { privacyPolicyUrl } = await fetchConfig(device.session.api);
    const user = await renderApp(device);
    await pressDrawerEntry(user, 'Settings');

    await user.press(await screen.findByRole('link', { name: 'Privacy policy' }));

    expect(device.services.linking.openedUrls).toEqual([privacyPolicyUrl]);
});
