import NetInfo from '@react-native-community/netinfo';

import { appState } from './appState';

export function createNetworkMonitor() {
    // The default reachability check polls a Google server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // iOS reports no change that happens while the app is in the background.
    appState.subscribe(state => state === 'active' && NetInfo.refresh());
    return {
        // `isConnected` is null while the state is unknown, and a request is then worth trying.
        subscribe: listener => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    };
}
