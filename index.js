import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { defineBackgroundTask } from '~/platform/backgroundTasks';
import { createNativeServices } from '~/platform/createNativeServices';
import { runBackgroundSync } from '~/store/backgroundSync';

import App from './App';

const services = createNativeServices({ apiBaseUrl: Constants.expoConfig.extra.apiBaseUrl });

defineBackgroundTask(() => runBackgroundSync(services));
registerRootComponent(() => <App services={services} />);
