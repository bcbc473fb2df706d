import NetInfo from '@react-native-community/netinfo';

import { appState } from '../appState';
import { createNetworkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));
jest.mock('../appState', () => ({ appState: require('../../../dev/fakes/system').createAppState() }));

test('the network state is read again when the app returns to the foreground', () => {
    createNetworkMonitor();
    appState.setState('background');

    appState.setState('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
