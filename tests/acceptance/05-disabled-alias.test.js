import { act, screen } from '@testing-library/react-native';

import { createAlias, getAliases } from '~/global/aliases/aliases';

import { signUpDevice, synchronizeDevices } from '../support/devices';
import { pressTab } from '../support/interactions';
import { receiveExternalMail } from '../support/receivedMail';
import { renderApp } from '../support/renderApp';
import { sendExternalMail } from '../support/server';

test('mail to a disabled alias is bounced and not counted', async () => {
    const device = await signUpDevice();
    const alias = await createAlias(device.session, { label: 'Travel' });
    await receiveExternalMail(device, { to: alias.address, text: 'First' });
    const user = await renderApp(device);
    await pressTab(user, 'Aliases');

    await user.press(await screen.findByRole('switch', { name: 'Receive mail at Travel' }));
    await screen.findByText('Disabled');
    await act(() => synchronizeDevices(device));

    await expect(sendExternalMail({ to: alias.address, text: 'Second' })).rejects.toMatchObject({ responseCode: 550 });
    await act(() => synchronizeDevices(device));
    expect(await getAliases(device.session)).toMatchObject([{ receivedCount: 1 }]);
    expect(screen.getByText('1 received')).toBeOnTheScreen();
});
