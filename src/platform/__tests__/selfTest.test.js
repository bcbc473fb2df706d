import { render, screen } from '@testing-library/react-native';

import { createUser, pressButton } from '../../../tests/support/interactions';

import '~/global/i18n';

import { createNodeServices } from '../../../dev/fakes/createNodeServices';
import { CHECKS } from '../../../dev/phone/selfTest/checks';
import SelfTestModal from '../../../dev/phone/selfTest/SelfTestModal';
import { restoreScryptCost } from '../../../tests/support/jest/reduceScryptCost';

const user = createUser();

beforeAll(restoreScryptCost);

async function openSelfTest(serviceOverrides) {
    await render(<SelfTestModal services={{ ...createNodeServices(), ...serviceOverrides }} onReady={open => open()} />);
}

test('a run lists the duration of every check', async () => {
    await openSelfTest();

    await pressButton(user, 'Run checks');

    await screen.findByText(`${CHECKS.length} of ${CHECKS.length} passed`);
    expect(screen.getAllByText(/^\d+ ms$/)).toHaveLength(CHECKS.length);
});

test('a failed check shows its error', async () => {
    await openSelfTest({ fileSystem: { makeDirectory: () => Promise.reject(new Error('Module is not linked')) } });

    await pressButton(user, 'Run checks');

    expect(await screen.findByText('Error: Module is not linked')).toBeOnTheScreen();
});

test('Close returns to the app', async () => {
    await openSelfTest();

    await pressButton(user, 'Close');

    expect(screen.queryByText('Device self-test')).toBeNull();
});
