import { act, render, screen, userEvent } from '@testing-library/react-native';
import { registerDevMenuItems } from 'expo-dev-client';

import '~/global/i18n';

import { createNodeServices } from '../../../dev/fakes/createNodeServices';
import { CHECKS } from '../../../dev/phone/selfTest/checks';
import SelfTestModal from '../../../dev/phone/selfTest/SelfTestModal';

jest.mock('expo-dev-client', () => ({ registerDevMenuItems: jest.fn() }));

async function openSelfTest(serviceOverrides) {
    await render(<SelfTestModal services={{ ...createNodeServices(), ...serviceOverrides }} />);
    const [[menuItem]] = registerDevMenuItems.mock.lastCall;
    await act(() => menuItem.callback());
}

function pressButton(name) {
    return userEvent.press(screen.getByRole('button', { name }));
}

test('a run lists the duration of every check', async () => {
    await openSelfTest();

    await pressButton('Run checks');

    await screen.findByText(`${CHECKS.length} of ${CHECKS.length} passed`);
    expect(screen.getAllByText(/^\d+ ms$/)).toHaveLength(CHECKS.length);
});

test('a failed check shows its error', async () => {
    await openSelfTest({ fileSystem: { makeDirectory: () => Promise.reject(new Error('Module is not linked')) } });

    await pressButton('Run checks');

    expect(await screen.findByText('Error: Module is not linked')).toBeOnTheScreen();
});

test('Close returns to the app', async () => {
    await openSelfTest();

    await pressButton('Close');

    expect(screen.queryByText('Device self-test')).toBeNull();
});
