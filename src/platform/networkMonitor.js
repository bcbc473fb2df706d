import NetInfo from '@react-native-community/netinfo';

export function createNetworkMonitor() {
    // The default reachability check polls a Google server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return {
        // `isConnected` is null while the state is unknown, and a request is then worth trying.
        subscribe: listener => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    };
}
