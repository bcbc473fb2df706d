import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { defineBackgroundTask } from '~/platform/backgroundTasks';
import { createNativeServices } from '~/platform/createNativeServices';
import { runBackgroundSync } from '~/store/backgroundSync';

import App from '../../App';

// The development API runs on the same computer as Metro.
const { extra, hostUri } = Constants.expoConfig;
const { hostname } = new URL(`http://${hostUri}`);
const services = createNativeServices({ apiBaseUrl: `http://${hostname}:${extra.apiPort}` });

defineBackgroundTask(() => runBackgroundSync(services));
registerRootComponent(() => <App services={services} />);
